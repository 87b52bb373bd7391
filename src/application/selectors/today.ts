import type { RootState } from '../store';
import {
  selectDueQuestionCount,
  selectQuestionAllowance,
  selectShortSessionPlan,
} from './questions';
import { selectGoalReached, selectOverallTotals } from './statistics';

type TodayStatus = 'allDone' | 'due' | 'firstDay' | 'goalReached' | 'allowanceUsed' | 'nothingDue';

/** Returns the fact about today that Home leads with. */
export function selectTodayStatus(state: RootState): TodayStatus {
  if (selectShortSessionPlan(state).itemIds.length === 0) return 'allDone';
  if (selectDueQuestionCount(state) > 0) return 'due';
  if (selectOverallTotals(state).answerCount === 0) return 'firstDay';
  if (selectGoalReached(state)) return 'goalReached';
  return selectQuestionAllowance(state) === 0 ? 'allowanceUsed' : 'nothingDue';
}
