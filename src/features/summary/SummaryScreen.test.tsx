import { screen } from '@testing-library/react-native';

import {
  buildAnswer,
  buildSession,
  buildUsageRecords,
  NOW,
  parseTime,
} from '../../../tests/support/builders';
import { answerQuestion, getStem } from '../../../tests/support/quizSteps';
import { pressButton, renderApp } from '../../../tests/support/renderApp';

async function finishWithWrongAnswer(sessionFields = {}, records = {}) {
  const session = buildSession({
    itemIds: ['q1-001', 'q1-002'],
    answers: [buildAnswer()],
    updatedAt: NOW + 1,
    ...sessionFields,
  });
  await renderApp({ records: { ...records, sessions: { [session.id]: session } } });
  await pressButton(/^Resume:/);
  await answerQuestion(false);
}

it('leads from the wrong-answer list to the answer that was given', async () => {
  await finishWithWrongAnswer();

  await pressButton('1 wrong answer');
  await pressButton('Stem q1-002');

  expect(screen.getByLabelText(/Distractor 1, your answer, wrong$/)).toBeOnTheScreen();
});

it('opens the explanation of a correct answer', async () => {
  await finishWithWrongAnswer();

  await pressButton(/^Stem q1-001/);

  expect(screen.getByText('Explanation q1-001')).toBeOnTheScreen();
});

it('starts ten more', async () => {
  await finishWithWrongAnswer();

  await pressButton('10 more');

  expect(screen.getByText('1 / 10')).toBeOnTheScreen();
});

it('continues a topic session in the same topic and mode', async () => {
  await finishWithWrongAnswer({
    kind: 'choice',
    source: { type: 'topic', topic: { areaId: 5, subtopic: null } },
  });

  await pressButton('10 more');

  expect(getStem()).toHaveTextContent('Stem q5-002');
});

it('says that the session reached the daily goal', async () => {
  await finishWithWrongAnswer({}, buildUsageRecords({ answerCount: 19, updatedAt: NOW }));

  expect(screen.getByText('Daily goal reached')).toBeOnTheScreen();
});

it.each([
  ['never reached it', null],
  ['reached it yesterday', parseTime('2027-05-09T12:00')],
])(
  'does not repeat today’s reached goal for a resumed session that %s',
  async (_, goalReachedAt) => {
    await finishWithWrongAnswer(
      { goalReachedAt },
      buildUsageRecords({ answerCount: 20, updatedAt: NOW }),
    );

    expect(screen.queryByRole('heading', { name: 'Daily goal reached' })).toBeNull();
  },
);
