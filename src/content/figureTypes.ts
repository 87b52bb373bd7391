import type { LocalizedText } from '../domain/language';

/** Every color in a figure is an sRGB hex string, computed by the content build. */
type FigureOf<Kind extends string, Fields> = Readonly<
  { kind: Kind; caption?: LocalizedText } & Fields
>;

export type LabelMode = 'all' | 'marked' | 'none';

export type SwatchesFigure = FigureOf<
  'swatches',
  {
    layout: 'joined' | 'separate';
    colors: readonly Readonly<{ color: string; label?: LocalizedText; ratio?: number }>[];
  }
>;

export type Figure = SwatchesFigure;
