import { screen } from '@testing-library/react-native';

import {
  buildMasteredProgress,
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
  openModePicker,
  startTopicSession,
} from '../../../tests/support/quizSteps';
import { openTab, pressButton, pressControl, renderApp } from '../../../tests/support/renderApp';
import { buildContent, buildQuestion, buildText } from '../../../tests/support/testContent';

const QUESTION = buildQuestion(1, 2);
const ONE_QUESTION = buildContent({ questions: [QUESTION] });
const MASTERED_RECORDS = buildProgressRecords(buildMasteredProgress({ itemId: QUESTION.id }));

async function completeOneQuestionSession(correct: boolean) {
  await startTopicSession('Four-choice');
  await answerQuestion(correct);
  await pressButton('Done');
}

async function completeFirstSessionWithTwoMisses() {
  await pressButton('Study 10 questions');
  await answerQuestions(2, false);
  await answerQuestions(8);
  await pressButton('Done');
  await openTab('Review');
}

describe('a new learner', () => {
  it('reaches a question with one tap from Home', async () => {
    await renderApp();

    await pressButton('Study 10 questions');

    expect(getStem()).toHaveTextContent('Stem q1-001');
  });

  it('finds the misses in Wrong at once', async () => {
    await renderApp();

    await completeFirstSessionWithTwoMisses();

    expect(screen.getByRole('tab', { name: 'Wrong 2' })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Due 0' })).toBeOnTheScreen();
  });

  it('finds the misses in Due a day later', async () => {
    const app = await renderApp();
    await completeFirstSessionWithTwoMisses();

    await app.returnFromBackground(parseTime('2027-05-11T12:05'));

    expect(screen.getByRole('tab', { name: 'Due 2' })).toBeOnTheScreen();
  });
});

describe('acceptance check 1: mastery after three correct answers', () => {
  it('masters a question after three correct answers across sessions', async () => {
    await renderApp({ content: ONE_QUESTION });

    for (let count = 0; count < 3; count += 1) await completeOneQuestionSession(true);

    expect(screen.getByRole('button', { name: 'Area 1, 1 of 1 mastered' })).toBeOnTheScreen();
  });

  it('lists the question as newly mastered in the summary', async () => {
    const progress = buildSeenProgress({ itemId: QUESTION.id, consecutiveCorrect: 2 });
    await renderApp({ content: ONE_QUESTION, records: buildProgressRecords(progress) });
    await startTopicSession('Four-choice');

    await answerQuestion();

    expect(screen.getByText('Newly mastered · 1')).toBeOnTheScreen();
    expect(screen.getByText('Stem q1-002')).toBeOnTheScreen();
  });
});

describe('acceptance check 2: a wrong answer to a mastered question', () => {
  beforeEach(async () => {
    await renderApp({ content: ONE_QUESTION, records: MASTERED_RECORDS });
    await completeOneQuestionSession(false);
  });

  it('clears mastered', () => {
    expect(screen.getByRole('button', { name: 'Area 1, 0 of 1 mastered' })).toBeOnTheScreen();
  });

  it('lists it in Wrong', async () => {
    await openTab('Review');
    await pressControl('tab', 'Wrong 1');

    expect(screen.getByText('Stem q1-002')).toBeOnTheScreen();
  });

  it('makes it due tomorrow', async () => {
    await openTab('Review');

    expect(screen.getByText('1 question will be waiting.')).toBeOnTheScreen();
  });
});

describe('acceptance check 3: after 30 new questions today', () => {
  beforeEach(async () => {
    const dueProgress = buildSeenProgress({ itemId: 'q2-001', dueAt: NOW });
    await renderApp({
      records: { ...buildUsageRecords({ newQuestions: 30 }), ...buildProgressRecords(dueProgress) },
    });
  });

  it('shows the upgrade prompt for a new topic', async () => {
    await openModePicker();

    expect(screen.getByText('That’s today’s new questions')).toBeOnTheScreen();
  });

  it('still starts a review session', async () => {
    await openTab('Review');

    await pressButton('Start · 1 question');

    expect(getStem()).toHaveTextContent('Stem q2-001');
  });
});

describe('acceptance check 7: resuming after a kill', () => {
  it('resumes at question 5 after a kill that follows four answers', async () => {
    const app = await renderApp();
    await startTopicSession('Four-choice');
    await answerQuestions(4);

    await app.relaunch();
    await pressButton('Resume: Area 1');

    expect(screen.getByText('5 / 10')).toBeOnTheScreen();
    expect(getStem()).toHaveTextContent('Stem q1-010');
  });
});

describe('acceptance check 11: a content update keeps progress', () => {
  it('shows the corrected choice of a new bundle and keeps mastery', async () => {
    const app = await renderApp({ content: ONE_QUESTION, records: MASTERED_RECORDS });
    const choices = ['Distractor 1', 'Corrected key', 'Distractor 2', 'Distractor 3'].map(
      buildText,
    );
    const questions = [{ ...QUESTION, choices, contentVersion: 2 }];

    await app.relaunch({ content: buildContent({ contentVersion: 2, questions }) });
    await startTopicSession('Four-choice');

    expect(screen.getByText('Corrected key')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Mastered' })).toBeOnTheScreen();
  });
});
