import { createAction } from '@reduxjs/toolkit';

import { getRecordKey, SYNCED_COLLECTIONS } from '../../storage/collections';
import { selectForeground, selectOnline } from '../deviceSlice';
import { cacheEntitlement } from '../purchase/verification';
import { recordUnexpectedError } from '../retry';
import type { FirebaseClient } from '../services/sync';
import type { AppListenerApi, RootState } from '../store';
import { signInForSync } from './identity';
import { mergeRemoteChanges } from './mergeRemoteChanges';
import { pushQueuedRecords, type SentUploads } from './push';
import {
  pushStarted,
  selectPushPriority,
  syncFailed,
  syncPhaseChanged,
  syncSucceeded,
} from './syncSlice';
import { clearStaleCursors, selectCursor, selectSyncEnabled, updateSyncState } from './syncState';
import { prepareSyncForUser } from './uploadQueue';

const PUSH_DELAY_MS = 1000;
const LOW_PRIORITY_PUSH_DELAY_MS = 30_000;

export const syncRequested = createAction('sync/requested');

/** Ends the run and schedules the next. The error of a run that was already cancelled is ignored. */
export function failRun(api: AppListenerApi, error: unknown): void {
  if (api.signal.aborted) return;
  api.dispatch(recordUnexpectedError(error));
  api.dispatch(syncFailed());
}

/** Resolves when `predicate` holds, which may be at once, or after `timeoutMs`. */
async function waitForState(
  api: AppListenerApi,
  predicate: (state: RootState) => boolean,
  timeoutMs?: number,
): Promise<void> {
  if (!predicate(api.getState()))
    await api.condition((_action, state) => predicate(state), timeoutMs);
}

/** Waits for an edit, and then for more to collect unless the app is in the background. */
async function waitForNextPush(api: AppListenerApi): Promise<void> {
  const isInBackground = (state: RootState): boolean => !selectForeground(state);
  await waitForState(api, (state) => selectPushPriority(state) !== 'none');
  await waitForState(
    api,
    (state) => selectPushPriority(state) === 'high' || isInBackground(state),
    LOW_PRIORITY_PUSH_DELAY_MS,
  );
  await waitForState(api, isInBackground, PUSH_DELAY_MS);
}

async function pullAllCollections(api: AppListenerApi, client: FirebaseClient): Promise<void> {
  for (const collection of SYNCED_COLLECTIONS) {
    const cursor = selectCursor(api.getState(), collection);
    const changes = await api.pause(client.pullChanges(collection, cursor));
    api.dispatch(mergeRemoteChanges(collection, changes));
    // A merge that brings a reset restarts sync.
    api.throwIfCancelled();
  }
}

/** Merges incoming changes until the run ends. */
function subscribeToAllCollections(
  api: AppListenerApi,
  client: FirebaseClient,
  sentUploads: SentUploads,
): void {
  api.throwIfCancelled();
  for (const collection of SYNCED_COLLECTIONS) {
    const unsubscribe = client.subscribeToChanges(
      collection,
      selectCursor(api.getState(), collection),
      (changes) => {
        for (const id of Object.keys(changes.documentById)) {
          sentUploads.delete(getRecordKey(collection, id));
        }
        try {
          api.dispatch(mergeRemoteChanges(collection, changes));
        } catch (error) {
          failRun(api, error);
        }
      },
      (error) => failRun(api, error),
    );
    api.signal.addEventListener('abort', unsubscribe);
  }
  const unsubscribeFromEntitlement = client.subscribeToEntitlement(
    (entitlement) => api.dispatch(cacheEntitlement(entitlement)),
    (error) => failRun(api, error),
  );
  api.signal.addEventListener('abort', unsubscribeFromEntitlement);
}

async function pushEdits(
  api: AppListenerApi,
  client: FirebaseClient,
  sentUploads: SentUploads,
): Promise<void> {
  api.dispatch(pushStarted());
  await api.pause(pushQueuedRecords(api, client, sentUploads));
  api.dispatch(updateSyncState({ lastSyncedAt: api.extra.clock.now() }));
  api.dispatch(syncSucceeded());
}

/** Resolves when the user of `client` is no longer the one to sync with. */
async function syncAsUser(api: AppListenerApi, client: FirebaseClient): Promise<void> {
  const sentUploads: SentUploads = new Map();
  api.dispatch(prepareSyncForUser(client.uid));
  api.dispatch(clearStaleCursors());
  await api.pause(client.reconnect());
  await pullAllCollections(api, client);
  await pushEdits(api, client, sentUploads);
  subscribeToAllCollections(api, client, sentUploads);

  for (;;) {
    await waitForNextPush(api);
    // Firestore accepts the ID token of a user deleted on another device for up to an hour.
    const currentClient = await api.pause(api.dispatch(signInForSync()));
    if (currentClient?.uid !== client.uid) return;
    await pushEdits(api, client, sentUploads);
  }
}

/** A restart cancels the run. `api.pause` then throws, so that a late reply changes nothing. */
export async function runSync(api: AppListenerApi): Promise<void> {
  const { dispatch, getState } = api;
  const hasAccount = (await api.pause(api.extra.syncKeyStore.listKeys())) !== null;
  dispatch(syncPhaseChanged(hasAccount ? 'syncing' : 'noAccount'));
  if (!hasAccount || !selectSyncEnabled(getState()) || selectOnline(getState()) === false) return;

  const client = await api.pause(dispatch(signInForSync()));
  if (client) await syncAsUser(api, client);
  // The platform account or the user changed during this run.
  dispatch(syncRequested());
}
