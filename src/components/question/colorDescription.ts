import type { TFunction } from 'i18next';

import { getColorAppearance } from '../figures/colorAppearance';

/** Describes how a `#RRGGBB` color looks, for a screen reader, without the name that a question asks for. */
export function describeColor(color: string, t: TFunction): string {
  const { kind, term, lightness, saturation } = getColorAppearance(color);
  return t(`question.color.withScale.${kind}`, {
    name: t(`question.color.terms.${term}`),
    lightness,
    saturation,
  });
}
