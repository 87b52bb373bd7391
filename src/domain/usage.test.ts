import { buildUsage, NOW } from '../../tests/support/builders';
import { getAnswerCount } from './usage';

it.each([
  ['2027-05-09', 0],
  ['2027-05-10', 0],
  ['2027-05-11', 5],
])('counts 5 answers of %s as %i when a reset of 10 May arrives later', (date, expectedCount) => {
  expect(getAnswerCount(buildUsage({ date, answerCount: 5 }), NOW)).toBe(expectedCount);
});
