import type { LocalizedText } from '../domain/language';

export const LABEL_MODES = ['all', 'marked', 'none'] as const;
export type LabelMode = (typeof LABEL_MODES)[number];

export const CONTRAST_PATTERNS = ['patch', 'stripes', 'text', 'grid'] as const;
export type ContrastPattern = (typeof CONTRAST_PATTERNS)[number];

// prettier-ignore
export const TONE_SYMBOLS = [
  'v', 'b', 's', 'dp', 'lt', 'sf', 'd', 'dk', 'p', 'ltg', 'g', 'dkg',
  'W', 'ltGy', 'mGy', 'dkGy', 'Bk',
] as const;
export type ToneSymbol = (typeof TONE_SYMBOLS)[number];

export const SPECTRUM_AXES = [
  'reflectance',
  'transmittance',
  'relativePower',
  'sensitivity',
] as const;
export type SpectrumAxis = (typeof SPECTRUM_AXES)[number];

export const STANDARD_SPECTRA = [
  'd65',
  'a',
  'photopic',
  'scotopic',
  'xBar',
  'yBar',
  'zBar',
] as const;
export type StandardSpectrum = (typeof STANDARD_SPECTRA)[number];

export const GAMUT_NAMES = ['srgb', 'adobeRgb', 'displayP3'] as const;
export type GamutName = (typeof GAMUT_NAMES)[number];

/** Every color in a figure is an sRGB hex string, computed by the content build. */
type FigureOf<Kind extends string, Fields> = Readonly<
  { kind: Kind; caption?: LocalizedText } & Fields
>;

type Labeled<Fields> = Readonly<Fields & { label?: LocalizedText }>;

export type SwatchesFigure = FigureOf<
  'swatches',
  { layout: 'joined' | 'separate'; colors: readonly Labeled<{ color: string; ratio?: number }>[] }
>;

export type ContrastComparisonFigure = FigureOf<
  'contrastComparison',
  { pattern: ContrastPattern; panels: readonly Labeled<{ ground: string; figure: string }>[] }
>;

export type Hue = Readonly<{ name: string; color: string }>;

export type HueCircleFigure = FigureOf<
  'hueCircle',
  {
    system: 'pccs' | 'munsell';
    /** Every hue of the system, clockwise. */
    hues: readonly Hue[];
    /** The names of the marked hues. */
    marked: readonly string[];
    connect: boolean;
    labels: LabelMode;
  }
>;

export type Tone = Readonly<{ symbol: ToneSymbol; color: string }>;

export type ToneMapFigure = FigureOf<
  'toneMap',
  { tones: readonly Tone[]; marked: readonly ToneSymbol[]; labels: LabelMode }
>;

export type SpectrumSample = readonly [wavelength: number, value: number];

export type SpectrumCurve = Labeled<{ color?: string }> &
  Readonly<
    { standard: StandardSpectrum } | { kelvin: number } | { points: readonly SpectrumSample[] }
  >;

export type SpectrumFigure = FigureOf<
  'spectrum',
  { yAxis: SpectrumAxis; curves: readonly SpectrumCurve[] }
>;

export type ChromaticityFigure = FigureOf<
  'chromaticity',
  {
    points: readonly Labeled<{ x: number; y: number }>[];
    /** Pairs of indexes into `points`. */
    lines: readonly (readonly [number, number])[];
    gamuts: readonly Labeled<{ name: GamutName }>[];
    blackbodyLocus: boolean;
    /** Omits the color regions, which would show what color each point has. */
    isMonochrome?: boolean;
  }
>;

export type Figure =
  | SwatchesFigure
  | ContrastComparisonFigure
  | HueCircleFigure
  | ToneMapFigure
  | SpectrumFigure
  | ChromaticityFigure;
