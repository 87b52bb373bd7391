import { figureSchema } from './figureSchema';

function buildSpectrum(curve: object): object {
  return { kind: 'spectrum', yAxis: 'reflectance', curves: [curve] };
}

it('expands a bare color', () => {
  expect(figureSchema.parse({ kind: 'swatches', colors: ['v2'] })).toEqual({
    kind: 'swatches',
    layout: 'joined',
    colors: [{ color: '#CB2E46' }],
  });
});

it('expands a string label to both languages', () => {
  const figure = figureSchema.parse({ kind: 'swatches', colors: [{ color: 'v8', label: 'A' }] });

  expect(figure).toHaveProperty('colors', [{ color: '#EBC600', label: { ja: 'A', en: 'A' } }]);
});

it.each([
  ['pccs', 24],
  ['munsell', 20],
])('gives the %s hue circle %i hues', (system, hueCount) => {
  expect(figureSchema.parse({ kind: 'hueCircle', system })).toHaveProperty('hues.length', hueCount);
});

it('computes the colors of a tone map from its hue', () => {
  expect(figureSchema.parse({ kind: 'toneMap', hue: 18 })).toHaveProperty('tones.0', {
    symbol: 'v',
    color: '#0058A0',
  });
});

it('converts a wavelength to its point on the spectral locus', () => {
  expect(figureSchema.parse({ kind: 'chromaticity', points: [{ wavelength: 520 }] })).toMatchObject(
    {
      points: [{ x: expect.closeTo(0.0743, 4), y: expect.closeTo(0.8338, 4) }],
    },
  );
});

it.each([
  ['an unknown kind', { kind: 'pie' }, 'kind'],
  [
    'a ratio on only some colors',
    { kind: 'swatches', colors: ['v2', { color: 'v8', ratio: 70 }] },
    'colors',
  ],
  ['an odd tone map hue', { kind: 'toneMap', hue: 3 }, 'hue'],
  ['PCCS hue 25', { kind: 'hueCircle', system: 'pccs', marked: [25] }, 'marked.0'],
  [
    'a Munsell hue outside the circle',
    { kind: 'hueCircle', system: 'munsell', marked: ['2.5R'] },
    'marked.0',
  ],
  [
    'connect with one marked hue',
    { kind: 'hueCircle', system: 'pccs', marked: [2], connect: true },
    'connect',
  ],
  ['a curve with two sources', buildSpectrum({ standard: 'a', kelvin: 3000 }), 'curves.0'],
  [
    'descending wavelengths',
    buildSpectrum({
      points: [
        [500, 0],
        [400, 1],
      ],
    }),
    'curves.0.points',
  ],
  ['a point without y', { kind: 'chromaticity', points: [{ x: 0.3 }] }, 'points.0'],
  [
    'a wavelength between table rows',
    { kind: 'chromaticity', points: [{ wavelength: 507 }] },
    'points.0.wavelength',
  ],
  [
    'a line to a missing point',
    { kind: 'chromaticity', points: [{ wavelength: 500 }], lines: [[0, 1]] },
    'lines',
  ],
])('rejects %s', (_, input, expectedPath) => {
  const issues = figureSchema.safeParse(input).error?.issues;

  expect(issues?.map(({ path }) => path.join('.'))).toEqual([expectedPath]);
});
