import { NOW, PRO_RECORDS } from '../../../tests/support/builders';
import { loadTestStore } from '../../../tests/support/testServices';
import { submitAnswer, toggleBookmark } from '../answerThunks';
import { scoreMockExam, startMockExam } from '../mockExamThunks';
import { storeRecords } from '../recordThunks';
import { queueReport } from '../reports';
import { selectReviewSets } from '../selectors/questions';
import {
  selectBestMockResult,
  selectOverallTotals,
  selectStreakDays,
} from '../selectors/statistics';
import { startSession } from '../sessionThunks';
import { updateStudySettings } from '../settingsThunks';
import { resetProgress } from './resetProgress';

function resetAfterStudy() {
  const { dispatch, getState } = loadTestStore({ clock: { now: () => NOW } }).store;
  const session = dispatch(
    startSession({ kind: 'short', source: { type: 'allAreas' }, itemIds: ['q1-001', 'q1-003'] }),
  );
  dispatch(submitAnswer(session.id, 'q1-001', false));
  dispatch(toggleBookmark('q1-002'));
  dispatch(scoreMockExam(dispatch(startMockExam()).id));
  dispatch(updateStudySettings({ dailyGoal: 50 }));
  dispatch(queueReport('q1-001', { category: 'typo', comment: '' }));
  dispatch(storeRecords(PRO_RECORDS));
  const previousState = getState();
  dispatch(resetProgress());
  return { previousState, state: getState() };
}

it('empties the Review tabs', () => {
  expect(selectReviewSets(resetAfterStudy().state)).toEqual({ due: [], wrong: [], bookmarked: [] });
});

it('removes the sessions and the mock results', () => {
  const { state } = resetAfterStudy();

  expect(state.records.sessions.size).toBe(0);
  expect(selectBestMockResult(state)).toBeNull();
});

it('clears the statistics', () => {
  const { state } = resetAfterStudy();

  expect(selectOverallTotals(state)).toEqual({ studySeconds: 0, answerCount: 0, correctCount: 0 });
  expect(selectStreakDays(state)).toBe(0);
});

it.each(['entitlement', 'usage', 'settings', 'preferences', 'reports'])(
  'keeps the %s record',
  (collection) => {
    const { previousState, state } = resetAfterStudy();

    expect(state.records[collection].size).toBe(1);
    expect(state.records[collection]).toEqual(previousState.records[collection]);
  },
);
