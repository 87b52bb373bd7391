import { createSelector } from '@reduxjs/toolkit';
import { sumBy } from 'es-toolkit/math/sumBy';

import { pickFlashcardIds } from '../../domain/flashcardSession';
import { DECK_IDS, type DeckId } from '../../domain/items';
import { isDue } from '../../domain/progress';
import type { SessionPlan } from '../../domain/session';
import { getCoverage, type Coverage } from '../../domain/statistics';
import { selectNow } from '../deviceSlice';
import type { RootState } from '../store';
import {
  selectCatalog,
  selectProgressById,
  selectProgressIndex,
  selectRemainingAllowance,
} from './records';

export type DeckSummary = Readonly<{ deck: DeckId; coverage: Coverage; dueCount: number }>;

export function selectCardAllowance(state: RootState): number {
  return selectRemainingAllowance(state, 'card');
}

export const selectDeckSummaries = createSelector(
  [selectCatalog, selectProgressIndex, selectNow],
  (catalog, progressById, now): DeckSummary[] =>
    DECK_IDS.map((deck) => {
      const cards = catalog.listDeckCards(deck);
      return {
        deck,
        coverage: getCoverage(cards, progressById),
        dueCount: cards.filter(({ id }) => isDue(progressById.get(id), now)).length,
      };
    }),
);

export function selectDueCardCount(state: RootState): number {
  return sumBy(selectDeckSummaries(state), ({ dueCount }) => dueCount);
}

export const selectDeckPlan = createSelector(
  [
    selectCatalog,
    selectProgressById,
    selectCardAllowance,
    selectNow,
    (_state: RootState, deck: DeckId) => deck,
  ],
  (catalog, progressById, remainingAllowance, now, deck): SessionPlan => {
    const pool = { cards: catalog.listDeckCards(deck), progressById, remainingAllowance };
    return {
      kind: 'flashcard',
      source: { type: 'deck', deck },
      itemIds: pickFlashcardIds(pool, now),
    };
  },
);

/** Returns `preferredDeck` if it has a due card, else the first deck that has one. */
function selectDueDeck(state: RootState, preferredDeck: DeckId): DeckId {
  const dueDecks = selectDeckSummaries(state)
    .filter(({ dueCount }) => dueCount > 0)
    .map(({ deck }) => deck);
  return dueDecks.includes(preferredDeck) ? preferredDeck : (dueDecks[0] ?? preferredDeck);
}

/** Plans a session of due cards only. It has no items when no deck has a due card. */
export const selectDueCardPlan = createSelector(
  [
    (state: RootState, preferredDeck: DeckId) =>
      selectDeckPlan(state, selectDueDeck(state, preferredDeck)),
    selectProgressById,
    selectNow,
  ],
  (plan, progressById, now): SessionPlan => ({
    ...plan,
    itemIds: plan.itemIds.filter((cardId) => isDue(progressById.get(cardId), now)),
  }),
);
