import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { noop } from 'es-toolkit/function/noop';

import { getAttemptDelayMs, hasNetworkChangedOrAppResumed } from '../retry';
import { selectStats } from '../selectors/records';
import type { Unsubscribe } from '../services/device';
import type { SyncKeyEvent } from '../services/sync';
import { addAppListener, type AppThunk, type RootState } from '../store';
import { applySyncKeyEvent } from './identity';
import { failRun, runSync, syncRequested } from './runSync';
import { selectSyncFailureCount, syncFailed, syncPhaseChanged, syncRestarted } from './syncSlice';
import { selectSyncEnabled } from './syncState';

const syncKeyEventReceived = createAction<SyncKeyEvent>('sync/keyEventReceived');

function shouldRestartSync(action: unknown, state: RootState, previousState: RootState): boolean {
  return (
    isAnyOf(syncRequested, syncKeyEventReceived, syncFailed)(action) ||
    hasNetworkChangedOrAppResumed(state, previousState) ||
    selectSyncEnabled(state) !== selectSyncEnabled(previousState) ||
    selectStats(state).resetAt !== selectStats(previousState).resetAt
  );
}

/** Syncs for as long as the app is open, and retries a failed run with backoff. */
export function watchSync(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { loadFirebase, syncKeyStore }) => {
    if (!loadFirebase) {
      dispatch(syncPhaseChanged('notConfigured'));
      return noop;
    }

    const removeListener = dispatch(
      addAppListener({
        predicate: shouldRestartSync,
        async effect(action, api) {
          api.cancelActiveListeners();
          dispatch(syncRestarted());
          try {
            if (syncKeyEventReceived.match(action)) dispatch(applySyncKeyEvent(action.payload));
            const failureCount = syncFailed.match(action)
              ? selectSyncFailureCount(api.getState())
              : 0;
            await api.delay(getAttemptDelayMs(failureCount));
            await runSync(api);
          } catch (error) {
            failRun(api, error);
          }
        },
      }),
    );
    const unsubscribeFromKeys = syncKeyStore.subscribe((event) =>
      dispatch(syncKeyEventReceived(event)),
    );
    dispatch(syncRequested());

    return () => {
      unsubscribeFromKeys();
      removeListener({ cancelActive: true });
    };
  };
}
