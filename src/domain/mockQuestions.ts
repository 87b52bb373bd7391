import { countBy } from 'es-toolkit/array/countBy';
import { groupBy } from 'es-toolkit/array/groupBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { interleaveLists } from './interleave';
import type { QuestionMetadata } from './items';
import { MOCK_EXAM } from './mockExam';
import type { QuestionPool } from './questionPool';
import { shuffleItems, type Random } from './random';
import { pickTopicQuestions, type TopicOptions, type TopicSelection } from './topicSession';

const DRILL_OPTIONS: TopicOptions = { questionType: 'choice', size: 10, unansweredOnly: false };

type AreaQuota = Readonly<{ areaQuestions: readonly QuestionMetadata[]; quota: number }>;

function listChoiceQuestions(questions: readonly QuestionMetadata[]): QuestionMetadata[] {
  return questions.filter(({ type }) => type === 'choice');
}

/** Applies the largest remainder method. `random` breaks ties, so that no area is favored. */
function allocateByArea(questions: readonly QuestionMetadata[], random: Random): AreaQuota[] {
  const shares = Object.values(groupBy(questions, ({ areaId }) => areaId)).map((areaQuestions) => {
    const numerator = areaQuestions.length * MOCK_EXAM.questionCount;
    return {
      areaQuestions,
      quotient: Math.floor(numerator / questions.length),
      remainder: numerator % questions.length,
    };
  });
  const unallocatedCount = MOCK_EXAM.questionCount - sumBy(shares, ({ quotient }) => quotient);
  const roundedUpShares = shuffleItems(shares, random)
    .sort((a, b) => b.remainder - a.remainder)
    .slice(0, unallocatedCount);
  return shares.map((share) => ({
    areaQuestions: share.areaQuestions,
    quota: share.quotient + (roundedUpShares.includes(share) ? 1 : 0),
  }));
}

/**
 * Draws four-choice questions in proportion to each area's share, ordered by area. Within an area
 * it prefers the ids that occur least often in `usedIds`, the questions of earlier mock exams.
 */
export function pickMockQuestionIds(
  questions: readonly QuestionMetadata[],
  usedIds: readonly string[],
  random: Random,
): string[] {
  const useCountById = countBy(usedIds, (id) => id);
  return allocateByArea(listChoiceQuestions(questions), random).flatMap(
    ({ areaQuestions, quota }) =>
      shuffleItems(areaQuestions, random)
        .map(({ id }) => id)
        .sort((a, b) => (useCountById[a] ?? 0) - (useCountById[b] ?? 0))
        .slice(0, quota),
  );
}

/** Picks a four-choice practice session that alternates between `areaIds`. */
export function pickDrillQuestions(pool: QuestionPool, areaIds: readonly number[]): TopicSelection {
  const choiceQuestions = listChoiceQuestions(pool.questions);
  const questionsByArea = areaIds.map((areaId) =>
    choiceQuestions.filter((question) => question.areaId === areaId),
  );
  const questions = interleaveLists(questionsByArea);
  return pickTopicQuestions({ ...pool, questions }, DRILL_OPTIONS);
}
