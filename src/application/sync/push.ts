import { chunk, isEqual } from 'es-toolkit';

import { getSharedSession } from '../../domain/reconcile';
import { isDraft } from '../../domain/session';
import { getRecordKey, SYNCED_COLLECTIONS, type SyncedCollection } from '../../storage/collections';
import { storeRecordsOrThrow } from '../recordThunks';
import { selectSession } from '../selectors/sessions';
import type { FirebaseClient } from '../services/sync';
import type { AppListenerApi, AppThunk, RootState } from '../store';
import { mergeRemoteChanges } from './mergeRemoteChanges';
import { getSyncStateChanges, selectSyncState } from './syncState';

/** Small enough for the last write of a group to finish within its timeout on a slow network. */
const CONCURRENT_PUSH_COUNT = 50;

type RecordPath = Readonly<{ collection: SyncedCollection; id: string }>;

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
      storeRecordsOrThrow({
        unpushed,
        ...getSyncStateChanges(state, { syncedUid: uid, cursors: {} }),
      }),
    );
  };
}

/**
 * Pushes one record. A stale one is merged with the server's copy, which queues the result. Resolves
 * to false for a refusal that the merge does not explain.
 */
async function pushOrMergeRecord(
  api: AppListenerApi,
  client: FirebaseClient,
  path: RecordPath,
): Promise<boolean> {
  const { collection, id } = path;
  const record = selectUpload(api.getState(), path);
  if (!record) return true;
  if ((await client.pushRecord(collection, id, record)) === 'accepted') return true;

  const changes = await client.pullDocument(collection, id);
  api.throwIfCancelled();
  api.dispatch(mergeRemoteChanges(collection, changes));
  return !isEqual(selectUpload(api.getState(), path), record);
}

/** Pushes the upload queue. Throws for records that the rules reject, after pushing the others. */
export async function pushQueuedRecords(
  api: AppListenerApi,
  client: FirebaseClient,
): Promise<void> {
  const rejectedKeys: string[] = [];
  for (const paths of chunk(listUnpushedPaths(api.getState()), CONCURRENT_PUSH_COUNT)) {
    api.throwIfCancelled();
    await Promise.all(
      paths.map(async (path) => {
        const handled = await pushOrMergeRecord(api, client, path);
        if (!handled) rejectedKeys.push(getRecordKey(path.collection, path.id));
      }),
    );
  }
  if (rejectedKeys.length > 0) {
    throw new Error(
      `The rules rejected the record ${rejectedKeys[0]} (${rejectedKeys.length} in all)`,
    );
  }
}
