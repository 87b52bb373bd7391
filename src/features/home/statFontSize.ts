import { estimateTextWidthEm } from '../../components/textWidth';
import { getGridCellWidth, getScaledFontSize, type Viewport } from '../../components/viewport';
import { spacing } from '../../theme/tokens';

export const TILE_GAP = spacing.sm;
export const TILE_PADDING = spacing.md;
export const TILE_ICON_SIZE = 20;

/** Returns the scaled heading size, or the largest size at which `value` fits one line of a tile. */
export function getStatFontSize(value: string, viewport: Viewport): number {
  const valueWidth = getGridCellWidth(viewport, TILE_GAP) - 3 * TILE_PADDING - TILE_ICON_SIZE;
  const fittingSize = valueWidth / estimateTextWidthEm(value);
  return Math.floor(Math.min(getScaledFontSize(viewport, 'heading'), fittingSize));
}
