import { range } from 'es-toolkit';

import { getAccessibilityLabel } from './figureLabel';

const RED = '#CB2E46';
const YELLOW = '#EBC600';
const GRAY = '#797979';

function buildText(text) {
  return { ja: text, en: text };
}

function getLastSentence(figure) {
  return getAccessibilityLabel(figure, 'en').split('. ').at(-1);
}

describe('swatches', () => {
  const figure = {
    kind: 'swatches',
    layout: 'separate',
    colors: [
      { color: RED, label: buildText('P') },
      { color: GRAY, label: buildText('Q') },
    ],
  };

  it.each([
    [
      'en',
      '2 color swatches, from the left. P: red, lightness 5 and saturation 8 of 10. Q: gray, lightness 5',
    ],
    ['ja', '2枚の色見本を左から順に。P：赤、10段階で明るさ5、鮮やかさ8。Q：グレー、明るさ5'],
  ])('describes each color in %s', (language, expectedLabel) => {
    expect(getAccessibilityLabel(figure, language)).toBe(expectedLabel);
  });

  it('converts a ratio to a percentage of the area', () => {
    const colors = [
      { color: RED, ratio: 3 },
      { color: GRAY, ratio: 1 },
    ];

    expect(getLastSentence({ ...figure, layout: 'joined', colors })).toBe(
      'gray, lightness 5, 25% of the area',
    );
  });

  it('ends with the caption', () => {
    expect(getLastSentence({ ...figure, caption: buildText('Wall colors') })).toBe('Wall colors');
  });
});

describe('contrast comparison', () => {
  it('describes the pattern and its background', () => {
    const panels = [{ figure: GRAY, ground: RED }];

    expect(getLastSentence({ kind: 'contrastComparison', pattern: 'stripes', panels })).toBe(
      'thin stripes gray, lightness 5 of 10; background red, lightness 5, saturation 8',
    );
  });
});

describe('hue circle', () => {
  const figure = {
    kind: 'hueCircle',
    system: 'pccs',
    hues: range(1, 25).map((hueNumber) => ({
      name: String(hueNumber),
      color: hueNumber === 8 ? YELLOW : RED,
    })),
    marked: ['3', '8'],
    connect: false,
    labels: 'marked',
  };

  it('gives each labeled mark with its clock position', () => {
    expect(getLastSentence(figure)).toBe(
      'Marked: 8, yellow, at 12 o’clock; 3, red, at the 9:30 position',
    );
  });

  it('gives only the position of an unlabeled mark', () => {
    expect(getAccessibilityLabel({ ...figure, marked: ['2'], labels: 'none' }, 'en')).toBe(
      'Ring of 24 colors with yellow at the top. Marked: 9 o’clock',
    );
  });

  it('omits the list of marks when it is empty', () => {
    expect(getLastSentence({ ...figure, marked: [] })).toBe(
      'Ring of 24 colors with yellow at the top',
    );
  });

  it('mentions the lines between connected marks', () => {
    expect(getLastSentence({ ...figure, connect: true })).toBe(
      'The marks are joined by straight lines',
    );
  });
});

describe('tone map', () => {
  const figure = { kind: 'toneMap', tones: [], marked: ['sf', 'Bk'], labels: 'marked' };

  it('gives each labeled mark with its column and row', () => {
    expect(getLastSentence(figure)).toBe('Marked: sf in column 3, row 2; Bk in column 1, row 5');
  });

  it('gives only the position of an unlabeled mark', () => {
    expect(getLastSentence({ ...figure, labels: 'none' })).toBe(
      'Marked: column 3, row 2; column 1, row 5',
    );
  });
});

describe('spectrum', () => {
  function describeLastCurve(yAxis, ...curves) {
    return getLastSentence({ kind: 'spectrum', yAxis, curves });
  }

  const constantCurve = {
    points: [
      [380, 0.3],
      [780, 0.3],
    ],
  };

  it('gives a constant curve as one value', () => {
    expect(describeLastCurve('reflectance', constantCurve)).toBe('level at 30% throughout');
  });

  it('gives the segments of a curve from left to right', () => {
    const points = [
      [380, 0.4],
      [450, 0.41],
      [525, 0.8],
      [780, 0.1],
    ];

    expect(describeLastCurve('transmittance', { points })).toBe(
      'starts at 40%; level to 450 nm; rises to 80% at 525 nm; falls to 10% at 780 nm',
    );
  });

  it('keeps the peak of tabulated data', () => {
    expect(describeLastCurve('sensitivity', { standard: 'photopic' })).toContain(
      'rises to 1 at 555 nm; falls',
    );
  });

  it.each([{ standard: 'a' }, { kelvin: 2856 }])('describes %j by its shape only', (curve) => {
    const figure = { kind: 'spectrum', yAxis: 'relativePower', curves: [curve] };

    expect(getAccessibilityLabel(figure, 'en')).toBe(
      'Relative power by wavelength, from 380 to 780 nm. starts at 10; rises to 242 at 780 nm',
    );
  });

  it('gives a rescaled illuminant in the units of the drawn axis', () => {
    expect(describeLastCurve('relativePower', constantCurve, { standard: 'a' })).toBe(
      'starts at 0.04; rises to 0.97 at 780 nm',
    );
  });
});

describe('chromaticity diagram', () => {
  const figure = { kind: 'chromaticity', points: [], lines: [], gamuts: [], blackbodyLocus: false };
  const illuminantA = { x: 0.4476, y: 0.4074, label: buildText('P') };
  const spectralPoint = { x: 0.7347, y: 0.2653, label: buildText('S') };

  it('gives the coordinates of a point', () => {
    expect(getLastSentence({ ...figure, points: [illuminantA] })).toBe('P: x 0.45, y 0.41');
  });

  it('gives the wavelength of a point on the spectral locus', () => {
    expect(getLastSentence({ ...figure, points: [spectralPoint] })).toBe(
      'S: x 0.73, y 0.27, on the curved edge near 700 nm',
    );
  });

  it.each([
    [illuminantA, 'P: x 0.45, y 0.41, on the inner curve'],
    [{ x: 0.31, y: 0.45 }, 'x 0.31, y 0.45'],
  ])('says whether %j is on a drawn blackbody locus', (point, expectedSentence) => {
    expect(getLastSentence({ ...figure, blackbodyLocus: true, points: [point] })).toBe(
      expectedSentence,
    );
  });

  it('names the endpoints of a line', () => {
    expect(
      getLastSentence({ ...figure, points: [illuminantA, spectralPoint], lines: [[0, 1]] }),
    ).toBe('A straight line runs from P to S');
  });

  it('describes an unlabeled gamut by its corners only', () => {
    expect(getLastSentence({ ...figure, gamuts: [{ name: 'srgb' }] })).toBe(
      'triangle with corners at x 0.64, y 0.33; x 0.30, y 0.60; x 0.15, y 0.06',
    );
  });
});
