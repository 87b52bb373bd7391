import { z } from 'zod';

import { ColorNotationError, parseColor } from './colorNotation';
import { applyNoBreakSpaces } from './noBreakSpaces';

export const stringSchema = z.string().trim().normalize('NFC').min(1, 'must not be empty');

const displayStringSchema = stringSchema.overwrite(applyNoBreakSpaces);

export const textSchema = z.strictObject({ ja: displayStringSchema, en: displayStringSchema });

/** A text, or one string that serves both languages. */
export const labelSchema = z.preprocess(
  (input) => (typeof input === 'string' ? { ja: input, en: input } : input),
  textSchema,
);

export const colorSchema = z.string().transform((input, context) => {
  try {
    return parseColor(input);
  } catch (error) {
    if (!(error instanceof ColorNotationError)) throw error;
    context.addIssue(error.message);
    return z.NEVER;
  }
});

export const hexColorSchema = colorSchema.transform((color) => color.hex);
