import { NOW, parseTime } from '../../tests/support/builders';
import { getCountdown, getExamPlan } from './examPlan';

describe('getCountdown', () => {
  it.each([
    ['2027-05-10T00:00', 1],
    ['2027-05-10T23:59', 1],
    ['2027-05-11T00:00', 0],
  ])('counts local calendar days at %s', (localTime, expectedDayCount) => {
    expect(getCountdown('2027-05-11', parseTime(localTime)).remainingDayCount).toBe(
      expectedDayCount,
    );
  });

  it.each([
    ['2027-05-11', 'upcoming'],
    ['2027-05-10', 'today'],
    ['2027-05-09', 'past'],
  ])('gives %s the status %s on 10 May', (examDate, expectedStatus) => {
    expect(getCountdown(examDate, NOW).status).toBe(expectedStatus);
  });
});

describe('getExamPlan', () => {
  const INPUT = { remainingDayCount: 10, newQuestionCount: 300, remainingAllowance: 30 };

  it('rounds the daily count up', () => {
    expect(getExamPlan({ ...INPUT, newQuestionCount: 101 }).newQuestionsPerDay).toBe(11);
  });

  it.each([
    [0, 0],
    [300, 0],
    [301, 1],
  ])(
    'leaves, of %i questions in ten free days, %i uncovered',
    (newQuestionCount, expectedCount) => {
      expect(getExamPlan({ ...INPUT, newQuestionCount }).uncoveredQuestionCount).toBe(
        expectedCount,
      );
    },
  );

  it('excludes the allowance already used today', () => {
    expect(getExamPlan({ ...INPUT, remainingAllowance: 22 }).uncoveredQuestionCount).toBe(8);
  });

  it('covers every question with Pro', () => {
    const plan = getExamPlan({ ...INPUT, remainingDayCount: 1, remainingAllowance: Infinity });

    expect(plan.uncoveredQuestionCount).toBe(0);
  });

  it('rejects a plan with no day left', () => {
    expect(() => getExamPlan({ ...INPUT, remainingDayCount: 0 })).toThrow(
      'remainingDayCount must be at least 1, got 0',
    );
  });
});
