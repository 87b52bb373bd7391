import { compact } from 'es-toolkit/array/compact';

import { describeChromaticity } from './label/chromaticity';
import { describeHueCircle } from './label/hueCircle';
import type { LabelContext, Sentences } from './label/sentences';
import { describeSpectrum } from './label/spectrum';
import { describeContrastComparison, describeSwatches } from './label/swatches';
import { describeToneMap } from './label/toneMap';
import type { Figure } from '../../content/figureTypes';
import type { Language } from '../../domain/language';
import { question as en } from '../../locales/en/question';
import { question as ja } from '../../locales/ja/question';

const LOCALES = { en, ja };

function describeDrawing(figure: Figure, context: LabelContext): Sentences {
  switch (figure.kind) {
    case 'swatches':
      return describeSwatches(figure, context);
    case 'contrastComparison':
      return describeContrastComparison(figure, context);
    case 'hueCircle':
      return describeHueCircle(figure, context);
    case 'toneMap':
      return describeToneMap(figure, context);
    case 'spectrum':
      return describeSpectrum(figure, context);
    case 'chromaticity':
      return describeChromaticity(figure, context);
  }
}

/**
 * Describes what `figure` shows, for a screen reader. A name that is in the data but not in the
 * drawing (a hue, tone, illuminant, temperature or gamut) is often the answer, and is omitted.
 */
export function getAccessibilityLabel(figure: Figure, language: Language): string {
  const { figureLabel: texts, color: colorTexts, figureText: drawnTexts } = LOCALES[language];
  const sentences = describeDrawing(figure, { language, texts, colorTexts, drawnTexts });
  return compact([...sentences, figure.caption?.[language]]).join(texts.sentenceSeparator);
}
