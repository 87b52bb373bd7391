import {
  buildMasteredProgress,
  buildProgress,
  buildSeenProgress,
  EDIT_TIME,
  NOW,
  parseTime,
} from '../../tests/support/builders';
import { applyAnswer, type Progress } from './progress';
import { rebaseProgress } from './rebase';

function applyAnswers(progress: Progress, answers: readonly boolean[]) {
  return answers.reduce((result, correct) => applyAnswer(result, correct, EDIT_TIME), progress);
}

const ANSWERED_ONCE = applyAnswers(buildProgress(), [true]);

it('continues the schedule of the base after a correct answer', () => {
  expect(rebaseProgress(ANSWERED_ONCE, buildMasteredProgress())).toMatchObject({
    consecutiveCorrect: 4,
    mastered: true,
    srStage: 4,
    dueAt: parseTime('2027-06-09T12:00'),
  });
});

describe.each([
  ['an unanswered', buildProgress()],
  ['a seen', buildSeenProgress()],
  ['a mastered', buildMasteredProgress()],
  [
    'a wrongly answered',
    buildSeenProgress({ consecutiveCorrect: 0, totalCorrect: 0, lastWrong: true, srStage: 0 }),
  ],
])('on %s base', (_, base) => {
  it.each([
    [[]],
    [[true]],
    [[false]],
    [[true, true]],
    [[true, false]],
    [[false, true, true, true]],
    [Array(7).fill(true)],
  ])('equals applying the answers %j to the base', (answers) => {
    const local = applyAnswers(buildProgress(), answers);

    expect(rebaseProgress(local, base)).toEqual(applyAnswers(base, answers));
  });
});

it('keeps the base when the only answer was undone', () => {
  const local = buildProgress({ firstSeenAt: NOW, updatedAt: NOW });

  expect(rebaseProgress(local, buildMasteredProgress())).toEqual(buildMasteredProgress());
});

it('is stamped after a base that is ahead of the clock', () => {
  const base = buildSeenProgress({ updatedAt: NOW + 500 });

  expect(rebaseProgress(ANSWERED_ONCE, base).updatedAt).toBe(NOW + 501);
});

it.each([
  ['the base', 0, true],
  ['a later local edit', 9, false],
])('keeps the bookmark of %s', (_, bookmarkUpdatedAt, expected) => {
  const base = buildSeenProgress({ bookmarked: true, bookmarkUpdatedAt: 5 });

  expect(rebaseProgress({ ...ANSWERED_ONCE, bookmarkUpdatedAt }, base).bookmarked).toBe(expected);
});

describe('a mock exam that the base already counts', () => {
  const base = buildSeenProgress({ lastMockId: 'mock-1' });

  it('is not counted again', () => {
    expect(rebaseProgress({ ...ANSWERED_ONCE, lastMockId: 'mock-1' }, base)).toEqual(base);
  });

  it('stays recorded after a practice answer', () => {
    expect(rebaseProgress(ANSWERED_ONCE, base).lastMockId).toBe('mock-1');
  });
});
