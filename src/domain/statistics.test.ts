import { buildUsage, EDIT_TIME, NOW, parseTime } from '../../tests/support/builders';
import {
  addTotals,
  EMPTY_STATS,
  getAccuracyPercent,
  getOverallTotals,
  getStreakDays,
  getWeekDays,
} from './statistics';

function buildStudiedDates(...dates: string[]) {
  return new Map(
    dates.map((date) => [
      date,
      buildUsage({ date, answerCount: 1, updatedAt: parseTime(`${date}T08:00`) }),
    ]),
  );
}

describe('streak', () => {
  it('counts consecutive dates that end today', () => {
    expect(
      getStreakDays(buildStudiedDates('2027-05-07', '2027-05-09', '2027-05-10'), EDIT_TIME),
    ).toBe(2);
  });

  it('lasts through a today without answers', () => {
    expect(getStreakDays(buildStudiedDates('2027-05-08', '2027-05-09'), EDIT_TIME)).toBe(2);
  });

  it('is 0 after a whole missed day', () => {
    expect(getStreakDays(buildStudiedDates('2027-05-08'), EDIT_TIME)).toBe(0);
  });

  it('ignores a date with reveals but no answer', () => {
    expect(getStreakDays(new Map([['2027-05-10', buildUsage({ newCards: 5 })]]), EDIT_TIME)).toBe(
      0,
    );
  });

  it('ignores dates last studied before a reset', () => {
    const time = { now: NOW, resetAt: parseTime('2027-05-09T20:00') };

    expect(getStreakDays(buildStudiedDates('2027-05-09', '2027-05-10'), time)).toBe(1);
  });
});

it('marks the studied dates of the week that starts on Monday', () => {
  const time = { now: parseTime('2027-05-16T12:00'), resetAt: 0 };

  const weekDays = getWeekDays(buildStudiedDates('2027-05-09', '2027-05-11'), time);

  expect(weekDays.map(({ studied }) => studied)).toEqual([
    false,
    true,
    false,
    false,
    false,
    false,
    false,
  ]);
});

it('sums the totals of every device', () => {
  const stats = addTotals(addTotals(EMPTY_STATS, 'a', { studySeconds: 60 }), 'b', {
    studySeconds: 30,
  });

  expect(getOverallTotals(stats, []).studySeconds).toBe(90);
});

it('has no accuracy before the first answer', () => {
  expect(getAccuracyPercent(getOverallTotals(EMPTY_STATS, []))).toBeNull();
});
