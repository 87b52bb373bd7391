import { MAX_FONT_SCALE, sizes, spacing, type TextVariant, typography } from '../theme/tokens';

export type Viewport = Readonly<{ width: number; fontScale: number }>;

/** Returns the width of a cell in a two-column grid that spans the screen's content. */
export function getGridCellWidth({ width }: Viewport, columnGap: number): number {
  return (Math.min(width, sizes.contentWidth) - 2 * spacing.edge - columnGap) / 2;
}

export function getScaledFontSize({ fontScale }: Viewport, variant: TextVariant): number {
  return typography[variant].fontSize * Math.min(fontScale, MAX_FONT_SCALE);
}
