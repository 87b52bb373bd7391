import { buildUsageRecords, NOW, PRO_RECORDS } from '../../../tests/support/builders';
import { loadTestStore } from '../../../tests/support/testServices';
import { submitAnswer, toggleBookmark } from '../answerThunks';
import { scoreMockExam, startMockExam } from '../mockExamThunks';
import { saveRecordsLocally } from '../recordThunks';
import { queueReport } from '../reports';
import { selectReviewSets } from '../selectors/questions';
import {
  selectBestMockResult,
  selectOverallTotals,
  selectStreakDays,
  selectTodayAnswerCount,
} from '../selectors/statistics';
import { startSession } from '../sessionThunks';
import { updateStudySettings } from '../settingsThunks';
import { resetProgress } from './resetProgress';

const PLAN = {
  kind: 'short',
  source: { type: 'allAreas' },
  itemIds: ['q1-001', 'q1-003'],
} as const;

function resetAfterStudy() {
  const { dispatch, getState } = loadTestStore({ clock: { now: () => NOW } }).store;
  const session = dispatch(startSession(PLAN));
  dispatch(submitAnswer(session.id, 'q1-001', false));
  dispatch(toggleBookmark('q1-002'));
  dispatch(scoreMockExam(dispatch(startMockExam()).id));
  dispatch(updateStudySettings({ dailyGoal: 50 }));
  dispatch(queueReport('q1-001', { category: 'typo', comment: '' }));
  dispatch(saveRecordsLocally(PRO_RECORDS));
  const previousState = getState();
  dispatch(resetProgress());
  return { previousState, state: getState() };
}

it('empties the Review tabs', () => {
  expect(selectReviewSets(resetAfterStudy().state)).toEqual({ due: [], wrong: [], bookmarked: [] });
});

it('removes the sessions', () => {
  expect(resetAfterStudy().state.records.sessions.size).toBe(0);
});

it('removes the mock results', () => {
  expect(selectBestMockResult(resetAfterStudy().state)).toBeNull();
});

it('clears the totals', () => {
  expect(selectOverallTotals(resetAfterStudy().state)).toEqual({
    studySeconds: 0,
    answerCount: 0,
    correctCount: 0,
  });
});

it('clears the streak', () => {
  expect(selectStreakDays(resetAfterStudy().state)).toBe(0);
});

it('counts the next answer as the first of the day', () => {
  const { dispatch, getState } = loadTestStore({
    clock: { now: () => NOW },
    records: buildUsageRecords({ answerCount: 19, updatedAt: NOW }),
  }).store;
  dispatch(resetProgress());

  dispatch(submitAnswer(dispatch(startSession(PLAN)).id, 'q1-001', true));

  expect(selectTodayAnswerCount(getState())).toBe(1);
});

it.each(['entitlement', 'usage', 'settings', 'preferences', 'reports'])(
  'keeps the %s record',
  (collection) => {
    const { previousState, state } = resetAfterStudy();

    expect(state.records[collection].size).toBe(1);
    expect(state.records[collection]).toEqual(previousState.records[collection]);
  },
);
