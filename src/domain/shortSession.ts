import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { compact } from 'es-toolkit/array/compact';
import { groupBy } from 'es-toolkit/array/groupBy';
import { partition } from 'es-toolkit/array/partition';
import { zip } from 'es-toolkit/array/zip';

import { interleaveLists } from './interleave';
import type { QuestionMetadata } from './items';
import { compareDueAt, isDue, isNew, type Progress } from './progress';
import type { QuestionPool } from './questionPool';

const SHORT_SESSION_SIZE = 10;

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
  const pairs = interleaveLists(pairsByArea);
  return pairs.flat().map(({ id }) => id);
}

/** Returns the ids of the ten items that are due first, without sorting all of `progressList`. */
function pickEarliestDueIds(progressList: readonly Progress[]): string[] {
  let earliest: Progress[] = [];
  for (const progress of progressList) {
    const cutoff = earliest[SHORT_SESSION_SIZE - 1];
    if (cutoff && compareDueAt(progress, cutoff) >= 0) continue;
    earliest = [...earliest, progress].sort(compareDueAt).slice(0, SHORT_SESSION_SIZE);
  }
  return earliest.map(({ itemId }) => itemId);
}

/**
 * Picks up to ten questions: those due by local midnight, then new ones within the allowance, then
 * seen ones that were not answered today.
 */
export function pickShortSessionIds(pool: QuestionPool, now: number): string[] {
  const { questions, progressById, remainingAllowance } = pool;
  const dayStart = startOfDay(now).getTime();
  const dayEnd = endOfDay(now).getTime();

  const newQuestions: QuestionMetadata[] = [];
  const dueToday: Progress[] = [];
  const notAnsweredToday: Progress[] = [];
  for (const question of questions) {
    const progress = progressById.get(question.id);
    if (!progress || isNew(progress)) newQuestions.push(question);
    else if (isDue(progress, dayEnd)) dueToday.push(progress);
    else if (progress.updatedAt < dayStart) notAnsweredToday.push(progress);
  }

  const dueIds = pickEarliestDueIds(dueToday);
  if (dueIds.length === SHORT_SESSION_SIZE) return dueIds;
  return [
    ...dueIds,
    ...spreadAcrossAreas(newQuestions).slice(0, remainingAllowance),
    ...pickEarliestDueIds(notAnsweredToday),
  ].slice(0, SHORT_SESSION_SIZE);
}
