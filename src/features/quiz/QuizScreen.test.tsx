import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import {
  buildAnswer,
  buildSession,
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
  isTextDisplayed,
  openTab,
  pressButton,
  renderApp,
} from '../../../tests/support/renderApp';
import { simulateFullStorage } from '../../../tests/support/storage';
import * as textModule from '../../components/Text';

function tapButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function doubleTapButton(name: string | RegExp) {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

async function openRecallQuestion() {
  const app = await renderApp();
  await pressButton('Study 10 questions');
  return app;
}

async function openChoiceQuestion() {
  const app = await renderApp();
  await startTopicSession('Four-choice');
  return app;
}

async function resumeSession(fields: object, records = {}) {
  const session = buildSession({ answers: [buildAnswer()], updatedAt: NOW + 1, ...fields });
  const app = await renderApp({ records: { ...records, sessions: { [session.id]: session } } });
  await pressButton(/^Resume ·/);
  return app;
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe('feedback', () => {
  it('shows the explanation, its basis and the next interval', async () => {
    await openChoiceQuestion();

    await pressButton(/Key$/);

    expect(screen.getByText('Explanation q1-002')).toBeOnTheScreen();
    expect(screen.getByText('Basis q1-002')).toBeOnTheScreen();
    expect(screen.getByText('Next review in 3 days')).toBeOnTheScreen();
  });

  it('marks the chosen and the correct option after a wrong answer', async () => {
    await openChoiceQuestion();

    await pressButton(/Distractor 2$/);

    expect(screen.getByLabelText(/Distractor 2, your answer, wrong$/)).toBeDisabled();
    expect(screen.getByLabelText(/Key, correct answer$/)).toBeDisabled();
  });

  it('treats "I’m not sure" as a wrong answer', async () => {
    await openChoiceQuestion();

    await pressButton('I’m not sure');

    expect(screen.getByText('Back tomorrow')).toBeOnTheScreen();
  });

  it('is withheld, with an error, when the answer cannot be saved', async () => {
    const app = await openChoiceQuestion();
    simulateFullStorage(app.services.keyValueStore);

    await pressButton(/Key$/);

    expect(screen.getByText('That wasn’t saved')).toBeOnTheScreen();
    expect(isTextDisplayed('Explanation q1-002')).toBe(false);
  });
});

describe('repeated taps', () => {
  it('ignores taps 120 and 240 ms after "Show answer" and grades once at 360 ms', async () => {
    const app = await openRecallQuestion();
    const attemptCounts = [];

    tapButton('Show answer');
    for (let tapCount = 0; tapCount < 3; tapCount += 1) {
      await advanceTime(120);
      tapButton('Knew it');
      attemptCounts.push(app.readRecords().progress['q1-001'].totalAttempts);
    }

    expect(attemptCounts).toEqual([0, 0, 1]);
  });

  it('starts one session on a double tap', async () => {
    const createId = jest.fn(() => 'session-1');
    await renderApp({ createId });

    doubleTapButton('Study 10 questions');

    expect(createId).toHaveBeenCalledTimes(1);
  });

  it.each([/Key$/, /I’m not sure/])('makes one attempt on a double tap of %s', async (name) => {
    const app = await openChoiceQuestion();

    doubleTapButton(name);

    expect(app.readRecords().progress['q1-002'].totalAttempts).toBe(1);
  });

  it('does not press Next with the second tap on "I’m not sure"', async () => {
    await openChoiceQuestion();

    tapButton('I’m not sure');
    tapButton('Next');

    expect(getStem()).toHaveTextContent('Stem q1-002');
  });

  it('does not answer the next question with the second tap on Next', async () => {
    await openChoiceQuestion();
    await pressButton(/Key$/);

    tapButton('Next');
    tapButton('I’m not sure');

    expect(screen.getByText('2 / 10')).toBeOnTheScreen();
    expect(screen.queryByText('Explanation q1-004')).toBeNull();
  });
});

it('counts 30 s of study time for 20 s on screen, 10 min in the background and 10 s on screen', async () => {
  const app = await renderApp();
  tapButton('Study 10 questions');

  await advanceTime(20_000);
  await app.returnFromBackground(Date.now() + 600_000);
  await advanceTime(10_000);
  await pressButton('Close');

  expect(app.readRecords().stats.main.totalsByDevice['device-a'].studySeconds).toBe(30);
});

describe('the upcoming question', () => {
  beforeEach(() => jest.clearAllMocks());

  it('is rendered before Next is tapped', async () => {
    await openChoiceQuestion();

    expect(screen.getByText('Stem q1-004', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('is not drawn', async () => {
    await openChoiceQuestion();

    expect(isTextDisplayed('Stem q1-004')).toBe(false);
  });

  it('is announced only when it is shown', async () => {
    await openChoiceQuestion();

    await answerQuestion();

    const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
    expect(calls.map(([message]) => message)).toEqual([
      'Stem q1-002',
      'Correct. Answer: Key',
      'Stem q1-004',
    ]);
  });

  it('takes over the button that was pressed', async () => {
    await openChoiceQuestion();
    await pressButton(/Key$/);
    const nextButton = screen.getByRole('button', { name: 'Next' });

    await pressButton('Next');

    expect(nextButton).toHaveAccessibleName('I’m not sure');
  });

  it('gets no study time', async () => {
    const app = await openChoiceQuestion();
    await pressButton(/Key$/);

    await pressButton('Close');

    const [session] = Object.values(app.readRecords().sessions);
    expect(Object.keys(session.studyMsByItemId)).toEqual(['q1-002']);
  });
});

describe('resuming', () => {
  it('continues at question 5 after Android back at 4 of 10', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const app = await openRecallQuestion();
    await answerQuestions(4);
    const [[, handleBackPress]] = addListener.mock.calls;

    act(() => void handleBackPress());

    expect(Object.values(app.readRecords().sessions)).toMatchObject([{ state: 'paused' }]);
    expect(screen.getByRole('button', { name: 'Resume · 5 of 10' })).toBeOnTheScreen();
  });

  it('restores the order of the choices', async () => {
    await resumeSession({ choiceOrders: { 'q1-002': [3, 2, 0, 1] } });

    expect(screen.getByTestId('answer-option-3')).toHaveAccessibleName('D, Key');
  });

  it('opens the summary when the remaining questions were removed', async () => {
    await resumeSession({ itemIds: ['q1-001', 'q9-001'] });

    expect(screen.getByLabelText('1 of 1 correct')).toBeOnTheScreen();
  });

  it('stays paused after the upgrade prompt when only new questions are left at allowance 0', async () => {
    await resumeSession({}, buildUsageRecords({ newQuestions: 30 }));

    await pressButton('Not now');

    expect(screen.getByRole('button', { name: 'Resume: All areas' })).toBeOnTheScreen();
  });

  it('continues from the upgrade prompt on the next day', async () => {
    const app = await resumeSession({}, buildUsageRecords({ newQuestions: 30 }));

    await app.returnFromBackground(parseTime('2027-05-11T07:30'));

    expect(getStem()).toHaveTextContent('Stem q1-002');
  });
});

it('adds a bookmarked question to the Bookmarked tab', async () => {
  await openRecallQuestion();

  await pressButton('Bookmark');
  await pressButton('Close');
  await openTab('Review');

  expect(screen.getByRole('tab', { name: 'Bookmarked 1' })).toBeOnTheScreen();
});

it('re-renders no text of a covered screen on an answer', async () => {
  const renderText = jest.spyOn(textModule, 'Text');
  const listCoveredTexts = () =>
    renderText.mock.calls
      .map(([{ children }]) => children)
      .filter((text) =>
        /^(Total answered|Daily goal|Topics|Review|Flashcards|Mock exam)$/.test(text),
      );
  await renderApp();
  for (const tab of ['Topics', 'Review', 'Cards', 'Exam', 'Home']) await openTab(tab);
  await pressButton('Study 10 questions');
  expect(new Set(listCoveredTexts()).size).toBe(6);
  renderText.mockClear();

  await answerQuestion(false);

  expect(listCoveredTexts()).toEqual([]);
});
