import { selectForeground, selectOnline } from './deviceSlice';
import { ServerUnreachableError } from './services/sync';
import type { AppListenerApi, AppThunk, RootState } from './store';

/** Lets the first frame draw before the Firebase SDK loads, and coalesces simultaneous triggers. */
const FIRST_ATTEMPT_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

/** Returns the delay before the next attempt: 2 s after one failure, doubling with each further one. */
export function getAttemptDelayMs(failureCount: number): number {
  if (failureCount === 0) return FIRST_ATTEMPT_DELAY_MS;
  return Math.min(1000 * 2 ** failureCount, MAX_RETRY_DELAY_MS);
}

/**
 * Calls `runAttempt` with backoff until it resolves to true. Resolves to false when it stops because
 * the device is offline.
 */
export async function retryWhileOnline(
  api: AppListenerApi,
  runAttempt: () => Promise<boolean>,
): Promise<boolean> {
  for (let failureCount = 0; selectOnline(api.getState()) !== false; failureCount += 1) {
    await api.delay(getAttemptDelayMs(failureCount));
    if (await api.pause(runAttempt())) return true;
  }
  return false;
}

export function hasNetworkChangedOrAppResumed(state: RootState, previousState: RootState): boolean {
  return (
    selectOnline(state) !== selectOnline(previousState) ||
    (selectForeground(state) && !selectForeground(previousState))
  );
}

export function recordUnexpectedError(error: unknown): AppThunk {
  return (_dispatch, _getState, { crashReporter }) => {
    if (!(error instanceof ServerUnreachableError)) crashReporter.recordError(error);
  };
}
