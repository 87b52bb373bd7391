import {
  getBlackbodyChromaticity,
  getBlackbodyPower,
  getSpectralChromaticity,
  getSpectrumValue,
} from './colorimetry';

it('gives a 2856 K blackbody the chromaticity of illuminant A', () => {
  expect(getBlackbodyChromaticity(2856)).toEqual({
    x: expect.closeTo(0.4476, 3),
    y: expect.closeTo(0.4074, 3),
  });
});

it('gives a 2856 K blackbody the relative power of illuminant A', () => {
  expect(getBlackbodyPower(2856, 700)).toBeCloseTo(198.26, 0);
});

it('ends the spectral locus at (0.7347, 0.2653)', () => {
  expect(getSpectralChromaticity(700)).toEqual({
    x: expect.closeTo(0.7347, 4),
    y: expect.closeTo(0.2653, 4),
  });
});

it('rejects a wavelength between table rows', () => {
  expect(() => getSpectrumValue('scotopic', 507)).toThrow('got 507');
});
