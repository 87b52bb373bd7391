import { minBy } from 'es-toolkit';

import { getWavelengthX, layOutSpectrum, PLOT_BOX, type SpectrumLayout } from './spectrumLayout';
import type { SpectrumAxis, SpectrumCurve } from '../../content/figureTypes';

function layOutCurves(yAxis: SpectrumAxis, ...curves: SpectrumCurve[]): SpectrumLayout {
  return layOutSpectrum({ kind: 'spectrum', yAxis, curves });
}

it.each<[SpectrumAxis, string, SpectrumCurve]>([
  [
    'reflectance',
    '0 20 40 60 80 100',
    {
      points: [
        [380, 0.1],
        [780, 0.3],
      ],
    },
  ],
  ['sensitivity', '0 0.2 0.4 0.6 0.8 1', { standard: 'photopic' }],
  ['sensitivity', '0 0.5 1 1.5 2', { standard: 'zBar' }],
  ['relativePower', '0 50 100 150 200 250', { standard: 'a' }],
])('labels the %s axis %s', (yAxis, expectedTicks, curve) => {
  expect(
    layOutCurves(yAxis, curve)
      .yTicks.map(({ text }) => text)
      .join(' '),
  ).toBe(expectedTicks);
});

it('draws the photopic peak at full height beside an illuminant', () => {
  const { series } = layOutCurves('sensitivity', { standard: 'photopic' }, { standard: 'd65' });

  expect(minBy(series[0]!.points, ({ y }) => y)).toEqual({ x: getWavelengthX(555), y: PLOT_BOX.y });
});

it('gives an illuminant and a blackbody the same height at 560 nm', () => {
  const { series } = layOutCurves('relativePower', { standard: 'd65' }, { kelvin: 3000 });

  const [daylightY, blackbodyY] = series.map(
    ({ points }) => points.find(({ x }) => x === getWavelengthX(560))!.y,
  );

  expect(daylightY).toBe(blackbodyY);
});
