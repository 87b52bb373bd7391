import { spacing } from '../../theme/tokens';
import { estimateTextWidthEm } from '../textWidth';
import { getGridCellWidth, getScaledFontSize, type Viewport } from '../viewport';

export const CHOICE_GAP = spacing.sm;
export const CHOICE_PADDING = 10;
export const CHOICE_BORDER_WIDTH = 2;
export const CHOICE_BADGE_SIZE = 26;

/** Covers the error of `estimateTextWidthEm`, so that a label in the grid never wraps. */
const WIDTH_SAFETY_FACTOR = 1.12;

/** Returns 2 when every label fits on one line of a 2×2 grid, and 1 otherwise. */
export function getChoiceColumnCount(labels: readonly string[], viewport: Viewport): 1 | 2 {
  const choiceWidth = getGridCellWidth(viewport, CHOICE_GAP);
  const labelWidth = choiceWidth - 2 * CHOICE_BORDER_WIDTH - 3 * CHOICE_PADDING - CHOICE_BADGE_SIZE;
  const maxWidthEm = labelWidth / (getScaledFontSize(viewport, 'body') * WIDTH_SAFETY_FACTOR);
  return labels.every((label) => estimateTextWidthEm(label) <= maxWidthEm) ? 2 : 1;
}
