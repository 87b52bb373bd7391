const LIGHT_PALETTE = {
  background: '#F2F3F6',
  surface: '#FFFFFF',
  surfaceInset: '#F7F8FA',
  outline: '#E1E4EB',
  outlineStrong: '#B6BDCB',
  track: '#E3E6ED',
  text: '#161C2D',
  secondaryText: '#525C72',
  mutedText: '#626B80',
  primary: '#2F45A6',
  primaryContainer: '#E8EBF9',
  onPrimary: '#FFFFFF',
  success: '#14753B',
  successContainer: '#E6F5EC',
  warning: '#9A4B06',
  warningContainer: '#FDF1E0',
  error: '#B42318',
  errorContainer: '#FDECEA',
  scrim: '#161C2D8C',
};

/** `primary` marks an action or a selection. `success`, `warning` and `error` mark outcomes. */
export type Palette = Readonly<typeof LIGHT_PALETTE>;
export type ColorRole = keyof Palette;

const DARK_PALETTE: Palette = {
  background: '#10131B',
  surface: '#1A1E29',
  surfaceInset: '#151822',
  outline: '#2A3040',
  outlineStrong: '#4A5368',
  track: '#2C3243',
  text: '#F1F3F8',
  secondaryText: '#AAB2C5',
  mutedText: '#8B94A9',
  primary: '#9DAEFF',
  primaryContainer: '#232A48',
  onPrimary: '#10131B',
  success: '#58CB85',
  successContainer: '#15301F',
  warning: '#F3B45A',
  warningContainer: '#38290F',
  error: '#FF8A80',
  errorContainer: '#3D1A18',
  scrim: '#05070BB3',
};

export const palettes = { light: LIGHT_PALETTE, dark: DARK_PALETTE } as const;

/** Figures keep one neutral ground in both themes, so that a color looks the same in each. */
export const figureColors = {
  background: '#DEDEDE',
  text: '#222222',
  secondaryText: '#555555',
  hairline: '#9A9A9A',
  grid: '#C4C4C4',
} as const;

/** The colors of areas 1 to 8. Their contrast is too low for text. */
export const areaColors = [
  '#DE5B4C',
  '#E5862D',
  '#C9A21C',
  '#62A548',
  '#21A39A',
  '#3A8AD8',
  '#7A6EDC',
  '#C55CAB',
] as const;

/** The three layers of the Kasane mark, and the symbol drawn over them. */
export const brandColors = {
  top: areaColors[0],
  middle: areaColors[2],
  bottom: areaColors[4],
  onBrand: '#FFFFFF',
} as const;

export function getAreaColor(areaId: number): string {
  const color = areaColors[areaId - 1];
  if (color === undefined) throw new RangeError(`areaId must be in 1..8, got ${areaId}`);
  return color;
}

/** Appends an alpha channel to a `#RRGGBB` color. `opacity` is in 0..1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, '0');
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, edge: 20, xl: 24, xxl: 32 } as const;

export const radius = {
  badge: 8,
  option: 12,
  button: 14,
  card: 16,
  leadCard: 22,
  sheet: 24,
  pill: 999,
} as const;

export const sizes = { touchTarget: 44, button: 50, option: 56, contentWidth: 600 } as const;

/** Durations in milliseconds. */
export const durations = { press: 100, feedback: 180, flip: 220, fill: 600 } as const;

export const fontFamilies = { regular: 'NotoSansJP-Regular', bold: 'NotoSansJP-Bold' } as const;

export const MAX_FONT_SCALE = 2;

export const typography = {
  display: { fontSize: 44, lineHeight: 54, fontFamily: fontFamilies.bold },
  title: { fontSize: 28, lineHeight: 38, fontFamily: fontFamilies.bold },
  heading: { fontSize: 20, lineHeight: 28, fontFamily: fontFamilies.bold },
  stem: { fontSize: 20, lineHeight: 30, fontFamily: fontFamilies.bold },
  longStem: { fontSize: 18, lineHeight: 27, fontFamily: fontFamilies.bold },
  subheading: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.bold },
  body: { fontSize: 15, lineHeight: 23, fontFamily: fontFamilies.regular },
  detail: { fontSize: 13, lineHeight: 20, fontFamily: fontFamilies.regular },
  label: { fontSize: 12, lineHeight: 18, fontFamily: fontFamilies.regular },
} as const;

export type TextVariant = keyof typeof typography;
