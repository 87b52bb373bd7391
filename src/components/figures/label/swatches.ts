import { sumBy } from 'es-toolkit/math/sumBy';

import { fillTemplate, type LabelContext, prefixLabel, type Sentences } from './sentences';
import type { ContrastComparisonFigure, SwatchesFigure } from '../../../content/figureTypes';
import { getColorAppearance } from '../colorAppearance';

/** Only the first color of a figure uses `withScale`, which says that the numbers are out of 10. */
function describeSwatch(
  color: string,
  format: 'withScale' | 'withoutScale',
  { colorTexts }: LabelContext,
): string {
  const { kind, term, lightness, saturation } = getColorAppearance(color);
  return fillTemplate(colorTexts[format][kind], {
    name: colorTexts.terms[term],
    lightness,
    saturation,
  });
}

export function describeSwatches(
  { layout, colors }: SwatchesFigure,
  context: LabelContext,
): Sentences {
  const { texts } = context;
  const totalRatio = sumBy(colors, ({ ratio = 0 }) => ratio);
  const summaryKey = colors.length === 1 ? 'single' : layout;
  return [
    fillTemplate(texts.swatches[summaryKey], { colorCount: colors.length }),
    ...colors.map(({ color, label, ratio }, index) => {
      const appearance = describeSwatch(color, index === 0 ? 'withScale' : 'withoutScale', context);
      const description = ratio
        ? fillTemplate(texts.swatches.area, {
            color: appearance,
            percent: Math.round((100 * ratio) / totalRatio),
          })
        : appearance;
      return prefixLabel(label, description, context);
    }),
  ];
}

export function describeContrastComparison(
  { pattern, panels }: ContrastComparisonFigure,
  context: LabelContext,
): Sentences {
  const { texts } = context;
  return [
    texts.contrast.summary,
    ...panels.map(({ figure, ground, label }, index) => {
      const description = fillTemplate(texts.contrast[pattern], {
        figure: describeSwatch(figure, index === 0 ? 'withScale' : 'withoutScale', context),
        ground: describeSwatch(ground, 'withoutScale', context),
      });
      return prefixLabel(label, description, context);
    }),
  ];
}
