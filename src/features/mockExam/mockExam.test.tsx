import { fireEvent, screen } from '@testing-library/react-native';

import { buildUsageRecords, NOW, parseTime, PRO_RECORDS } from '../../../tests/support/builders';
import {
  buildMockAnswers,
  buildMockRecords,
  ENDS_AT,
} from '../../../tests/support/mockExamBuilders';
import { getStem } from '../../../tests/support/quizSteps';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../tests/support/renderApp';
import { buildContent } from '../../../tests/support/testContent';
import * as textModule from '../../components/Text';

const ANSWERED_RECORDS = buildMockRecords({
  answers: buildMockAnswers(30, 10),
  flaggedItemIds: ['q1-002', 'q8-002'],
});
const SCORE_LABEL = '30 of 60 correct, 50%';

async function resumeExam(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ records: ANSWERED_RECORDS, ...options });
  await pressButton(/Exam in progress/);
  return app;
}

async function openSubmitSheet() {
  await pressButton(/^All questions/);
  await pressButton('Submit exam');
}

afterEach(() => jest.restoreAllMocks());

describe('the start screen', () => {
  it('opens question 1 of 60 after the confirmation', async () => {
    await renderApp();
    await openTab('Exam');

    await pressButton('Start mock exam');
    await pressButton('Start now');

    expect(screen.getByText('1 / 60')).toBeOnTheScreen();
  });

  it('shows the date of the next free exam in place of Start during the cooldown', async () => {
    await renderApp({ records: buildUsageRecords({ freeMockAt: NOW }) });

    await openTab('Exam');

    expect(screen.getByText('Next free sitting on May 17')).toBeOnTheScreen();
    expect(screen.queryByText('Start mock exam')).toBeNull();
  });

  it('asks before a new exam ends the running one', async () => {
    await renderApp({ records: { ...ANSWERED_RECORDS, ...PRO_RECORDS } });
    await openTab('Exam');

    await pressButton('Start a new exam');

    expect(screen.getByText('End the current exam?')).toBeOnTheScreen();
  });
});

describe('a running exam', () => {
  it('selects a wrong choice with no feedback', async () => {
    await resumeExam();

    await pressButton('A, Distractor 1');

    expect(screen.getByRole('button', { name: 'A, Distractor 1' })).toBeSelected();
    expect(screen.queryByLabelText(/correct answer/)).toBeNull();
  });

  it('restores the question, its choice and its flag after a kill', async () => {
    const app = await resumeExam();
    await pressButton('Next');
    await pressButton('D, Distractor 3');
    await pressControl('checkbox', 'Flag for later');

    await app.relaunch();
    await pressButton(/Exam in progress/);

    expect(getStem()).toHaveTextContent('Stem q1-004');
    expect(screen.getByRole('button', { name: 'D, Distractor 3' })).toBeSelected();
    expect(screen.getByRole('checkbox')).toBeChecked();
  });

  it('moves one question on a double tap of Next', async () => {
    await resumeExam();

    fireEvent.press(screen.getByRole('button', { name: 'Next' }));
    await pressButton('Next');

    expect(getStem()).toHaveTextContent('Stem q1-004');
  });

  it('opens a question from the navigator', async () => {
    await resumeExam();

    await pressButton(/^All questions/);
    await pressButton('Question 54, Unanswered, Flagged');

    expect(getStem()).toHaveTextContent('Stem q8-002');
  });

  it('skips a question that an update removed', async () => {
    const questions = buildContent().questions.filter(({ id }) => id !== 'q1-002');

    await resumeExam({ content: buildContent({ questions }) });

    expect(getStem()).toHaveTextContent('Stem q1-004');
  });

  it('shows the unanswered and flagged counts before submission', async () => {
    await resumeExam();

    await openSubmitSheet();

    expect(screen.getByLabelText('20 unanswered')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 flagged')).toBeOnTheScreen();
  });

  it('sets the best score on Home after submission', async () => {
    await resumeExam();
    await openSubmitSheet();

    await pressButton('Submit and see result');
    await pressButton('Close');

    expect(screen.getByLabelText('Best mock score, 30/60')).toBeOnTheScreen();
  });

  it('keeps running after the learner confirms leaving', async () => {
    await resumeExam();

    await pressButton('Close');
    await pressButton('Leave for now');

    expect(screen.getByText('40 of 60 · ends at 14:00')).toBeOnTheScreen();
  });
});

it('keeps the Next button mounted from one question to the next', async () => {
  await resumeExam();
  const nextButton = screen.getByRole('button', { name: 'Next' });

  await pressButton('Next');

  expect(nextButton).toBeOnTheScreen();
});

describe('the countdown', () => {
  it('moves after a resume with time left', async () => {
    await resumeExam({ now: parseTime('2027-05-10T13:30') });

    await advanceTime(3000);

    expect(screen.getByRole('timer')).toHaveTextContent('29:57');
  });

  it('re-renders only the timer on a tick', async () => {
    const renderText = jest.spyOn(textModule, 'Text');
    await resumeExam();
    renderText.mockClear();

    await advanceTime(1000);

    expect(renderText.mock.calls.map(([{ children }]) => children)).toEqual(['1:59:59']);
  });

  it('warns when the last five minutes begin', async () => {
    await resumeExam({ now: parseTime('2027-05-10T13:54:58') });
    expect(screen.queryByText(/^Last 5 minutes/)).toBeNull();

    await advanceTime(2000);

    expect(screen.getByText(/^Last 5 minutes/)).toBeOnTheScreen();
  });

  it('submits the exam at 0:00', async () => {
    const records = buildMockRecords({ answers: buildMockAnswers(30), endsAt: NOW + 3000 });
    await resumeExam({ records });

    await advanceTime(2200);

    expect(screen.getByLabelText(SCORE_LABEL)).toBeOnTheScreen();
  });
});

describe('acceptance check 5: returning from the background after endsAt', () => {
  it('shows the score, the pass estimate and the area bars', async () => {
    const app = await resumeExam();

    await app.returnFromBackground(parseTime('2027-05-10T15:00'));

    expect(screen.getByLabelText(SCORE_LABEL)).toBeOnTheScreen();
    expect(screen.getByText('Estimate')).toBeOnTheScreen();
    expect(screen.getByText('Below pass mark')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^Area \d, \d of \d correct/)).toHaveLength(8);
  });

  it('goes back from the result to Home, not to the exam', async () => {
    const app = await resumeExam();
    await app.returnFromBackground(parseTime('2027-05-10T15:00'));

    await pressButton('Close');

    expect(screen.getByTestId('stat-best-mock-score')).toBeOnTheScreen();
  });
});

describe('an exam that expires off its screen', () => {
  it('opens its result at the next launch', async () => {
    await renderApp({ records: ANSWERED_RECORDS, now: parseTime('2027-05-11T08:00') });

    expect(screen.getByText('Time ran out, so your answers were submitted.')).toBeOnTheScreen();
  });

  it('shows a toast over a quiz, which stays open', async () => {
    const app = await renderApp({ records: ANSWERED_RECORDS });
    await pressButton('Study 10 questions');

    await app.returnFromBackground(ENDS_AT);

    expect(screen.getByText(/^Your mock exam’s time is up/)).toBeOnTheScreen();
    expect(getStem()).toHaveTextContent('Stem q1-001');
  });
});
