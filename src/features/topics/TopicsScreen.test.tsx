import { screen } from '@testing-library/react-native';

import {
  buildAnswer,
  buildProgressRecords,
  buildSeenProgress,
  buildSession,
  buildUsageRecords,
  NOW,
} from '../../../tests/support/builders';
import { getStem, openModePicker, startTopicSession } from '../../../tests/support/quizSteps';
import { openTab, pressButton, pressControl, renderApp } from '../../../tests/support/renderApp';
import { buildContent, buildQuestion } from '../../../tests/support/testContent';

it('starts a session from a subtopic', async () => {
  await renderApp();
  await openTab('Topics');

  await pressButton('Subtopics of Area 2');
  await pressButton(/^Subtopic 2-2,/);
  await pressButton('Start · 10 questions');

  expect(getStem()).toHaveTextContent('Stem q2-025');
});

it('says that 7 questions are served when 20 are requested with 7 left', async () => {
  await renderApp({ records: buildUsageRecords({ newQuestions: 23 }) });
  await openModePicker();

  await pressControl('radio', '20');

  expect(screen.getByText(/^7 new questions left today/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start · 7 questions' })).toBeEnabled();
});

it('remembers the picker’s settings after a relaunch', async () => {
  const app = await renderApp();
  await openModePicker();
  await pressControl('radio', 'All remaining');

  await app.relaunch();
  await openModePicker();

  expect(screen.getByRole('radio', { name: 'All remaining' })).toBeChecked();
});

it('disables Start when "Unanswered only" matches nothing', async () => {
  await renderApp({
    content: buildContent({ questions: [buildQuestion(1, 1)] }),
    records: buildProgressRecords(buildSeenProgress()),
  });
  await openModePicker();

  await pressControl('switch', 'Unanswered only');

  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
});

it('offers the seen questions of a partly seen topic at allowance 0', async () => {
  const records = {
    ...buildUsageRecords({ newQuestions: 30 }),
    ...buildProgressRecords(buildSeenProgress({ itemId: 'q1-004' })),
  };
  await renderApp({ records });
  await openModePicker();

  await pressButton('Practice seen questions');
  await pressButton('Start · 1 question');

  expect(getStem()).toHaveTextContent('Stem q1-004');
});

it.each([
  ['Discard and start new', 'Stem q1-001'],
  ['Resume the paused one', 'Stem q2-003'],
])('with a paused session of the same kind, "%s" opens %s', async (action, stem) => {
  const session = buildSession({
    kind: 'recall',
    itemIds: ['q2-001', 'q2-003'],
    answers: [buildAnswer({ itemId: 'q2-001' })],
    updatedAt: NOW + 1,
  });
  await renderApp({ records: { sessions: { [session.id]: session } } });
  await startTopicSession('Recall');

  await pressButton(action);

  expect(getStem()).toHaveTextContent(stem);
});
