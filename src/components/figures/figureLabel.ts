import { compact } from 'es-toolkit';

import { FIGURE_NAMES } from './figureText';
import type { Figure } from '../../content/figureTypes';
import type { Language, LocalizedText } from '../../domain/language';

function getVisibleLabels(figure: Figure, language: Language): readonly string[] {
  const getLabels = (parts: readonly { label?: LocalizedText }[]): string[] =>
    compact(parts.map(({ label }) => label?.[language]));

  switch (figure.kind) {
    case 'swatches':
      return getLabels(figure.colors);
    case 'contrastComparison':
      return getLabels(figure.panels);
    case 'spectrum':
      return getLabels(figure.curves);
    case 'chromaticity':
      return getLabels([...figure.points, ...figure.gamuts]);
    case 'hueCircle':
    case 'toneMap':
      return figure.labels === 'none' ? [] : figure.marked;
  }
}

/** Uses only a generic description and the visible text, so that it cannot reveal an answer. */
export function getAccessibilityLabel(figure: Figure, language: Language): string {
  return compact([
    FIGURE_NAMES[figure.kind][language],
    ...getVisibleLabels(figure, language),
    figure.caption?.[language],
  ]).join(', ');
}
