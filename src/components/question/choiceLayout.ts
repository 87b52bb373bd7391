import { sumBy } from 'es-toolkit';

import { MAX_FONT_SCALE, sizes, spacing, typography } from '../../theme/tokens';

export const CHOICE_GAP = spacing.sm;
export const CHOICE_PADDING = 10;
export const CHOICE_BORDER_WIDTH = 2;
export const CHOICE_BADGE_SIZE = 26;

/** The width of a half-width character in em, with a margin for bold and capital letters. */
const HALF_WIDTH_EM = 0.56;
const FIRST_FULL_WIDTH_CODE = 0x2000;

type Viewport = Readonly<{ width: number; fontScale: number }>;

/** Returns the length of `text` in half-width characters. A full-width character counts double. */
export function getDisplayLength(text: string): number {
  return sumBy([...text], (character) =>
    character.charCodeAt(0) >= FIRST_FULL_WIDTH_CODE ? 2 : 1,
  );
}

/** Returns 2 when every label fits on one line of a 2×2 grid, and 1 otherwise. */
export function getChoiceColumnCount(
  labels: readonly string[],
  { width, fontScale }: Viewport,
): 1 | 2 {
  const panelWidth = Math.min(width, sizes.contentWidth) - 2 * spacing.edge;
  const choiceWidth = (panelWidth - CHOICE_GAP) / 2;
  const labelWidth = choiceWidth - 2 * CHOICE_BORDER_WIDTH - 3 * CHOICE_PADDING - CHOICE_BADGE_SIZE;
  const characterWidth =
    typography.body.fontSize * Math.min(fontScale, MAX_FONT_SCALE) * HALF_WIDTH_EM;
  return labels.every((label) => getDisplayLength(label) * characterWidth <= labelWidth) ? 2 : 1;
}
