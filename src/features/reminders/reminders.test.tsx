import { act, screen } from '@testing-library/react-native';

import {
  createFakeReminderScheduler,
  type FakeReminderScheduler,
} from '../../../dev/fakes/fakeReminderScheduler';
import {
  buildProgressRecords,
  buildSeenProgress,
  buildUsageRecords,
  NOW,
  parseTime,
} from '../../../tests/support/builders';
import {
  answerQuestion,
  answerQuestions,
  getStem,
  startTopicSession,
} from '../../../tests/support/quizSteps';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
} from '../../../tests/support/renderApp';
import { DEFAULT_PREFERENCES } from '../../domain/settings';

const ENABLED_RECORDS = {
  preferences: {
    main: {
      ...DEFAULT_PREFERENCES,
      onboardingCompleted: true,
      reminder: { enabled: true, hour: 18, minute: 30 },
    },
  },
};

let reminderScheduler: FakeReminderScheduler;

beforeEach(() => {
  reminderScheduler = createFakeReminderScheduler();
});

async function openReminderSheet() {
  await pressButton('Settings');
  await pressButton(/^Reminder/);
}

function toggleReminder() {
  return pressControl('switch', /^Daily reminder/);
}

/** Advances the time past the refresh delay first. */
async function getNextReminder() {
  await advanceTime(1000);
  return reminderScheduler.listReminders()[0];
}

async function tapReminder() {
  act(() => reminderScheduler.openReminder());
  await advanceTime(400);
}

describe('the reminder setting', () => {
  it('requests no permission until it is switched on', async () => {
    const requestPermission = jest.spyOn(reminderScheduler, 'requestPermission');
    await renderApp({ reminderScheduler });

    await openReminderSheet();

    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('schedules reminders at the chosen time', async () => {
    await renderApp({ reminderScheduler });
    await openReminderSheet();

    await toggleReminder();
    await pressControl('radio', '21:00');
    await pressButton('One hour later');
    await pressButton('Five minutes earlier');

    expect((await getNextReminder()).scheduledAt).toBe(parseTime('2027-05-10T21:55'));
  });

  it('survives a relaunch', async () => {
    const app = await renderApp({ reminderScheduler });
    await openReminderSheet();
    await toggleReminder();

    await app.relaunch();
    await pressButton('Settings');

    expect(screen.getByRole('button', { name: /^Reminder/ })).toHaveTextContent(/7:30/);
  });

  it('cancels every reminder when it is switched off', async () => {
    await renderApp({ reminderScheduler, records: ENABLED_RECORDS });
    await openReminderSheet();

    await toggleReminder();

    expect(await getNextReminder()).toBeUndefined();
  });

  it('offers the device settings when the permission is denied', async () => {
    reminderScheduler.setPermission(false);
    await renderApp({ reminderScheduler });
    await openReminderSheet();

    await toggleReminder();

    expect(screen.getByRole('button', { name: 'Open device settings' })).toBeOnTheScreen();
  });

  it('warns when the permission is revoked in the background', async () => {
    const app = await renderApp({ reminderScheduler, records: ENABLED_RECORDS });
    await pressButton('Settings');

    reminderScheduler.setPermission(false);
    await app.returnFromBackground(parseTime('2027-05-10T12:05'));

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});

describe('the scheduled reminders', () => {
  it('name the number due', async () => {
    const progressRecords = buildProgressRecords(buildSeenProgress({ dueAt: NOW }));

    await renderApp({ reminderScheduler, records: { ...ENABLED_RECORDS, ...progressRecords } });

    expect((await getNextReminder()).title).toBe('1 review due');
  });

  it('include the latest answers as soon as the app is in the background', async () => {
    const app = await renderApp({ reminderScheduler, records: ENABLED_RECORDS });
    await pressButton('Study 10 questions');
    await answerQuestions(2, false);

    act(() => app.services.foregroundMonitor.setStatus(false));

    expect(reminderScheduler.listReminders()[1].title).toBe('2 reviews due');
  });

  it('are not rescheduled by an answer below the goal', async () => {
    await renderApp({ reminderScheduler, records: ENABLED_RECORDS });
    await pressButton('Study 10 questions');
    const reminderBeforeAnswer = await getNextReminder();

    await answerQuestion();

    expect(await getNextReminder()).toBe(reminderBeforeAnswer);
  });

  it('skip today once an answer reaches the goal', async () => {
    const usageRecords = buildUsageRecords({ answerCount: 19, updatedAt: NOW });
    await renderApp({ reminderScheduler, records: { ...ENABLED_RECORDS, ...usageRecords } });
    await pressButton('Study 10 questions');

    await answerQuestion();

    expect((await getNextReminder()).scheduledAt).toBe(parseTime('2027-05-11T18:30'));
  });

  it('follow the language', async () => {
    await renderApp({ reminderScheduler, records: ENABLED_RECORDS });
    await pressButton('Settings');

    await pressButton(/^Language/);
    await pressControl('radio', '日本語');

    expect((await getNextReminder()).title).toBe('今日も少し、重ねましょう');
  });
});

describe('a tap on a reminder', () => {
  it('opens the short session from a cold start', async () => {
    reminderScheduler.openReminder();

    await renderApp({ reminderScheduler });

    expect(getStem()).toHaveTextContent('Stem q1-001');
  });

  it('leaves Home under the session of a cold start', async () => {
    reminderScheduler.openReminder();
    await renderApp({ reminderScheduler });

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Study 10 questions' })).toBeOnTheScreen();
  });

  it('resumes a paused short session', async () => {
    await renderApp({ reminderScheduler });
    await pressButton('Study 10 questions');
    await answerQuestions(2);
    await pressButton('Close');

    await tapReminder();

    expect(screen.getByText('3 / 10')).toBeOnTheScreen();
  });

  it('does not interrupt the session on screen', async () => {
    await renderApp({ reminderScheduler });
    await startTopicSession('Four-choice');

    await tapReminder();

    expect(getStem()).toHaveTextContent('Stem q1-002');
  });

  it('opens Home when no question is available', async () => {
    await renderApp({ reminderScheduler, records: buildUsageRecords({ newQuestions: 30 }) });
    await pressButton('Settings');

    await tapReminder();

    expect(screen.getByText('All done for today')).toBeOnTheScreen();
  });
});
