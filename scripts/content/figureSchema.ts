import { z } from 'zod';

import { hexColorSchema, labelSchema, textSchema } from './fieldSchemas';
import { getTones, MUNSELL_HUES, PCCS_HUE_COUNT, PCCS_HUES } from './palettes';
import {
  MAX_WAVELENGTH,
  MIN_WAVELENGTH,
  WAVELENGTH_STEP,
} from '../../src/components/figures/cieData';
import { getSpectralChromaticity } from '../../src/components/figures/colorimetry';
import {
  CONTRAST_PATTERNS,
  type Figure,
  GAMUT_NAMES,
  LABEL_MODES,
  SPECTRUM_AXES,
  type SpectrumCurve,
  type SpectrumSample,
  STANDARD_SPECTRA,
  TONE_SYMBOLS,
} from '../../src/content/figureTypes';

const caption = textSchema.optional();
const label = labelSchema.optional();
const hueNumberSchema = z.int().min(1).max(PCCS_HUE_COUNT);
const wavelengthSchema = z.number().min(MIN_WAVELENGTH).max(MAX_WAVELENGTH);
const unitIntervalSchema = z.number().min(0).max(1);

const swatchSchema = z.preprocess(
  (input) => (typeof input === 'string' ? { color: input } : input),
  z.strictObject({ color: hexColorSchema, label, ratio: z.number().positive().optional() }),
);

const swatchesSchema = z
  .strictObject({
    kind: z.literal('swatches'),
    caption,
    layout: z.enum(['joined', 'separate']).default('joined'),
    colors: z.array(swatchSchema).min(1).max(8),
  })
  .refine(
    ({ layout, colors }) =>
      colors.every(({ ratio }) => ratio === undefined) ||
      (layout === 'joined' && colors.every(({ ratio }) => ratio !== undefined)),
    { path: ['colors'], error: 'ratio requires layout "joined" and a ratio on every color' },
  );

const contrastComparisonSchema = z.strictObject({
  kind: z.literal('contrastComparison'),
  caption,
  pattern: z.enum(CONTRAST_PATTERNS).default('patch'),
  panels: z
    .array(z.strictObject({ ground: hexColorSchema, figure: hexColorSchema, label }))
    .min(1)
    .max(3),
});

const hueCircleFields = {
  kind: z.literal('hueCircle'),
  caption,
  connect: z.boolean().default(false),
  labels: z.enum(LABEL_MODES).default('marked'),
};

const hueCircleSchema = z
  .discriminatedUnion('system', [
    z.strictObject({
      ...hueCircleFields,
      system: z.literal('pccs'),
      marked: z.array(hueNumberSchema.transform(String)).default([]),
    }),
    z.strictObject({
      ...hueCircleFields,
      system: z.literal('munsell'),
      marked: z.array(z.enum(MUNSELL_HUES.map(({ name }) => name))).default([]),
    }),
  ])
  .refine(({ connect, marked }) => !connect || marked.length >= 2, {
    path: ['connect'],
    error: 'requires at least 2 marked hues',
  })
  .transform((figure) => ({
    ...figure,
    hues: figure.system === 'pccs' ? PCCS_HUES : MUNSELL_HUES,
  }));

const toneMapSchema = z
  .strictObject({
    kind: z.literal('toneMap'),
    caption,
    hue: hueNumberSchema.multipleOf(2),
    marked: z.array(z.enum(TONE_SYMBOLS)).default([]),
    labels: z.enum(LABEL_MODES).default('all'),
  })
  .transform(({ hue, ...figure }) => ({ ...figure, tones: getTones(hue) }));

function hasAscendingWavelengths(samples: readonly SpectrumSample[]): boolean {
  return samples.every(([wavelength], index) => wavelength > (samples[index - 1]?.[0] ?? 0));
}

const curveSchema = z
  .strictObject({
    label,
    color: hexColorSchema.optional(),
    standard: z.enum(STANDARD_SPECTRA).optional(),
    kelvin: z.number().min(1000).max(25_000).optional(),
    points: z
      .array(z.tuple([wavelengthSchema, unitIntervalSchema]))
      .min(2)
      .refine(hasAscendingWavelengths, 'wavelengths must be strictly ascending')
      .optional(),
  })
  .transform(({ standard, kelvin, points, ...style }, context): SpectrumCurve => {
    if (standard && !kelvin && !points) return { ...style, standard };
    if (kelvin && !standard && !points) return { ...style, kelvin };
    if (points && !standard && !kelvin) return { ...style, points };
    context.addIssue('expected exactly one of standard, kelvin and points');
    return z.NEVER;
  });

const spectrumSchema = z.strictObject({
  kind: z.literal('spectrum'),
  caption,
  yAxis: z.enum(SPECTRUM_AXES),
  curves: z.array(curveSchema).min(1).max(4),
});

const chromaticityPointSchema = z
  .strictObject({
    label,
    x: z.number().min(0).max(0.8).optional(),
    y: z.number().min(0).max(0.9).optional(),
    wavelength: wavelengthSchema.multipleOf(WAVELENGTH_STEP).optional(),
  })
  .transform(({ x, y, wavelength, ...point }, context) => {
    if (!wavelength && x !== undefined && y !== undefined) return { ...point, x, y };
    if (wavelength && x === undefined && y === undefined) {
      return { ...point, ...getSpectralChromaticity(wavelength) };
    }
    context.addIssue('expected either x and y, or wavelength');
    return z.NEVER;
  });

const chromaticitySchema = z
  .strictObject({
    kind: z.literal('chromaticity'),
    caption,
    points: z.array(chromaticityPointSchema).default([]),
    lines: z.array(z.tuple([z.int().min(0), z.int().min(0)])).default([]),
    gamuts: z
      .array(z.strictObject({ name: z.enum(GAMUT_NAMES), label }))
      .max(GAMUT_NAMES.length)
      .default([]),
    blackbodyLocus: z.boolean().default(false),
  })
  .refine(({ points, lines }) => lines.flat().every((index) => index < points.length), {
    path: ['lines'],
    error: 'every index must be less than the length of points',
  });

export const figureSchema: z.ZodType<Figure> = z.discriminatedUnion('kind', [
  swatchesSchema,
  contrastComparisonSchema,
  hueCircleSchema,
  toneMapSchema,
  spectrumSchema,
  chromaticitySchema,
]);

/** A figure shown before the answer, which the color regions of an xy diagram could reveal. */
export const stemFigureSchema = figureSchema.transform((figure): Figure =>
  figure.kind === 'chromaticity' ? { ...figure, isMonochrome: true } : figure,
);
