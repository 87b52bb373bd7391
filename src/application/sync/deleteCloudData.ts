import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';

import { selectOnline } from '../deviceSlice';
import { recordUnexpectedError } from '../retry';
import type { FirebaseAuth } from '../services/sync';
import type { AppThunk } from '../store';
import { discardSyncKey, runAuthTask } from './identity';
import { selectSyncState, updateSyncState } from './syncState';

/** After `failed`, sync is off and some documents may remain. A retry deletes the rest. */
type DeletionOutcome = 'deleted' | 'notConfigured' | 'offline' | 'failed';

/** Two first launches leave a user for each key, and each user can hold a copy of the records. */
function deleteAllUsers(auth: FirebaseAuth): AppThunk<Promise<void>> {
  return async (dispatch, getState, { syncKeyStore }) => {
    const anonymousClient = await auth.findAnonymousClient();
    await anonymousClient?.deleteAccount();
    // Firebase deletes a linked user only after a recent sign-in.
    await auth.signOut();

    const accountKeys = (await syncKeyStore.listKeys()) ?? [];
    const ownKey = selectSyncState(getState()).syncKey?.value;
    for (const syncKey of uniq(compact([ownKey, ...accountKeys]))) {
      const client = await auth.signInWithKey(syncKey);
      await client?.deleteAccount();
      if (accountKeys.includes(syncKey)) await syncKeyStore.removeKey(syncKey);
    }
    dispatch(discardSyncKey('cloudDataDeleted'));
  };
}

/** Deletes the learner's documents, users and sync keys. The records on the device stay. */
export function deleteCloudData(): AppThunk<Promise<DeletionOutcome>> {
  return async (dispatch, getState, { loadFirebase }) => {
    if (!loadFirebase) return 'notConfigured';
    if (selectOnline(getState()) === false) return 'offline';
    try {
      // Stops the uploads first. Without `syncedUid`, switching sync on uploads everything again.
      dispatch(updateSyncState({ offReason: 'switchedOff', syncedUid: null }));
      await dispatch(runAuthTask((auth) => dispatch(deleteAllUsers(auth))));
      return 'deleted';
    } catch (error) {
      dispatch(recordUnexpectedError(error));
      return 'failed';
    }
  };
}
