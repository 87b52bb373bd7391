import { render, screen } from '@testing-library/react-native';
import { Text as SvgText } from 'react-native-svg';

import { FigureView } from './FigureView';
import type {
  Figure,
  HueCircleFigure,
  SpectrumFigure,
  ToneMapFigure,
} from '../../content/figureTypes';
import type { Language } from '../../domain/language';

const LABEL = { ja: '試料', en: 'Sample' };
const COLOR = '#CB2E46';

const HUE_CIRCLE: HueCircleFigure = {
  kind: 'hueCircle',
  system: 'pccs',
  hues: ['2', '8', '14'].map((name) => ({ name, color: COLOR })),
  marked: ['2', '14'],
  connect: true,
  labels: 'marked',
};
const TONE_MAP: ToneMapFigure = {
  kind: 'toneMap',
  tones: [{ symbol: 'dk', color: COLOR }],
  marked: ['dk'],
  labels: 'none',
};
const SPECTRUM: SpectrumFigure = {
  kind: 'spectrum',
  yAxis: 'relativePower',
  curves: [{ standard: 'd65', label: LABEL }],
};

function renderFigure(figure: Figure, language: Language = 'en'): void {
  render(<FigureView figure={figure} language={language} />);
}

function getDrawnTexts(): string[] {
  return screen.UNSAFE_queryAllByType(SvgText).map(({ props }) => props.children);
}

it.each<Figure>([
  { kind: 'swatches', layout: 'joined', colors: [{ color: COLOR, label: LABEL }] },
  {
    kind: 'contrastComparison',
    pattern: 'patch',
    panels: [{ ground: COLOR, figure: '#FFFFFF', label: LABEL }],
  },
  {
    kind: 'chromaticity',
    points: [{ x: 0.3, y: 0.3, label: LABEL }],
    lines: [],
    gamuts: [{ name: 'srgb' }],
    blackbodyLocus: true,
  },
])('draws the label of a $kind figure in the given language', (figure) => {
  renderFigure(figure, 'ja');

  expect(getDrawnTexts()).toContain('試料');
});

it.each([
  ['all', ['2', '8', '14']],
  ['marked', ['2', '14']],
  ['none', []],
] as const)('draws the hue names for labels: %s', (labels, expectedTexts) => {
  renderFigure({ ...HUE_CIRCLE, labels });

  expect(getDrawnTexts()).toEqual(expectedTexts);
});

it('omits a hidden tone symbol from the drawing', () => {
  renderFigure(TONE_MAP);

  expect(getDrawnTexts()).toEqual(['Lightness', 'Saturation']);
});

it('describes the figure to a screen reader', () => {
  renderFigure({ kind: 'swatches', layout: 'joined', colors: [{ color: COLOR }] });

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Color swatch. red, lightness 5 and saturation 8 of 10',
  );
});

it('shows the caption', () => {
  renderFigure({ ...HUE_CIRCLE, caption: { ja: '補色', en: 'Complements' } });

  expect(screen.getByText('Complements')).toBeOnTheScreen();
});

it('lists a labeled curve in the legend', () => {
  renderFigure(SPECTRUM);

  expect(screen.getByText('Sample')).toBeOnTheScreen();
});

it('marks a curve given as points as schematic', () => {
  renderFigure({
    ...SPECTRUM,
    curves: [
      {
        points: [
          [380, 0],
          [780, 1],
        ],
      },
    ],
  });

  expect(getDrawnTexts()).toContain('Schematic');
});

it('does not mark CIE data as schematic', () => {
  renderFigure(SPECTRUM);

  expect(getDrawnTexts()).not.toContain('Schematic');
});

it('opts out of color inversion', () => {
  renderFigure(HUE_CIRCLE);

  expect(screen.getByRole('img')).toHaveProp('accessibilityIgnoresInvertColors', true);
});
