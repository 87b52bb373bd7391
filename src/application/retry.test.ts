import { getAttemptDelayMs } from './retry';

it.each([
  [0, 250],
  [1, 2000],
  [2, 4000],
  [8, 256_000],
  [9, 300_000],
  [2000, 300_000],
])('after %i failures waits %i ms', (failureCount, expectedDelayMs) => {
  expect(getAttemptDelayMs(failureCount)).toBe(expectedDelayMs);
});
