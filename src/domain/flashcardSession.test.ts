import { range } from 'es-toolkit';

import {
  buildAnswer,
  buildProgressMap,
  buildSeenProgress,
  buildSession,
  NOW,
  parseTime,
} from '../../tests/support/builders';
import { buildFlashcard } from '../../tests/support/testContent';
import {
  getSessionDeck,
  listFirstAnswers,
  pickFlashcardIds,
  type CardPool,
} from './flashcardSession';

function buildPool(fields: Partial<CardPool> = {}): CardPool {
  const cards = range(1, 31).map((number) => buildFlashcard(1, number));
  return { cards, progressById: buildProgressMap(), remainingAllowance: 20, ...fields };
}

describe('pickFlashcardIds', () => {
  it('picks ten cards', () => {
    expect(pickFlashcardIds(buildPool(), NOW)).toHaveLength(10);
  });

  it('orders due cards, then new ones within the allowance, then seen ones by dueAt', () => {
    const progressById = buildProgressMap(
      buildSeenProgress({ itemId: 'c1-001', dueAt: parseTime('2027-05-20T12:00') }),
      buildSeenProgress({ itemId: 'c1-002', dueAt: parseTime('2027-05-11T12:00') }),
      buildSeenProgress({ itemId: 'c1-003', dueAt: parseTime('2027-05-10T12:00') }),
      buildSeenProgress({ itemId: 'c1-004', dueAt: parseTime('2027-05-08T12:00') }),
    );

    const cardIds = pickFlashcardIds(buildPool({ progressById, remainingAllowance: 1 }), NOW);

    expect(cardIds).toEqual(['c1-004', 'c1-003', 'c1-005', 'c1-002', 'c1-001']);
  });

  it('picks nothing from an unseen deck at allowance 0', () => {
    expect(pickFlashcardIds(buildPool({ remainingAllowance: 0 }), NOW)).toEqual([]);
  });
});

describe('listFirstAnswers', () => {
  it('omits the answer to a repeat', () => {
    const answers = [false, true].map((correct) => buildAnswer({ itemId: 'c1-001', correct }));

    expect(listFirstAnswers(buildSession({ answers }))).toMatchObject([{ correct: false }]);
  });
});

describe('getSessionDeck', () => {
  it('rejects a session that was not started from a deck', () => {
    expect(() => getSessionDeck(buildSession())).toThrow(
      'source.type must be deck, got allAreas (session session-1)',
    );
  });
});
