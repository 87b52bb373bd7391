import { screen } from '@testing-library/react-native';

import { buildUsageRecords } from '../../../tests/support/builders';
import {
  buildMockAnswers,
  buildMockRecords,
  ENDS_AT,
} from '../../../tests/support/mockExamBuilders';
import { getStem } from '../../../tests/support/quizSteps';
import { openTab, pressButton, pressControl, renderApp } from '../../../tests/support/renderApp';
import { buildContent, buildQuestion } from '../../../tests/support/testContent';
import type { TestOptions } from '../../../tests/support/testServices';

/** Areas 1–6 are all correct. Area 7 has 2 correct and 5 wrong, from `q7-006`. Area 8 is blank. */
const EXAM_RECORDS = buildMockRecords({
  answers: buildMockAnswers(48, 5),
  flaggedItemIds: ['q7-006'],
});

function openResult(options: TestOptions = {}) {
  return renderApp({ now: ENDS_AT, ...options, records: { ...EXAM_RECORDS, ...options.records } });
}

async function openReview(filterName: string, options?: TestOptions) {
  const app = await openResult(options);
  await pressButton('Review answers');
  await pressControl('tab', filterName);
  return app;
}

describe('the mock result', () => {
  it('highlights the weakest areas', async () => {
    await openResult();

    expect(screen.getByLabelText('Area 7, 2 of 7 correct, Weak')).toBeOnTheScreen();
    expect(screen.getByLabelText('Area 8, 0 of 7 correct, Weak')).toBeOnTheScreen();
  });

  it('starts the drill in the weakest area', async () => {
    await openResult();

    await pressButton('Drill weak areas');

    expect(getStem()).toHaveTextContent('Stem q8-002');
  });

  it('drills only seen questions from the upgrade prompt at allowance 0', async () => {
    await openResult({ records: buildUsageRecords({ newQuestions: 30 }) });

    await pressButton('Drill weak areas');
    await pressButton('Practice seen questions');

    expect(getStem()).toHaveTextContent('Stem q7-002');
  });

  it('opens again from the past results', async () => {
    await openResult();
    await pressButton('Close');
    await openTab('Exam');

    await pressButton(/80% · Pass/);

    expect(screen.getByLabelText('48 of 60 correct, 80%')).toBeOnTheScreen();
  });
});

describe('the mock review', () => {
  it('shows the chosen answer, the correct answer, the explanation and its basis', async () => {
    await openReview('Flagged 1');

    expect(screen.getByLabelText('A, Distractor 1, your answer, wrong')).toBeOnTheScreen();
    expect(screen.getByLabelText('B, Key, correct answer')).toBeOnTheScreen();
    expect(screen.getByText('Explanation q7-006')).toBeOnTheScreen();
    expect(screen.getByText('Basis q7-006')).toBeOnTheScreen();
  });

  it('starts the Wrong filter, which counts blanks, at the first wrong answer', async () => {
    await openReview('Wrong 12');

    expect(screen.getAllByTestId('question-stem')[0]).toHaveTextContent('Stem q7-006');
  });

  it('bookmarks a question', async () => {
    const app = await openReview('Flagged 1');

    await pressButton('Bookmark');

    expect(app.readRecords().progress['q7-006'].bookmarked).toBe(true);
  });

  it('marks a question that was revised after the exam started', async () => {
    const questions = [{ ...buildQuestion(1, 2), contentVersion: 2 }, buildQuestion(1, 4)];

    await openReview('All 2', { content: buildContent({ contentVersion: 2, questions }) });

    expect(screen.getAllByText(/^Revised since you took this exam/)).toHaveLength(1);
  });
});
