import { createAction } from '@reduxjs/toolkit';
import { noop } from 'es-toolkit/function/noop';

import { hasNetworkChangedOrAppResumed, retryWhileOnline } from '../retry';
import { selectIsPro } from '../selectors/records';
import type { Unsubscribe } from '../services/device';
import { addAppListener, type AppThunk, type RootState } from '../store';
import { selectUid } from '../sync/syncSlice';
import { needsRetry, verifyEntitlement } from './verification';

export const verificationRequested = createAction('purchase/verificationRequested');

function hasUserChanged(state: RootState, previousState: RootState): boolean {
  return selectUid(previousState) !== null && selectUid(state) !== selectUid(previousState);
}

/**
 * Verifies at launch, on a store update and for a new user. A free learner's store is also queried
 * on foreground and reconnect, which finds a purchase that was approved in the meantime.
 */
export function watchEntitlement(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { loadFirebase, billing }) => {
    if (!loadFirebase) return noop;
    let hasFinalResult = false;

    const removeListener = dispatch(
      addAppListener({
        predicate(action, state, previousState) {
          if (verificationRequested.match(action) || hasUserChanged(state, previousState))
            return true;
          return (
            hasNetworkChangedOrAppResumed(state, previousState) &&
            !(hasFinalResult && selectIsPro(state))
          );
        },
        async effect(_action, api) {
          api.cancelActiveListeners();
          hasFinalResult = false;
          hasFinalResult = await retryWhileOnline(
            api,
            async () => !needsRetry(await dispatch(verifyEntitlement())),
          );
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
