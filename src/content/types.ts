import type { Figure } from './figureTypes';
import type { DeckId } from '../domain/items';
import type { LocalizedText } from '../domain/language';

export type Area = Readonly<{ id: number; name: LocalizedText; order: number }>;

export type Subtopic = Readonly<{ id: string; areaId: number; name: LocalizedText }>;

type QuestionFields = Readonly<{
  id: string;
  areaId: number;
  subtopic: string;
  stem: LocalizedText;
  explanation: LocalizedText;
  basis: LocalizedText;
  figure?: Figure;
  explanationFigure?: Figure;
  /** The bundle version in which this question last changed. */
  contentVersion: number;
}>;

export type ChoiceQuestion = QuestionFields &
  Readonly<{
    type: 'choice';
    choices: readonly LocalizedText[];
    answerIndex: number;
    /** One list of hex colors per choice. `choices` then holds the names of those colors. */
    choiceSwatches?: readonly (readonly string[])[];
  }>;

export type RecallQuestion = QuestionFields &
  Readonly<{ type: 'recall'; recallAnswer: LocalizedText }>;

export type Question = ChoiceQuestion | RecallQuestion;

export type Flashcard = Readonly<{
  id: string;
  deck: DeckId;
  front: LocalizedText;
  back: LocalizedText;
  swatchHex: string | null;
  /** The Munsell or PCCS notation from which `swatchHex` was computed. */
  colorNotation?: string;
  reading?: LocalizedText;
  /** Other spellings of the front, used only by search. */
  aliases?: readonly string[];
  description?: LocalizedText;
  figure?: Figure;
}>;

export type ContentBundle = Readonly<{
  contentVersion: number;
  areas: readonly Area[];
  subtopics: readonly Subtopic[];
  questions: readonly Question[];
  flashcards: readonly Flashcard[];
}>;
