import {
  buildMasteredProgress,
  buildProgressMap,
  buildSeenProgress,
} from '../../tests/support/builders';
import { buildContent, buildQuestion } from '../../tests/support/testContent';
import { pickTopicQuestions } from './topicSession';

const OPTIONS = { questionType: 'recall', size: 10, unansweredOnly: false } as const;
const POOL = {
  questions: [1, 2, 3, 5].map((number) => buildQuestion(1, number)),
  progressById: buildProgressMap(
    buildMasteredProgress({ itemId: 'q1-001' }),
    buildSeenProgress({ itemId: 'q1-003' }),
  ),
  remainingAllowance: 30,
};

it('orders unanswered, then unmastered, then mastered', () => {
  expect(pickTopicQuestions(POOL, OPTIONS).itemIds).toEqual(['q1-005', 'q1-003', 'q1-001']);
});

it('serves only questions of the chosen type', () => {
  expect(pickTopicQuestions(POOL, { ...OPTIONS, questionType: 'choice' }).itemIds).toEqual([
    'q1-002',
  ]);
});

it('serves every unmastered question for the size "all"', () => {
  expect(pickTopicQuestions(POOL, { ...OPTIONS, size: 'all' }).itemIds).toEqual([
    'q1-005',
    'q1-003',
  ]);
});

it('replays a fully mastered topic for the size "all"', () => {
  const pool = { ...POOL, questions: [buildQuestion(1, 1)] };

  expect(pickTopicQuestions(pool, { ...OPTIONS, size: 'all' }).itemIds).toEqual(['q1-001']);
});

it('omits answered questions with unansweredOnly', () => {
  expect(pickTopicQuestions(POOL, { ...OPTIONS, unansweredOnly: true }).itemIds).toEqual([
    'q1-005',
  ]);
});

it('serves 7 new questions when 20 are requested with an allowance of 7', () => {
  const pool = { ...POOL, questions: buildContent().questions, remainingAllowance: 7 };

  expect(pickTopicQuestions(pool, { ...OPTIONS, size: 20 })).toMatchObject({
    newCount: 7,
    limitedByAllowance: true,
  });
});

it('replays the mastered questions for the size "all" when the allowance withholds the rest', () => {
  const pool = {
    ...POOL,
    questions: [buildQuestion(1, 1), buildQuestion(1, 5)],
    remainingAllowance: 0,
  };

  expect(pickTopicQuestions(pool, { ...OPTIONS, size: 'all' }).itemIds).toEqual(['q1-001']);
});
