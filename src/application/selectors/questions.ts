import { createSelector } from '@reduxjs/toolkit';

import { isDue, listProgress, type Progress } from '../../domain/progress';
import type { QuestionPool } from '../../domain/questionPool';
import { getForecast, getReviewSets } from '../../domain/review';
import type { Session, SessionPlan, Topic } from '../../domain/session';
import { pickShortSessionIds } from '../../domain/shortSession';
import { isInTopic } from '../../domain/topicSession';
import { selectNow } from '../deviceSlice';
import type { RootState } from '../store';
import { selectCatalog, selectProgressIndex, selectRemainingAllowance } from './records';

export function selectQuestionAllowance(state: RootState): number {
  return selectRemainingAllowance(state, 'question');
}

export const selectQuestionPool = createSelector(
  [selectCatalog, selectProgressIndex, selectQuestionAllowance],
  ({ questions }, progressById, remainingAllowance): QuestionPool => ({
    questions,
    progressById,
    remainingAllowance,
  }),
);

export const selectTopicPool = createSelector(
  [selectQuestionPool, (_state: RootState, topic: Topic) => topic],
  (pool, topic): QuestionPool => ({
    ...pool,
    questions: pool.questions.filter((question) => isInTopic(question, topic)),
  }),
);

export const selectShortSessionPlan = createSelector(
  [selectQuestionPool, selectNow],
  (pool, now): SessionPlan => ({
    kind: 'short',
    source: { type: 'allAreas' },
    itemIds: pickShortSessionIds(pool, now),
  }),
);

/** Plans ten more questions: from the topic and mode of `session` while it has any, else from all areas. */
export const selectFollowUpPlan = createSelector(
  [
    selectQuestionPool,
    selectShortSessionPlan,
    selectNow,
    (_state: RootState, session: Session) => session,
  ],
  (pool, shortSessionPlan, now, { kind, source }): SessionPlan => {
    if (source.type !== 'topic') return shortSessionPlan;
    const questions = pool.questions.filter(
      (question) => question.type === kind && isInTopic(question, source.topic),
    );
    const itemIds = pickShortSessionIds({ ...pool, questions }, now);
    return itemIds.length > 0 ? { kind, source, itemIds } : shortSessionPlan;
  },
);

/** Omits the records of questions that are no longer in the bundle. */
export const selectQuestionProgress = createSelector(
  [selectCatalog, selectProgressIndex],
  ({ questions }, progressById): Progress[] => listProgress(questions, progressById),
);

export const selectDueQuestionCount = createSelector(
  [selectQuestionProgress, selectNow],
  (progressList, now): number => progressList.filter((progress) => isDue(progress, now)).length,
);

export const selectReviewSets = createSelector([selectQuestionProgress, selectNow], getReviewSets);

export const selectForecast = createSelector([selectQuestionProgress, selectNow], getForecast);
