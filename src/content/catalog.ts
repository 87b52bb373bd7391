import { groupBy } from 'es-toolkit/array/groupBy';

import type { DeckId, ItemKind } from '../domain/items';
import type { Area, ContentBundle, Flashcard, Question, Subtopic } from './types';

/** The content bundle with its lookups. A `get` method throws for an id that is not in the bundle. */
export type Catalog = ContentBundle &
  Readonly<{
    hasItem(itemId: string): boolean;
    findQuestion(questionId: string): Question | undefined;
    findSubtopic(subtopicId: string): Subtopic | undefined;
    getQuestion(questionId: string): Question;
    getFlashcard(cardId: string): Flashcard;
    getArea(areaId: number): Area;
    listSubtopicQuestions(subtopicId: string): readonly Question[];
    listDeckCards(deck: DeckId): readonly Flashcard[];
  }>;

function indexById<Item extends { id: unknown }>(items: readonly Item[]): Map<Item['id'], Item> {
  return new Map(items.map((item) => [item.id, item]));
}

function getById<Id, Item>(itemById: Map<Id, Item>, id: Id): Item {
  const item = itemById.get(id);
  if (item === undefined) throw new Error(`id must be in the content bundle, got ${String(id)}`);
  return item;
}

export function createCatalog(bundle: ContentBundle): Catalog {
  const areaById = indexById(bundle.areas);
  const subtopicById = indexById(bundle.subtopics);
  const questionById = indexById(bundle.questions);
  const cardById = indexById(bundle.flashcards);
  const questionsBySubtopic = groupBy(bundle.questions, ({ subtopic }) => subtopic);
  const cardsByDeck = groupBy(bundle.flashcards, ({ deck }): string => deck);

  return {
    ...bundle,
    hasItem: (itemId) => questionById.has(itemId) || cardById.has(itemId),
    findQuestion: (questionId) => questionById.get(questionId),
    findSubtopic: (subtopicId) => subtopicById.get(subtopicId),
    getQuestion: (questionId) => getById(questionById, questionId),
    getFlashcard: (cardId) => getById(cardById, cardId),
    getArea: (areaId) => getById(areaById, areaId),
    listSubtopicQuestions: (subtopicId) => questionsBySubtopic[subtopicId] ?? [],
    listDeckCards: (deck) => cardsByDeck[deck] ?? [],
  };
}

/** Returns `card` for every id that is not a question of `catalog`. */
export function getItemKind(catalog: Catalog, itemId: string): ItemKind {
  return catalog.findQuestion(itemId) ? 'question' : 'card';
}
