import { getSharedSession } from '../../domain/reconcile';
import { isDraft } from '../../domain/session';
import { getRecordKey, SYNCED_COLLECTIONS, type SyncedCollection } from '../../storage/collections';
import { saveRecordsLocallyOrThrow } from '../recordThunks';
import { selectSession } from '../selectors/sessions';
import type { AppThunk, RootState } from '../store';
import { getSyncStateChanges, selectSyncState } from './syncState';

export type RecordPath = Readonly<{ collection: SyncedCollection; id: string }>;

/** Returns the value to upload, or `undefined` for a draft or a record that is not queued. */
export function selectUpload(state: RootState, { collection, id }: RecordPath): object | undefined {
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
