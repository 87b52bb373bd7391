import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { compact, groupBy, partition, zip } from 'es-toolkit';

import type { QuestionMetadata } from './items';
import { compareDueAt, isDue, isNew, listProgress, type ProgressLookup } from './progress';

export const SHORT_SESSION_SIZE = 10;

export type QuestionPool = Readonly<{
  questions: readonly QuestionMetadata[];
  progressById: ProgressLookup;
  remainingAllowance: number;
}>;

/** Pairs each recall question with a four-choice question of the same subtopic, recall first. */
function pairByType(questions: readonly QuestionMetadata[]): QuestionMetadata[][] {
  return Object.values(groupBy(questions, ({ subtopic }) => subtopic)).flatMap((group) => {
    const [recallQuestions, choiceQuestions] = partition(group, ({ type }) => type === 'recall');
    return zip(recallQuestions, choiceQuestions).slice(0, SHORT_SESSION_SIZE).map(compact);
  });
}

/** Takes one pair from each area in turn, starting with the area that has the most new questions. */
function spreadAcrossAreas(newQuestions: readonly QuestionMetadata[]): string[] {
  const pairsByArea = Object.values(groupBy(newQuestions, ({ areaId }) => areaId))
    .sort((a, b) => b.length - a.length)
    .map((questions) => pairByType(questions).slice(0, SHORT_SESSION_SIZE));
  const pairs = compact(zip(...pairsByArea).flat());
  return pairs.flat().map(({ id }) => id);
}

/**
 * Picks up to ten questions: those due by local midnight, then new ones within the allowance, then
 * seen ones that were not answered today.
 */
export function pickShortSessionIds(pool: QuestionPool, now: number): string[] {
  const { questions, progressById, remainingAllowance } = pool;
  const dayStart = startOfDay(now).getTime();
  const dayEnd = endOfDay(now).getTime();

  const [newQuestions, seenQuestions] = partition(questions, ({ id }) =>
    isNew(progressById.get(id)),
  );
  const seenProgress = listProgress(seenQuestions, progressById).sort(compareDueAt);
  const [dueToday, dueLater] = partition(seenProgress, (progress) => isDue(progress, dayEnd));
  const notAnsweredToday = dueLater.filter(({ updatedAt }) => updatedAt < dayStart);

  return [
    ...dueToday.map(({ itemId }) => itemId),
    ...spreadAcrossAreas(newQuestions).slice(0, remainingAllowance),
    ...notAnsweredToday.map(({ itemId }) => itemId),
  ].slice(0, SHORT_SESSION_SIZE);
}
