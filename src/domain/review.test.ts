import { buildSeenProgress, NOW, parseTime } from '../../tests/support/builders';
import { getForecast, getReviewSets } from './review';

function getDueCounts(...dueTimes: string[]) {
  const progressList = dueTimes.map((dueTime) => buildSeenProgress({ dueAt: parseTime(dueTime) }));
  return getForecast(progressList, NOW).map(({ dueCount }) => dueCount);
}

it('lists due items by earliest dueAt', () => {
  const progressList = [NOW, NOW + 1, NOW - 1].map((dueAt) => buildSeenProgress({ dueAt }));

  expect(getReviewSets(progressList, NOW).due.map(({ dueAt }) => dueAt)).toEqual([NOW - 1, NOW]);
});

it('forecasts overdue items for today', () => {
  expect(getDueCounts('2027-04-01T12:00')).toEqual([1, 0, 0, 0, 0, 0, 0]);
});

it('splits the forecast at local midnight', () => {
  expect(getDueCounts('2027-05-10T23:59', '2027-05-11T00:00', '2027-05-17T00:00')).toEqual([
    1, 1, 0, 0, 0, 0, 0,
  ]);
});
