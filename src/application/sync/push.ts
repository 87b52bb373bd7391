import { chunk, difference, isEqual } from 'es-toolkit';

import { getSharedSession } from '../../domain/reconcile';
import { isDraft } from '../../domain/session';
import { getRecordKey, SYNCED_COLLECTIONS, type SyncedCollection } from '../../storage/collections';
import { saveRecordsLocallyOrThrow } from '../recordThunks';
import { selectSession } from '../selectors/sessions';
import type { FirebaseClient } from '../services/sync';
import type { AppListenerApi, AppThunk, RootState } from '../store';
import { mergeRemoteChanges } from './mergeRemoteChanges';
import { rejectionsReported, selectReportedRecordKeys } from './syncSlice';
import { getSyncStateChanges, selectSyncState } from './syncState';

/** Small enough for the last write of a group to finish within its timeout on a slow network. */
const CONCURRENT_PUSH_COUNT = 16;

type RecordPath = Readonly<{ collection: SyncedCollection; id: string }>;

/** The values that the rules rejected during one sync run, by record key. */
export type RejectedUploads = Map<string, object>;

/** Returns the value to upload, or `undefined` for a draft or a record that is not queued. */
function selectUpload(state: RootState, { collection, id }: RecordPath): object | undefined {
  if (!state.records.unpushed.has(getRecordKey(collection, id))) return undefined;
  if (collection !== 'sessions') return state.records[collection].get(id);
  const session = selectSession(state, id);
  return session && !isDraft(session) ? getSharedSession(session) : undefined;
}

/** Lists the queued records that can be uploaded. `stats` leads, because it carries a reset. */
export function listUnpushedPaths(state: RootState): RecordPath[] {
  const recordKeys = [...state.records.unpushed.keys()];
  return SYNCED_COLLECTIONS.flatMap((collection) => {
    const prefix = getRecordKey(collection, '');
    return recordKeys
      .filter((recordKey) => recordKey.startsWith(prefix))
      .map((recordKey) => ({ collection, id: recordKey.slice(prefix.length) }))
      .filter((path) => selectUpload(state, path) !== undefined);
  });
}

/** For a user other than the one last synced, clears the cursors and queues every record. */
export function prepareSyncForUser(uid: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (selectSyncState(state).syncedUid === uid) return;
    const unpushed: Record<string, true> = {};
    for (const collection of SYNCED_COLLECTIONS) {
      for (const id of state.records[collection].keys())
        unpushed[getRecordKey(collection, id)] = true;
    }
    dispatch(
      saveRecordsLocallyOrThrow({
        unpushed,
        ...getSyncStateChanges(state, { syncedUid: uid, cursors: {} }),
      }),
    );
  };
}

/**
 * Pushes one record. A stale one is merged with the server's copy, which queues the result. A refusal
 * that the merge does not explain is added to `rejectedUploads`, and that value is not pushed again.
 */
async function pushOrMergeRecord(
  api: AppListenerApi,
  client: FirebaseClient,
  path: RecordPath,
  rejectedUploads: RejectedUploads,
): Promise<void> {
  const { collection, id } = path;
  const recordKey = getRecordKey(collection, id);
  const record = selectUpload(api.getState(), path);
  if (!record || isEqual(record, rejectedUploads.get(recordKey))) return;
  if ((await client.pushRecord(collection, id, record)) === 'accepted') return;

  const changes = await client.pullDocument(collection, id);
  api.throwIfCancelled();
  api.dispatch(mergeRemoteChanges(collection, changes));
  if (isEqual(selectUpload(api.getState(), path), record)) rejectedUploads.set(recordKey, record);
}

/** Reports each of `recordKeys` at most once per launch. */
function reportRejectedRecords(recordKeys: readonly string[]): AppThunk {
  return (dispatch, getState, { crashReporter }) => {
    const newKeys = difference(recordKeys, selectReportedRecordKeys(getState()));
    if (newKeys.length === 0) return;
    crashReporter.recordError(
      new Error(`The rules rejected the record ${newKeys[0]} (${newKeys.length} in all)`),
    );
    dispatch(rejectionsReported(newKeys));
  };
}

/** Pushes the upload queue. A record that the rules reject stays queued for the next run. */
export async function pushQueuedRecords(
  api: AppListenerApi,
  client: FirebaseClient,
  rejectedUploads: RejectedUploads,
): Promise<void> {
  for (const paths of chunk(listUnpushedPaths(api.getState()), CONCURRENT_PUSH_COUNT)) {
    api.throwIfCancelled();
    await Promise.all(paths.map((path) => pushOrMergeRecord(api, client, path, rejectedUploads)));
  }
  api.dispatch(reportRejectedRecords([...rejectedUploads.keys()]));
}
