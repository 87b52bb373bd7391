import { loadTestStore } from '../../tests/support/testServices';
import { selectStudySettings } from './selectors/records';
import { completeOnboarding } from './settingsThunks';
import { mergeRemoteChanges } from './sync/mergeRemoteChanges';

const SYNCED_SETTINGS = {
  dailyGoal: 50,
  dailyGoalUpdatedAt: 1000,
  examDate: '2027-07-04',
  examDateUpdatedAt: 1000,
};
const PULL = mergeRemoteChanges('settings', { documentById: { main: SYNCED_SETTINGS }, cursor: 1 });

describe.each([
  [{}, { dailyGoal: 50, examDate: '2027-07-04' }],
  [{ dailyGoal: 10 }, { dailyGoal: 10, examDate: '2027-07-04' }],
  [{ examDate: '2027-11-07' }, { dailyGoal: 50, examDate: '2027-11-07' }],
])('a first launch that sets %j', (edit, expected) => {
  it.each([
    ['before', [PULL, completeOnboarding(edit)]],
    ['after', [completeOnboarding(edit), PULL]],
  ])('keeps the untouched settings of another device that arrive %s it', (_, thunks) => {
    const { store } = loadTestStore();

    thunks.forEach((thunk) => store.dispatch(thunk));

    expect(selectStudySettings(store.getState())).toMatchObject(expected);
  });
});
