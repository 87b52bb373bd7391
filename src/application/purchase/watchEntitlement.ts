import { createAction } from '@reduxjs/toolkit';
import { noop } from 'es-toolkit';

import { selectOnline } from '../deviceSlice';
import { getAttemptDelayMs, hasNetworkChangedOrAppResumed } from '../retry';
import { selectIsPro } from '../selectors/records';
import type { Unsubscribe } from '../services/device';
import { addAppListener, type AppListenerApi, type AppThunk, type RootState } from '../store';
import { selectUid } from '../sync/syncSlice';
import { needsRetry, verifyEntitlement } from './verification';

export const verificationRequested = createAction('purchase/verificationRequested');

function hasUserChanged(state: RootState, previousState: RootState): boolean {
  return selectUid(previousState) !== null && selectUid(state) !== selectUid(previousState);
}

/** Resolves to false when it stops because the device is offline. */
async function verifyEntitlementWithRetry(api: AppListenerApi): Promise<boolean> {
  for (let failureCount = 0; selectOnline(api.getState()) !== false; failureCount += 1) {
    await api.delay(getAttemptDelayMs(failureCount));
    if (!needsRetry(await api.pause(api.dispatch(verifyEntitlement())))) return true;
  }
  return false;
}

/**
 * Verifies at launch, on a store update and for a new user. A free learner's store is also queried
 * on foreground and reconnect, which finds a purchase that was approved in the meantime.
 */
export function watchEntitlement(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { loadFirebase, billing }) => {
    if (!loadFirebase) return noop;
    let settled = false;

    const removeListener = dispatch(
      addAppListener({
        predicate(action, state, previousState) {
          if (verificationRequested.match(action) || hasUserChanged(state, previousState))
            return true;
          return (
            hasNetworkChangedOrAppResumed(state, previousState) && !(settled && selectIsPro(state))
          );
        },
        async effect(_action, api) {
          api.cancelActiveListeners();
          settled = false;
          settled = await verifyEntitlementWithRetry(api);
        },
      }),
    );
    const unsubscribeFromStore = billing.subscribeToUpdates(() =>
      dispatch(verificationRequested()),
    );
    dispatch(verificationRequested());

    return () => {
      unsubscribeFromStore();
      removeListener({ cancelActive: true });
    };
  };
}
