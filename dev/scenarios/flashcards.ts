import { compact, maxBy } from 'es-toolkit';

import type { Catalog } from '../../src/content/catalog';
import type { Flashcard } from '../../src/content/types';
import { DECK_IDS } from '../../src/domain/items';
import type { Language } from '../../src/domain/language';
import {
  combineScenarios,
  withAnswers,
  withPausedSession,
  withUsageToday,
  type Scenario,
} from './learner';
import { returningLearner } from './study';

/** A figure takes about as much height as this many characters. */
const FIGURE_LENGTH = { en: 200, ja: 100 };

/** Cards that were graded with `results` ten days ago, and are due now. */
function withDueCards(
  listCards: (catalog: Catalog) => readonly Flashcard[],
  results = [true],
): Scenario {
  return (context) => {
    const cardIds = listCards(context.catalog).map(({ id }) => id);
    return withAnswers(cardIds, results)(context);
  };
}

function getBackLength(card: Flashcard, language: Language): number {
  const texts = compact([
    card.front,
    card.reading,
    card.back,
    card.description,
    card.figure?.caption,
  ]);
  const textLength = texts.map((text) => text[language]).join('').length;
  return textLength + (card.figure ? FIGURE_LENGTH[language] : 0);
}

/** Makes the card with the longest back the only due one of each deck, so a session opens on it. */
function withLongestBacks(language: Language): Scenario {
  return withDueCards((catalog) =>
    compact(
      DECK_IDS.map((deck) =>
        maxBy(catalog.listDeckCards(deck), (card) => getBackLength(card, language)),
      ),
    ),
  );
}

function listFirstColorNames(catalog: Catalog): Flashcard[] {
  return catalog.listDeckCards('colorName').slice(0, 10);
}

const pausedColorNames = withPausedSession(
  (catalog) => ({
    kind: 'flashcard',
    source: { type: 'deck', deck: 'colorName' },
    itemIds: listFirstColorNames(catalog).map(({ id }) => id),
  }),
  4,
);

export const FLASHCARD_SCENARIOS = {
  cardsPaused: combineScenarios(returningLearner, pausedColorNames),
  cardsDue: withDueCards(listFirstColorNames),
  cardsNearlyMastered: withDueCards(listFirstColorNames, [true, true]),
  cardsAllowanceUsed: combineScenarios(
    withDueCards(listFirstColorNames),
    withUsageToday({ newCards: 20 }),
  ),
  cardsAllowanceReachedMidway: combineScenarios(pausedColorNames, withUsageToday({ newCards: 20 })),
  cardsLongestEnglish: withLongestBacks('en'),
  cardsLongestJapanese: withLongestBacks('ja'),
  cardsLongestFront: withDueCards(({ flashcards }) =>
    compact([maxBy(flashcards, ({ front }) => front.en.length)]),
  ),
} satisfies Record<string, Scenario>;
