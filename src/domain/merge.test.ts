import fc from 'fast-check';

import {
  buildAnswer,
  buildMasteredProgress,
  buildProgress,
  buildSession,
  buildUsage,
  NOW,
} from '../../tests/support/builders';
import { mergeProgress, mergeSessions, mergeSettings, mergeStats, mergeUsage } from './merge';

const RESULT = {
  id: 'session-1',
  sessionId: 'session-1',
  score: 1,
  total: 60,
  percent: 2,
  passed: false,
  perArea: [],
  finishedAt: NOW,
};

/** A small range makes ties frequent. */
const smallInteger = fc.nat(2);

const buildTotals = (studySeconds: number) => ({ studySeconds, answerCount: 0, correctCount: 0 });

const MERGE_CASES: [string, (a: never, b: never) => unknown, fc.Arbitrary<unknown>][] = [
  [
    'mergeProgress',
    mergeProgress,
    fc
      .record({
        totalAttempts: smallInteger,
        lastWrong: fc.boolean(),
        firstSeenAt: fc.option(smallInteger),
        updatedAt: smallInteger,
        bookmarked: fc.boolean(),
        bookmarkUpdatedAt: smallInteger,
      })
      .map(buildProgress),
  ],
  [
    'mergeSessions',
    mergeSessions,
    fc
      .record({
        state: fc.constantFrom('paused', 'finished'),
        result: fc.constantFrom(null, RESULT),
        cursor: smallInteger,
        flaggedItemIds: fc.subarray(['q1-001', 'q1-002']),
        studyMsByItemId: fc.dictionary(fc.constantFrom('q1-001', 'q1-002'), smallInteger),
        updatedAt: smallInteger,
      })
      .map(buildSession),
  ],
  [
    'mergeUsage',
    mergeUsage,
    fc
      .record({
        newQuestions: smallInteger,
        newCards: smallInteger,
        answerCount: smallInteger,
        resetAt: smallInteger,
        freeMockAt: fc.option(smallInteger),
        updatedAt: smallInteger,
      })
      .map(buildUsage),
  ],
  [
    'mergeStats',
    mergeStats,
    fc.record({
      resetAt: smallInteger,
      totalsByDevice: fc.dictionary(fc.constantFrom('a', 'b'), smallInteger.map(buildTotals)),
    }),
  ],
  [
    'mergeSettings',
    mergeSettings,
    fc.record({
      dailyGoal: fc.constantFrom(10, 20),
      examDate: fc.constantFrom(null, '2027-11-07'),
      dailyGoalUpdatedAt: smallInteger,
      examDateUpdatedAt: smallInteger,
    }),
  ],
];

describe.each(MERGE_CASES)('%s', (_, mergeRecords, recordArbitrary) => {
  function assertForAnyRecords(assertProperty: (a, b, c) => void) {
    const property = fc.property(recordArbitrary, recordArbitrary, recordArbitrary, assertProperty);
    fc.assert(property, { seed: 2027, numRuns: 500 });
  }

  it('is commutative', () => {
    assertForAnyRecords((a, b) => expect(mergeRecords(a, b)).toEqual(mergeRecords(b, a)));
  });

  it('is associative', () => {
    assertForAnyRecords((a, b, c) =>
      expect(mergeRecords(mergeRecords(a, b), c)).toEqual(mergeRecords(a, mergeRecords(b, c))),
    );
  });

  it('is idempotent', () => {
    assertForAnyRecords((a) => expect(mergeRecords(a, a)).toEqual(a));
  });
});

describe('a merged Progress', () => {
  it('keeps mastery beside a later bookmark', () => {
    const bookmarkedProgress = buildProgress({ bookmarked: true, bookmarkUpdatedAt: NOW });

    expect(mergeProgress(buildMasteredProgress(), bookmarkedProgress)).toMatchObject({
      mastered: true,
      bookmarked: true,
    });
  });

  it('takes a later removal of the bookmark', () => {
    const added = buildProgress({ bookmarked: true, bookmarkUpdatedAt: 1 });
    const removed = buildProgress({ bookmarked: false, bookmarkUpdatedAt: 2 });

    expect(mergeProgress(added, removed).bookmarked).toBe(false);
  });

  it('takes the earlier firstSeenAt', () => {
    const merged = mergeProgress(
      buildProgress({ firstSeenAt: 5, updatedAt: 9 }),
      buildProgress({ firstSeenAt: 3 }),
    );

    expect(merged.firstSeenAt).toBe(3);
  });
});

describe('a merged session', () => {
  it('takes the copy with the later answer', () => {
    const answeredSession = buildSession({ answers: [buildAnswer()], updatedAt: NOW + 1 });

    expect(mergeSessions(buildSession({ cursor: 2 }), answeredSession).answers).toHaveLength(1);
  });

  it('stays finished beside a later unfinished copy', () => {
    const merged = mergeSessions(
      buildSession({ state: 'finished' }),
      buildSession({ updatedAt: NOW + 1 }),
    );

    expect(merged.state).toBe('finished');
  });

  it('keeps its result beside a later unscored copy', () => {
    const scoredSession = buildSession({ state: 'finished', result: RESULT });
    const unscoredSession = buildSession({ state: 'finished', updatedAt: NOW + 1 });

    expect(mergeSessions(scoredSession, unscoredSession).result).toEqual(RESULT);
  });

  it('takes the longer study time of each item', () => {
    const merged = mergeSessions(
      buildSession({ studyMsByItemId: { 'q1-001': 900, 'q1-002': 100 } }),
      buildSession({ studyMsByItemId: { 'q1-002': 500 } }),
    );

    expect(merged.studyMsByItemId).toEqual({ 'q1-001': 900, 'q1-002': 500 });
  });
});

it('takes the maximum of each usage field', () => {
  const merged = mergeUsage(
    buildUsage({ newQuestions: 12, newCards: 1, freeMockAt: 7 }),
    buildUsage({ newQuestions: 5, newCards: 4 }),
  );

  expect(merged).toMatchObject({ newQuestions: 12, newCards: 4, freeMockAt: 7 });
});

it('drops the answer count that precedes a reset', () => {
  const merged = mergeUsage(
    buildUsage({ answerCount: 19 }),
    buildUsage({ answerCount: 1, resetAt: NOW }),
  );

  expect(merged.answerCount).toBe(1);
});

it('drops the totals that precede a reset', () => {
  const merged = mergeStats(
    { resetAt: 0, totalsByDevice: { a: buildTotals(60) } },
    { resetAt: 5, totalsByDevice: {} },
  );

  expect(merged).toEqual({ resetAt: 5, totalsByDevice: {} });
});

it('takes the later value of each setting', () => {
  const merged = mergeSettings(
    { dailyGoal: 50, dailyGoalUpdatedAt: 1, examDate: '2027-11-07', examDateUpdatedAt: 1 },
    { dailyGoal: 10, dailyGoalUpdatedAt: 2, examDate: null, examDateUpdatedAt: 0 },
  );

  expect(merged).toMatchObject({ dailyGoal: 10, examDate: '2027-11-07' });
});
