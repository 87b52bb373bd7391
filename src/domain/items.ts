export const DECK_IDS = ['colorName', 'toneSymbol', 'technique', 'term'] as const;
export type DeckId = (typeof DECK_IDS)[number];

export const ITEM_KINDS = ['question', 'card'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const QUESTION_TYPES = ['recall', 'choice'] as const;
export type QuestionType = (typeof QUESTION_TYPES)[number];

/** The fields of a question that the study rules read. */
export type QuestionMetadata = Readonly<{
  id: string;
  areaId: number;
  subtopic: string;
  type: QuestionType;
}>;
