import { formatCountdown } from './countdown';

it.each([
  [7200, '2:00:00'],
  [3605, '1:00:05'],
  [3599, '59:59'],
  [65, '1:05'],
  [0, '0:00'],
])('formats %i remaining seconds as %s', (remainingSeconds, expectedText) => {
  expect(formatCountdown(remainingSeconds)).toBe(expectedText);
});
