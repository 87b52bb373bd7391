import { brandColors } from './tokens';

export const MARK_GRID_SIZE = 48;

export const MARK_LAYERS = [
  { color: brandColors.top, path: 'M24 4 L43 15.5 L24 27 L5 15.5 Z' },
  { color: brandColors.middle, path: 'M5 24 L9.5 21.3 L24 30 L38.5 21.3 L43 24 L24 35.5 Z' },
  { color: brandColors.bottom, path: 'M5 32.5 L9.5 29.8 L24 38.5 L38.5 29.8 L43 32.5 L24 44 Z' },
] as const;
