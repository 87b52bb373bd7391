import { buildProgressRecords, buildSeenProgress, NOW } from '../../tests/support/builders';
import { loadTestStore } from '../../tests/support/testServices';
import { enableReminder, refreshReminders } from './reminderThunks';
import { selectReminder } from './selectors/reminders';

const TEXTS = {
  channelName: 'Daily reminder',
  formatMessage: (dueCount: number) => ({ title: `${dueCount} due`, body: 'Body' }),
};
const SYSTEM_ERROR = new Error('notification service is unavailable');

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('enableReminder', () => {
  it.each([true, false])('sets enabled to the permission result %s', async (granted) => {
    const { store, services } = loadTestStore();
    services.reminderScheduler.setPermission(granted);

    await store.dispatch(enableReminder('Daily reminder'));

    expect(selectReminder(store.getState()).enabled).toBe(granted);
  });

  it('reports a failed permission request', async () => {
    const { store, services } = loadTestStore();
    jest.spyOn(services.reminderScheduler, 'requestPermission').mockRejectedValue(SYSTEM_ERROR);

    await store.dispatch(enableReminder('Daily reminder'));

    expect(services.crashReporter.recordError).toHaveBeenCalledWith(SYSTEM_ERROR);
  });
});

describe('refreshReminders', () => {
  it('counts neither cards nor removed questions as due', async () => {
    const progressList = ['q1-001', 'q1-999', 'c1-001'].map((itemId) =>
      buildSeenProgress({ itemId, dueAt: NOW }),
    );
    const { store, services } = loadTestStore({ records: buildProgressRecords(...progressList) });
    await store.dispatch(enableReminder('Daily reminder'));

    await store.dispatch(refreshReminders(TEXTS));

    expect(services.reminderScheduler.listReminders()[0].title).toBe('1 due');
  });

  it('reports a scheduling failure', async () => {
    const { store, services } = loadTestStore();
    jest.spyOn(services.reminderScheduler, 'replaceReminders').mockRejectedValue(SYSTEM_ERROR);

    await store.dispatch(refreshReminders(TEXTS));

    expect(services.crashReporter.recordError).toHaveBeenCalledWith(SYSTEM_ERROR);
  });
});
