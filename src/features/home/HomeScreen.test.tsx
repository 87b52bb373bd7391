import { screen } from '@testing-library/react-native';

import {
  buildAnswer,
  buildMasteredProgress,
  buildProgressRecords,
  buildSeenProgress,
  buildSession,
  buildUsageRecords,
  NOW,
  parseTime,
  PRO_RECORDS,
} from '../../../tests/support/builders';
import { buildMockRecords } from '../../../tests/support/mockExamBuilders';
import { answerQuestions, getStem } from '../../../tests/support/quizSteps';
import { advanceTime, pressButton, renderApp } from '../../../tests/support/renderApp';
import { simulateFullStorage } from '../../../tests/support/storage';

describe('the allowance, used up at 23:59', () => {
  const OPTIONS = {
    now: parseTime('2027-05-10T23:59'),
    records: buildUsageRecords({ newQuestions: 30, newCards: 20 }),
  };

  it('is restored at midnight while Home is open', async () => {
    await renderApp(OPTIONS);

    await advanceTime(60_000);

    expect(screen.getByLabelText('New questions, 30 left')).toBeOnTheScreen();
    expect(screen.getByLabelText('New cards, 20 left')).toBeOnTheScreen();
  });

  it('is restored on return from the background', async () => {
    const app = await renderApp(OPTIONS);

    await app.returnFromBackground(parseTime('2027-05-11T07:30'));

    expect(screen.getByLabelText('New questions, 30 left')).toBeOnTheScreen();
  });

  it('leaves flashcards and Pro to offer when no question can be served', async () => {
    await renderApp(OPTIONS);

    expect(screen.getByRole('button', { name: 'Flip some flashcards' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Keep going with Pro' })).toBeOnTheScreen();
  });
});

it('shows the real count when fewer than ten questions can be served', async () => {
  await renderApp({ records: buildUsageRecords({ newQuestions: 27 }) });

  expect(screen.getByRole('button', { name: 'Study 3 questions' })).toBeOnTheScreen();
});

it('shows no allowance with Pro', async () => {
  await renderApp({ records: PRO_RECORDS });

  expect(screen.queryByText('New questions')).toBeNull();
});

it('resumes a paused short session from the main button', async () => {
  const session = buildSession({ answers: [buildAnswer()], updatedAt: NOW + 1 });
  await renderApp({ records: { sessions: { [session.id]: session } } });

  await pressButton('Resume · 2 of 3');

  expect(getStem()).toHaveTextContent('Stem q1-002');
});

it('updates the statistics after a session', async () => {
  await renderApp();
  await pressButton('Study 10 questions');
  await answerQuestions(3);
  await answerQuestions(1, false);

  await pressButton('Close');

  expect(screen.getByTestId('stat-answered')).toHaveAccessibleName('Total answered, 4');
  expect(screen.getByTestId('stat-accuracy')).toHaveAccessibleName('Accuracy, 75%');
  expect(screen.getByTestId('stat-streak')).toHaveAccessibleName('Streak days, 1');
});

it('does not count a mastered question that is no longer in the bundle', async () => {
  await renderApp({ records: buildProgressRecords(buildMasteredProgress({ itemId: 'q9-001' })) });

  expect(screen.getByTestId('stat-mastered')).toHaveAccessibleName('Mastered, 0');
});

it('starts a session from the main button after a failed write left a draft', async () => {
  const app = await renderApp();
  await pressButton('Study 10 questions');
  const setValue = simulateFullStorage(app.services.keyValueStore);
  await pressButton('Close');
  setValue.mockRestore();
  await pressButton('OK');

  await pressButton('Study 10 questions');

  expect(getStem()).toHaveTextContent('Stem q1-001');
});

it.each(['stat-accuracy', 'stat-best-mock-score'])(
  'shows a dash in %s before the first answer',
  async (testId) => {
    await renderApp();

    expect(screen.getByTestId(testId)).toHaveTextContent(/^–/);
  },
);

it('lists a running mock exam before a session with a later answer', async () => {
  const session = buildSession({ answers: [buildAnswer()], updatedAt: NOW + 1 });

  await renderApp({
    records: { sessions: { [session.id]: session, ...buildMockRecords().sessions } },
  });

  const [firstTitle, secondTitle] = screen.getAllByText(/^(Resume:|Exam in progress)/);
  expect(firstTitle).toHaveTextContent('Exam in progress');
  expect(secondTitle).toHaveTextContent(/^Resume:/);
});

it('shows the number of due cards on the Cards tab', async () => {
  const progressList = ['c1-001', 'c2-001', 'q1-001'].map((itemId) =>
    buildSeenProgress({ itemId, dueAt: NOW }),
  );

  await renderApp({ records: buildProgressRecords(...progressList) });

  expect(screen.getByLabelText('Cards, 2 due')).toHaveTextContent(/2/);
});
