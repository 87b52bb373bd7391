import { range } from 'es-toolkit';

import type { ContentBundle, Flashcard, Question } from '../../src/content/types';
import { DECK_IDS } from '../../src/domain/items';

export function buildText(text: string) {
  return { en: text, ja: `${text} (ja)` };
}

/** Odd numbers are recall questions and even ones four-choice. 1–24 are in subtopic 1, the rest in 2. */
export function buildQuestion(areaId: number, number: number): Question {
  const id = `q${areaId}-${String(number).padStart(3, '0')}`;
  const fields = {
    id,
    areaId,
    subtopic: `subtopic-${areaId}-${number <= 24 ? 1 : 2}`,
    stem: buildText(`Stem ${id}`),
    explanation: buildText(`Explanation ${id}`),
    basis: buildText(`Basis ${id}`),
    contentVersion: 1,
  };
  if (number % 2 === 1)
    return { ...fields, type: 'recall', recallAnswer: buildText(`Answer ${id}`) };
  const choices = ['Distractor 1', 'Key', 'Distractor 2', 'Distractor 3'].map(buildText);
  return { ...fields, type: 'choice', choices, answerIndex: 1 };
}

export function buildFlashcard(deckNumber: number, number: number): Flashcard {
  const id = `c${deckNumber}-${String(number).padStart(3, '0')}`;
  return {
    id,
    deck: DECK_IDS[deckNumber - 1],
    front: buildText(`Front ${id}`),
    back: buildText(`Back ${id}`),
    swatchHex: null,
  };
}

/** Eight areas of 48 questions, and four decks of 30 cards. */
export function buildContent(fields: Partial<ContentBundle> = {}): ContentBundle {
  const areaIds = range(1, 9);
  return {
    contentVersion: 1,
    areas: areaIds.map((id) => ({ id, order: id, name: buildText(`Area ${id}`) })),
    subtopics: areaIds.flatMap((areaId) =>
      [1, 2].map((number) => ({
        id: `subtopic-${areaId}-${number}`,
        areaId,
        name: buildText(`Subtopic ${areaId}-${number}`),
      })),
    ),
    questions: areaIds.flatMap((areaId) =>
      range(1, 49).map((number) => buildQuestion(areaId, number)),
    ),
    flashcards: range(1, 5).flatMap((deckNumber) =>
      range(1, 31).map((number) => buildFlashcard(deckNumber, number)),
    ),
    ...fields,
  };
}
