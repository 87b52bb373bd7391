import {
  buildMasteredProgress,
  buildProgress,
  buildSession,
  buildUsage,
} from '../../tests/support/builders';
import { applyReset, getNextResetAt } from './reset';

describe('getNextResetAt', () => {
  const noRecords = { progress: [], sessions: [], usage: [] };

  it('is the current time', () => {
    expect(getNextResetAt(noRecords, { now: 100, resetAt: 0 })).toBe(100);
  });

  it('follows a previous reset that is ahead of the clock', () => {
    expect(getNextResetAt(noRecords, { now: 100, resetAt: 300 })).toBe(301);
  });

  it.each([
    ['an answer', { progress: [buildProgress({ updatedAt: 500 })] }],
    ['a bookmark', { progress: [buildProgress({ bookmarkUpdatedAt: 500 })] }],
    ['a reveal', { progress: [buildProgress({ firstSeenAt: 500 })] }],
    ['a session', { sessions: [buildSession({ startedAt: 500, updatedAt: 500 })] }],
    ['usage', { usage: [buildUsage({ updatedAt: 500 })] }],
  ])('covers %s that is ahead of the clock', (_, records) => {
    expect(getNextResetAt({ ...noRecords, ...records }, { now: 100, resetAt: 0 })).toBe(500);
  });
});

describe('applyReset', () => {
  const progress = buildMasteredProgress({
    firstSeenAt: 10,
    updatedAt: 20,
    bookmarked: true,
    bookmarkUpdatedAt: 30,
  });

  it('clears everything but the two update timestamps', () => {
    expect(applyReset(progress, 30)).toEqual(
      buildProgress({ updatedAt: 20, bookmarkUpdatedAt: 30 }),
    );
  });

  it('keeps a later bookmark', () => {
    expect(applyReset(progress, 20)).toMatchObject({ mastered: false, bookmarked: true });
  });

  it('dates the first reveal of a later schedule by its updatedAt', () => {
    expect(applyReset(progress, 10)).toMatchObject({ mastered: true, firstSeenAt: 20 });
  });

  it('keeps a later reveal', () => {
    expect(applyReset({ ...progress, firstSeenAt: 40 }, 30)).toMatchObject({
      mastered: false,
      firstSeenAt: 40,
    });
  });
});
