import { createSelector } from '@reduxjs/toolkit';

import type { Area, Subtopic } from '../../content/types';
import { hasReachedGoalToday } from '../../domain/dailyGoal';
import {
  getBestMockResult,
  getCoverage,
  getOverallTotals,
  getStreakDays,
  getWeekDays,
  sumCoverage,
  type Coverage,
} from '../../domain/statistics';
import type { EditTime } from '../../domain/time';
import { getAnswerCount } from '../../domain/usage';
import { selectNow } from '../deviceSlice';
import type { RootState } from '../store';
import {
  selectCatalog,
  selectProgressIndex,
  selectStats,
  selectStudySettings,
  selectUsageAt,
  selectUsageByDate,
} from './records';
import { selectSession, selectSessions } from './sessions';

export type AreaCoverage = Readonly<{
  area: Area;
  coverage: Coverage;
  subtopics: readonly Readonly<{ subtopic: Subtopic; coverage: Coverage }>[];
}>;

export const selectAreaCoverages = createSelector(
  [selectCatalog, selectProgressIndex],
  (catalog, progressById): AreaCoverage[] =>
    catalog.areas.map((area) => {
      const subtopics = catalog.subtopics
        .filter(({ areaId }) => areaId === area.id)
        .map((subtopic) => ({
          subtopic,
          coverage: getCoverage(catalog.listSubtopicQuestions(subtopic.id), progressById),
        }));
      return { area, subtopics, coverage: sumCoverage(subtopics.map(({ coverage }) => coverage)) };
    }),
);

export const selectOverallCoverage = createSelector([selectAreaCoverages], (areas): Coverage =>
  sumCoverage(areas.map(({ coverage }) => coverage)),
);

export const selectOverallTotals = createSelector([selectStats, selectSessions], getOverallTotals);

export const selectBestMockResult = createSelector([selectSessions], getBestMockResult);

const selectEditTime = createSelector([selectNow, selectStats], (now, { resetAt }): EditTime => ({
  now,
  resetAt,
}));

export const selectStreakDays = createSelector([selectUsageByDate, selectEditTime], getStreakDays);

export const selectWeekDays = createSelector([selectUsageByDate, selectEditTime], getWeekDays);

export function selectTodayAnswerCount(state: RootState): number {
  return getAnswerCount(selectUsageAt(state, selectNow(state)), selectStats(state).resetAt);
}

export function selectGoalReached(state: RootState): boolean {
  return selectTodayAnswerCount(state) >= selectStudySettings(state).dailyGoal;
}

export function selectGoalReachedBySession(state: RootState, sessionId: string): boolean {
  const session = selectSession(state, sessionId);
  return session !== undefined && hasReachedGoalToday(session, selectNow(state));
}
