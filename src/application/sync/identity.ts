import type { SyncOffReason } from '../../storage/schemas/sync';
import {
  ServerUnreachableError,
  type FirebaseAuth,
  type FirebaseClient,
  type SyncKeyEvent,
} from '../services/sync';
import type { AppThunk } from '../store';
import { selectUid, uidChanged } from './syncSlice';
import {
  DEFAULT_SYNC_STATE,
  selectSyncEnabled,
  selectSyncState,
  updateSyncState,
} from './syncState';

/** Forgets the synced user and switches sync off until the learner switches it on. */
export function discardSyncKey(offReason: SyncOffReason): AppThunk {
  return updateSyncState({ ...DEFAULT_SYNC_STATE, offReason });
}

export function applySyncKeyEvent(event: SyncKeyEvent): AppThunk {
  return (dispatch, getState) => {
    const { syncKey } = selectSyncState(getState());
    if (!syncKey) return;
    if (event === 'accountChanged') dispatch(discardSyncKey('accountChanged'));
    if (event === 'initialDownload')
      dispatch(updateSyncState({ syncKey: { ...syncKey, published: false } }));
  };
}

/** Stores, links and then publishes a key, so that a kill between the steps resumes with that key. */
function publishOwnKey(auth: FirebaseAuth): AppThunk<Promise<string>> {
  return async (dispatch, getState, { syncKeyStore, createSyncKey }) => {
    const value = selectSyncState(getState()).syncKey?.value ?? createSyncKey();
    dispatch(updateSyncState({ syncKey: { value, published: false } }));
    if (!(await auth.signInWithKey(value))) await auth.linkKey(value);
    await syncKeyStore.publishKey(value);
    return value;
  };
}

/** Signs in with the platform account's smallest key. Resolves to `null` when sync cannot run. */
function signInWithAccountKey(auth: FirebaseAuth): AppThunk<Promise<FirebaseClient | null>> {
  return async (dispatch, getState, { syncKeyStore }) => {
    const accountKeys = selectSyncEnabled(getState()) ? await syncKeyStore.listKeys() : null;
    if (accountKeys === null) return null;

    const { syncKey } = selectSyncState(getState());
    if (syncKey?.published && !accountKeys.includes(syncKey.value)) {
      const userExists = (await auth.signInWithKey(syncKey.value)) !== null;
      dispatch(discardSyncKey(userExists ? 'accountChanged' : 'cloudDataDeleted'));
      return null;
    }

    const needsPublishing = accountKeys.length === 0 || syncKey?.published === false;
    const ownKeys = needsPublishing ? [await dispatch(publishOwnKey(auth))] : [];
    const smallestKey = [...accountKeys, ...ownKeys].reduce((a, b) => (a < b ? a : b));
    const client = await auth.signInWithKey(smallestKey);
    if (!client) {
      dispatch(discardSyncKey('cloudDataDeleted'));
      await syncKeyStore.removeKey(smallestKey);
      return null;
    }
    if (needsPublishing || smallestKey !== syncKey?.value) {
      dispatch(updateSyncState({ syncKey: { value: smallestKey, published: true } }));
    }
    return client;
  };
}

/** Loads Firebase and runs `task` while no other task can change the current user. */
export function runAuthTask<Result>(
  task: (auth: FirebaseAuth) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (_dispatch, _getState, { loadFirebase }) => {
    if (!loadFirebase) throw new ServerUnreachableError('The build has no Firebase configuration');
    const auth = await loadFirebase();
    return auth.runExclusively(() => task(auth));
  };
}

function recordUid({ uid }: FirebaseClient): AppThunk {
  return (dispatch, getState) => {
    if (uid !== selectUid(getState())) dispatch(uidChanged(uid));
  };
}

/** Resolves to `null` when no study data may be uploaded. */
export function signInForSync(): AppThunk<Promise<FirebaseClient | null>> {
  return async (dispatch) => {
    const client = await dispatch(runAuthTask((auth) => dispatch(signInWithAccountKey(auth))));
    if (client) dispatch(recordUid(client));
    return client;
  };
}

/**
 * Resolves to a signed-in client with sync on or off, for reports and purchases. Rejects with
 * `ServerUnreachableError` without a connection or a Firebase configuration. A client is valid until
 * the next `uidChanged` action.
 */
export function signIn(): AppThunk<Promise<FirebaseClient>> {
  return async (dispatch, getState, { crashReporter }) => {
    /** A failure of the sync identity must not block a report or a purchase. */
    function handleKeyError(error: unknown): null {
      if (error instanceof ServerUnreachableError) throw error;
      crashReporter.recordError(error);
      return null;
    }

    async function signInAsAnyUser(auth: FirebaseAuth): Promise<FirebaseClient> {
      const syncClient = await dispatch(signInWithAccountKey(auth)).catch(handleKeyError);
      if (syncClient) return syncClient;
      // The stored key keeps the uid while sync is off or the key store fails.
      const { syncKey } = selectSyncState(getState());
      const linkedClient =
        syncKey && (await auth.signInWithKey(syncKey.value).catch(handleKeyError));
      return linkedClient ?? auth.signInAnonymously();
    }

    const client = await dispatch(runAuthTask(signInAsAnyUser));
    dispatch(recordUid(client));
    return client;
  };
}
