import * as Notifications from 'expo-notifications';

import { createReminderScheduler } from './reminderScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const REMINDER = { scheduledAt: 1000, title: 'Title', body: 'Body' };
const RESPONSE = {} as Notifications.NotificationResponse;

function getLastCallOrder({ mock }: jest.MockInstance<unknown, never>) {
  return Math.max(...mock.invocationCallOrder);
}

const pendingIdentifiers = new Set<string>();

beforeEach(() => {
  jest.resetAllMocks();
  pendingIdentifiers.clear();
  notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier }) => {
    pendingIdentifiers.add(identifier);
    return identifier;
  });
  notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) => {
    pendingIdentifiers.delete(identifier);
  });
  notifications.getAllScheduledNotificationsAsync.mockImplementation(async () =>
    [...pendingIdentifiers].map((identifier) => ({ identifier })),
  );
});

it('creates the channel before it requests the permission', async () => {
  notifications.requestPermissionsAsync.mockResolvedValue({
    granted: true,
  } as Notifications.NotificationPermissionsStatus);

  await createReminderScheduler().requestPermission('Daily reminder');

  expect(notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    getLastCallOrder(notifications.requestPermissionsAsync),
  );
});

it('schedules a reminder with a date trigger on the channel', async () => {
  await createReminderScheduler().replaceReminders([REMINDER], 'Daily reminder');

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: '1970-01-01',
    content: { title: 'Title', body: 'Body', sound: true },
    trigger: { type: 'date', date: 1000, channelId: 'reminders' },
  });
});

it('applies overlapping replacements in order', async () => {
  const scheduler = createReminderScheduler();

  await Promise.all([
    scheduler.replaceReminders([REMINDER], 'Daily reminder'),
    scheduler.replaceReminders([], 'Daily reminder'),
  ]);

  expect([...pendingIdentifiers]).toEqual([]);
});

it('cancels only the reminders of dates that are no longer planned', async () => {
  pendingIdentifiers.add('1970-01-01').add('1970-01-02');

  await createReminderScheduler().replaceReminders([REMINDER], 'Daily reminder');

  expect(notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['1970-01-02']]);
});

it('keeps the pending reminders when scheduling is interrupted', async () => {
  pendingIdentifiers.add('1970-01-02');
  notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('unavailable'));

  await expect(
    createReminderScheduler().replaceReminders([REMINDER], 'Daily reminder'),
  ).rejects.toThrow('unavailable');

  expect([...pendingIdentifiers]).toEqual(['1970-01-02']);
});

it('schedules again after a failed replacement', async () => {
  const scheduler = createReminderScheduler();
  notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('unavailable'));
  await expect(scheduler.replaceReminders([REMINDER], 'Daily reminder')).rejects.toThrow(
    'unavailable',
  );

  await scheduler.replaceReminders([REMINDER], 'Daily reminder');

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
});

it('delivers a tap while the app runs', () => {
  const listener = jest.fn();
  createReminderScheduler().subscribeToOpens(listener);

  notifications.addNotificationResponseReceivedListener.mock.calls[0][0](RESPONSE);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('delivers the tap that launched the app to the first subscription only', () => {
  const scheduler = createReminderScheduler();
  const listener = jest.fn();
  notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
  notifications.clearLastNotificationResponse.mockImplementation(() => {
    notifications.getLastNotificationResponse.mockReturnValue(null);
  });

  scheduler.subscribeToOpens(listener);
  scheduler.subscribeToOpens(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
