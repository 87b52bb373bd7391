import { buildProgress, NOW, parseTime } from '../../tests/support/builders';
import { planReminders, shiftTimeOfDay } from './reminders';

const REMINDER = { enabled: true, hour: 18, minute: 30 };
const INPUT = { reminder: REMINDER, progressList: [], goalReached: false, now: NOW };

it('plans nothing while the reminder is off', () => {
  expect(planReminders({ ...INPUT, reminder: { ...REMINDER, enabled: false } })).toEqual([]);
});

it('plans one reminder a day for four weeks', () => {
  const reminders = planReminders(INPUT);

  expect(reminders).toHaveLength(28);
  expect(reminders[0].scheduledAt).toBe(parseTime('2027-05-10T18:30'));
  expect(reminders[27].scheduledAt).toBe(parseTime('2027-06-06T18:30'));
});

it('starts tomorrow once the time has come today', () => {
  const [firstReminder] = planReminders({ ...INPUT, now: parseTime('2027-05-10T18:30') });

  expect(firstReminder.scheduledAt).toBe(parseTime('2027-05-11T18:30'));
});

it('skips today when the goal is reached', () => {
  const [firstReminder] = planReminders({ ...INPUT, goalReached: true });

  expect(firstReminder.scheduledAt).toBe(parseTime('2027-05-11T18:30'));
});

it('keeps tomorrow when the goal is reached after today’s reminder', () => {
  const [firstReminder] = planReminders({
    ...INPUT,
    goalReached: true,
    now: parseTime('2027-05-10T20:00'),
  });

  expect(firstReminder.scheduledAt).toBe(parseTime('2027-05-11T18:30'));
});

it('counts the questions that are due at the time of each reminder', () => {
  const progressList = [
    buildProgress({ dueAt: parseTime('2027-05-01T12:00') }),
    buildProgress({ dueAt: parseTime('2027-05-10T18:31') }),
    buildProgress({ dueAt: parseTime('2027-05-12T18:30') }),
    buildProgress({ dueAt: null }),
  ];

  const reminders = planReminders({ ...INPUT, progressList });

  expect(reminders.slice(0, 4).map(({ dueCount }) => dueCount)).toEqual([1, 2, 3, 3]);
});

it.each([
  [{ hour: 7, minute: 55 }, 5, { hour: 8, minute: 0 }],
  [{ hour: 23, minute: 30 }, 60, { hour: 0, minute: 30 }],
  [{ hour: 0, minute: 0 }, -5, { hour: 23, minute: 55 }],
])('shifts %j by %i minutes to %j', (time, offsetMinutes, expectedTime) => {
  expect(shiftTimeOfDay(time, offsetMinutes)).toEqual(expectedTime);
});
