import { partition } from 'es-toolkit/array/partition';

import { canReveal, limitToAllowance } from './allowance';
import type { QuestionMetadata, QuestionType } from './items';
import { isAnswered, isNew, listProgress } from './progress';
import type { QuestionPool } from './questionPool';
import type { Topic } from './session';

export const SESSION_SIZES = [10, 20, 'all'] as const;

export type TopicOptions = Readonly<{
  questionType: QuestionType;
  size: (typeof SESSION_SIZES)[number];
  unansweredOnly: boolean;
}>;

export type TopicSelection = Readonly<{
  itemIds: readonly string[];
  newCount: number;
  /** True when the allowance withheld a question that the options asked for. */
  limitedByAllowance: boolean;
}>;

export function isInTopic(question: QuestionMetadata, { areaId, subtopic }: Topic): boolean {
  return question.areaId === areaId && (subtopic === null || question.subtopic === subtopic);
}

/** Orders unanswered, then unmastered, then mastered; answered ones by least recent answer. */
function listCandidateIds(
  { questions, progressById, remainingAllowance }: QuestionPool,
  options: TopicOptions,
): string[] {
  const [answered, unanswered] = partition(
    questions.filter(({ type }) => type === options.questionType),
    ({ id }) => isAnswered(progressById.get(id)),
  );
  const unansweredIds = unanswered.map(({ id }) => id);
  if (options.unansweredOnly) return unansweredIds;

  const [mastered, inProgress] = partition(
    listProgress(answered, progressById).sort((a, b) => a.updatedAt - b.updatedAt),
    (progress) => progress.mastered,
  );
  const unmasteredIds = [...unansweredIds, ...inProgress.map(({ itemId }) => itemId)];
  const canServeUnmastered = unmasteredIds.some((itemId) =>
    canReveal(progressById.get(itemId), remainingAllowance),
  );
  if (options.size === 'all' && canServeUnmastered) return unmasteredIds;
  return [...unmasteredIds, ...mastered.map(({ itemId }) => itemId)];
}

export function pickTopicQuestions(pool: QuestionPool, options: TopicOptions): TopicSelection {
  const { progressById, remainingAllowance } = pool;
  const countNew = (itemIds: readonly string[]): number =>
    itemIds.filter((itemId) => isNew(progressById.get(itemId))).length;

  const size = options.size === 'all' ? Infinity : options.size;
  const candidateIds = listCandidateIds(pool, options);
  const itemIds = limitToAllowance(candidateIds, progressById, remainingAllowance).slice(0, size);
  return {
    itemIds,
    newCount: countNew(itemIds),
    limitedByAllowance: countNew(candidateIds.slice(0, size)) > remainingAllowance,
  };
}
