import type { SessionAnswer } from './session';

export const MOCK_REVIEW_FILTERS = ['all', 'wrong', 'flagged'] as const;
export type MockReviewFilter = (typeof MOCK_REVIEW_FILTERS)[number];

/** What the learner did with one question of a mock exam. `answer` is undefined for a blank. */
export type MockItemState = Readonly<{ answer: SessionAnswer | undefined; flagged: boolean }>;

type MockOutcome = 'correct' | 'wrong' | 'blank';
export type MockCounts = Readonly<Record<'answered' | 'unanswered' | 'flagged', number>>;

export function countMockItems(items: readonly MockItemState[]): MockCounts {
  const answered = items.filter(({ answer }) => answer !== undefined).length;
  return {
    answered,
    unanswered: items.length - answered,
    flagged: items.filter(({ flagged }) => flagged).length,
  };
}

export function getMockOutcome({ answer }: MockItemState): MockOutcome {
  if (!answer) return 'blank';
  return answer.correct ? 'correct' : 'wrong';
}

/** The `wrong` set includes blanks, because they also score zero. */
export function getMockReviewSets<Item extends MockItemState>(
  items: readonly Item[],
): Record<MockReviewFilter, readonly Item[]> {
  return {
    all: items,
    wrong: items.filter((item) => getMockOutcome(item) !== 'correct'),
    flagged: items.filter(({ flagged }) => flagged),
  };
}
