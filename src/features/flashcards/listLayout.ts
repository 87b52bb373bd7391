import type { DeckId } from '../../domain/items';

const MAX_GRID_FONT_SCALE = 1.3;

export type ListLayout = 'grid' | 'rows';

export const COLUMN_COUNTS = { grid: 2, rows: 1 } as const;

/** Only a color name's back fits half the width; a figure or a definition needs all of it. */
export function getListLayout(deck: DeckId, fontScale: number): ListLayout {
  return deck === 'colorName' && fontScale <= MAX_GRID_FONT_SCALE ? 'grid' : 'rows';
}
