import { differenceInCalendarDays } from 'date-fns';
import { takeRightWhile } from 'es-toolkit';
import fc from 'fast-check';

import {
  buildMasteredProgress,
  buildProgress,
  EDIT_TIME,
  NOW,
  parseTime,
} from '../../tests/support/builders';
import { applyAnswer, getIntervalDays, isDue, isNew, setBookmark } from './progress';

function applyAnswers(results: boolean[]) {
  return results.reduce(
    (progress, correct) => applyAnswer(progress, correct, EDIT_TIME),
    buildProgress(),
  );
}

describe('mastery', () => {
  it('is not reached after two correct answers', () => {
    expect(applyAnswers([true, true]).mastered).toBe(false);
  });

  it('is reached after three correct answers in a row', () => {
    expect(applyAnswers([false, true, true, true]).mastered).toBe(true);
  });

  it('is cleared by a wrong answer', () => {
    expect(applyAnswer(buildMasteredProgress(), false, EDIT_TIME).mastered).toBe(false);
  });

  it('clears lastWrong at the next correct answer', () => {
    expect(applyAnswers([false, true]).lastWrong).toBe(false);
  });
});

describe('schedule', () => {
  it.each([
    [1, '2027-05-13T12:00'],
    [2, '2027-05-17T12:00'],
    [3, '2027-05-24T12:00'],
    [4, '2027-06-09T12:00'],
    [5, '2027-07-09T12:00'],
    [6, '2027-07-09T12:00'],
  ])('after %i correct answers is due at %s', (count, dueAt) => {
    expect(applyAnswers(Array(count).fill(true)).dueAt).toBe(parseTime(dueAt));
  });

  it('is due one day after a wrong answer', () => {
    expect(applyAnswers([true, true, false]).dueAt).toBe(parseTime('2027-05-11T12:00'));
  });

  it.each([
    [NOW - 1, false],
    [NOW, true],
  ])('at time %i has isDue %s', (now, expected) => {
    expect(isDue(buildProgress({ dueAt: NOW }), now)).toBe(expected);
  });

  it('rejects an unknown stage', () => {
    expect(() => getIntervalDays(6)).toThrow('srStage must be in 0..5, got 6');
  });
});

describe('for any sequence of answers', () => {
  function assertProperty(checkResults: (results: boolean[], runLength: number) => void) {
    const property = fc.property(
      fc.array(fc.boolean(), { minLength: 1, maxLength: 60, size: 'max' }),
      (results) => checkResults(results, takeRightWhile(results, Boolean).length),
    );
    fc.assert(property, { seed: 2027, numRuns: 500 });
  }

  it('the interval follows the final run of correct answers', () => {
    assertProperty((results, runLength) => {
      expect(differenceInCalendarDays(applyAnswers(results).dueAt, NOW)).toBe(
        [1, 3, 7, 14, 30][runLength] ?? 60,
      );
    });
  });

  it('mastered means that the final run has at least three answers', () => {
    assertProperty((results, runLength) => {
      expect(applyAnswers(results).mastered).toBe(runLength >= 3);
    });
  });

  it('every attempt is counted', () => {
    assertProperty((results) => {
      expect(applyAnswers(results)).toMatchObject({
        totalAttempts: results.length,
        totalCorrect: results.filter(Boolean).length,
      });
    });
  });
});

describe('timestamps', () => {
  it('advances updatedAt when the clock is behind the previous edit', () => {
    expect(applyAnswer(buildProgress({ updatedAt: NOW + 500 }), true, EDIT_TIME).updatedAt).toBe(
      NOW + 501,
    );
  });

  it('stamps an answer after a reset that is ahead of the clock', () => {
    expect(applyAnswer(buildProgress(), true, { now: NOW, resetAt: NOW + 500 }).updatedAt).toBe(
      NOW + 501,
    );
  });

  it('leaves updatedAt unchanged on a bookmark', () => {
    expect(setBookmark(buildProgress(), true, EDIT_TIME)).toMatchObject({
      updatedAt: 0,
      bookmarkUpdatedAt: NOW,
    });
  });
});

it('treats a bookmarked question that was never revealed as new', () => {
  expect(isNew(buildProgress({ bookmarked: true }))).toBe(true);
});
