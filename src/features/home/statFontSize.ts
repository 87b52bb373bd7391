import { MAX_FONT_SCALE, sizes, spacing, typography } from '../../theme/tokens';

export const TILE_GAP = spacing.sm;
export const TILE_PADDING = spacing.md;
export const TILE_ICON_SIZE = 20;

/** The width of a bold digit in em. Every digit of the shipped font has this width. */
const DIGIT_WIDTH_EM = 0.6;

type Viewport = Readonly<{ width: number; fontScale: number }>;

/** Returns the scaled heading size, or the largest size at which `value` fits one line of a tile. */
export function getStatFontSize(value: string, { width, fontScale }: Viewport): number {
  const tileWidth = (Math.min(width, sizes.contentWidth) - 2 * spacing.edge - TILE_GAP) / 2;
  const valueWidth = tileWidth - 3 * TILE_PADDING - TILE_ICON_SIZE;
  // A percent sign is nearly two digits wide.
  const digitCount = value.length + (value.includes('%') ? 1 : 0);
  const scaledSize = typography.heading.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  return Math.floor(Math.min(scaledSize, valueWidth / (digitCount * DIGIT_WIDTH_EM)));
}
