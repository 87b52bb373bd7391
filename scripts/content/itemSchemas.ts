import { z } from 'zod';

import { colorSchema, hexColorSchema, labelSchema, stringSchema, textSchema } from './fieldSchemas';
import { figureSchema, stemFigureSchema } from './figureSchema';
import type { ChoiceQuestion, Flashcard, RecallQuestion } from '../../src/content/types';
import { DECK_IDS, type DeckId } from '../../src/domain/items';

export type ChoiceQuestionSource = Omit<ChoiceQuestion, 'contentVersion'>;
export type QuestionSource = ChoiceQuestionSource | Omit<RecallQuestion, 'contentVersion'>;

const CHOICE_COUNT = 4;
const CHAPTER_COUNT = 16;

const slugSchema = z.string().regex(/^[a-z0-9-]+$/);

export const areaSchema = z.strictObject({
  id: z.int().positive(),
  directory: slugSchema,
  name: textSchema,
  subtopics: z.array(
    z.strictObject({
      id: slugSchema,
      chapters: z.array(z.int().min(1).max(CHAPTER_COUNT)).min(1),
      name: textSchema,
    }),
  ),
});

export type AreaSource = z.output<typeof areaSchema>;

function createIdSchema(prefix: string): z.ZodString {
  return z.string().regex(new RegExp(`^${prefix}-\\d{3}$`), `must be ${prefix}- and three digits`);
}

export function createQuestionSchema(areaId: number, subtopic: string): z.ZodType<QuestionSource> {
  const sharedFields = {
    id: createIdSchema(`q${areaId}`),
    stem: textSchema,
    figure: stemFigureSchema.optional(),
    explanation: textSchema,
    explanationFigure: figureSchema.optional(),
    basis: textSchema,
  };
  return z
    .discriminatedUnion('type', [
      z.strictObject({ ...sharedFields, type: z.literal('recall'), recallAnswer: labelSchema }),
      z.strictObject({
        ...sharedFields,
        type: z.literal('choice'),
        choices: z.array(labelSchema).length(CHOICE_COUNT),
        choiceSwatches: z
          .array(z.array(hexColorSchema).min(1).max(5))
          .length(CHOICE_COUNT)
          .optional(),
        answerIndex: z
          .int()
          .min(0)
          .max(CHOICE_COUNT - 1),
      }),
    ])
    .transform((question) => ({ ...question, areaId, subtopic }));
}

export function createFlashcardSchema(deck: DeckId): z.ZodType<Flashcard> {
  return z
    .strictObject({
      id: createIdSchema(`c${DECK_IDS.indexOf(deck) + 1}`),
      front: labelSchema,
      reading: labelSchema.optional(),
      aliases: z.array(stringSchema).optional(),
      back: textSchema,
      color: colorSchema.optional(),
      description: textSchema.optional(),
      figure: figureSchema.optional(),
    })
    .transform(({ color, ...card }) =>
      color
        ? { ...card, deck, swatchHex: color.hex, colorNotation: color.notation }
        : { ...card, deck, swatchHex: null },
    );
}
