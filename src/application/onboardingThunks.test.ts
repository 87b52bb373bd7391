import { loadTestStore } from '../../tests/support/testServices';
import { DEFAULT_PREFERENCES } from '../domain/settings';
import { completeOnboarding } from './onboardingThunks';
import { selectPreferences, selectStudySettings } from './selectors/records';

const FIRST_LAUNCH_RECORDS = { preferences: { main: DEFAULT_PREFERENCES } };
const SYNCED_RECORDS = {
  ...FIRST_LAUNCH_RECORDS,
  settings: { main: { dailyGoal: 50, examDate: '2027-07-04', updatedAt: 1000 } },
} as const;

it('stores no settings record when nothing was touched', () => {
  const { store } = loadTestStore({ records: FIRST_LAUNCH_RECORDS });

  store.dispatch(completeOnboarding({}));

  expect(store.getState().records.settings.size).toBe(0);
});

it('leaves synced settings unchanged when nothing was touched', () => {
  const { store } = loadTestStore({ records: SYNCED_RECORDS });

  store.dispatch(completeOnboarding({}));

  expect(selectStudySettings(store.getState())).toEqual({
    dailyGoal: 50,
    examDate: '2027-07-04',
    updatedAt: 1000,
  });
});

it('keeps a synced exam date when only the goal was touched', () => {
  const { store } = loadTestStore({ records: SYNCED_RECORDS });

  store.dispatch(completeOnboarding({ dailyGoal: 10 }));

  expect(selectStudySettings(store.getState())).toMatchObject({
    dailyGoal: 10,
    examDate: '2027-07-04',
  });
});

it('stays incomplete when the choices cannot be saved', () => {
  const { store, services } = loadTestStore({ records: FIRST_LAUNCH_RECORDS });
  jest.spyOn(services.keyValueStore, 'set').mockImplementationOnce(() => {
    throw new Error('storage is full');
  });

  store.dispatch(completeOnboarding({ dailyGoal: 10 }));

  expect(selectPreferences(store.getState()).onboardingCompleted).toBe(false);
});
