import { screen } from '@testing-library/react-native';

import {
  buildProgressRecords,
  buildSeenProgress,
  NOW,
  parseTime,
  PRO_RECORDS,
} from '../../../tests/support/builders';
import { pressButton, pressControl, renderApp } from '../../../tests/support/renderApp';
import { buildContent, buildQuestion } from '../../../tests/support/testContent';

function buildExamRecords(examDate: string) {
  return {
    settings: {
      main: { dailyGoal: 20, examDate, dailyGoalUpdatedAt: NOW, examDateUpdatedAt: NOW },
    },
  } as const;
}

describe('the countdown on Home', () => {
  it('advances at local midnight', async () => {
    const app = await renderApp({ records: buildExamRecords('2027-05-12') });

    await app.returnFromBackground(parseTime('2027-05-11T00:00'));

    expect(screen.getByRole('button', { name: '1 day to exam' })).toBeOnTheScreen();
  });

  it('offers the wrong answers on the exam day', async () => {
    await renderApp({ records: buildExamRecords('2027-05-10') });

    await pressButton('Exam day');
    await pressButton('Review wrong answers');

    expect(screen.getByRole('tab', { name: 'Wrong 0' })).toBeSelected();
  });

  it('replaces a past date with a new one', async () => {
    await renderApp({ records: buildExamRecords('2027-02-01') });

    await pressButton('Next exam?');
    await pressButton('Choose a new date');
    await pressButton('Next month');
    await pressControl('radio', /^Jun 9, 2027/);
    await pressButton('Save');

    expect(screen.getByRole('button', { name: '30 days to exam' })).toBeOnTheScreen();
  });

  it('disappears when the date is removed', async () => {
    await renderApp({ records: buildExamRecords('2027-05-30') });

    await pressButton('20 days to exam');
    await pressButton('Change date');
    await pressButton('Remove date');

    expect(screen.queryByText(/to exam$/, { includeHiddenElements: true })).toBeNull();
  });
});

describe('the plan for 384 new questions', () => {
  it('shows the daily count', async () => {
    await renderApp({ records: buildExamRecords('2027-06-09') });

    await pressButton('30 days to exam');

    expect(screen.getByText('13')).toBeOnTheScreen();
  });

  it('says that the free allowance is enough for 13 days', async () => {
    await renderApp({ records: buildExamRecords('2027-05-23') });

    await pressButton('13 days to exam');

    expect(screen.getByText('The free allowance is enough')).toBeOnTheScreen();
  });

  it('says how many the free allowance leaves unseen in 12 days', async () => {
    await renderApp({ records: buildExamRecords('2027-05-22') });

    await pressButton('12 days to exam');

    expect(screen.getByText(/^At 30 a day, 24 would still be unseen/)).toBeOnTheScreen();
  });

  it('omits the allowance for Pro', async () => {
    await renderApp({ records: { ...buildExamRecords('2027-05-22'), ...PRO_RECORDS } });

    await pressButton('12 days to exam');

    expect(screen.queryByText(/free allowance|See Pro/)).toBeNull();
  });
});

it('says so when every question has been seen', async () => {
  await renderApp({
    content: buildContent({ questions: [buildQuestion(1, 1)] }),
    records: { ...buildExamRecords('2027-05-22'), ...buildProgressRecords(buildSeenProgress()) },
  });

  await pressButton('12 days to exam');

  expect(screen.getByText('You have seen every question')).toBeOnTheScreen();
});

it('offers no date before today', async () => {
  await renderApp();

  await pressButton('Settings');
  await pressButton(/^Exam date/);

  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: /^May 9, 2027/ })).toBeDisabled();
  expect(screen.getByRole('radio', { name: /^May 10, 2027/ })).toBeEnabled();
});
