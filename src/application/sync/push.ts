import { chunk } from 'es-toolkit/array/chunk';
import { compact } from 'es-toolkit/array/compact';
import { difference } from 'es-toolkit/array/difference';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { getRecordKey } from '../../storage/collections';
import type { FirebaseClient } from '../services/sync';
import type { AppListenerApi, AppThunk } from '../store';
import { mergeRemoteChanges } from './mergeRemoteChanges';
import {
  pushAccepted,
  rejectionsReported,
  selectReportedRecordKeys,
  selectSyncFailureCount,
} from './syncSlice';
import { listUnpushedPaths, selectUpload, type RecordPath } from './uploadQueue';

/** Small enough for the last write of a group to finish within its timeout on a slow network. */
const CONCURRENT_PUSH_COUNT = 16;

/**
 * The values that one sync run has pushed, by record key. Such a value is not pushed again until a
 * document of that key arrives and removes the entry.
 */
export type SentUploads = Map<string, object>;

/**
 * Pushes one record. A stale one is merged with the server's copy, which queues the result. Resolves
 * to the record key after a rejection, which is a refusal that the merge does not explain.
 */
async function pushOrMergeRecord(
  api: AppListenerApi,
  client: FirebaseClient,
  path: RecordPath,
  sentUploads: SentUploads,
): Promise<string | null> {
  const { collection, id } = path;
  const recordKey = getRecordKey(collection, id);
  const record = selectUpload(api.getState(), path);
  if (!record || isEqual(record, sentUploads.get(recordKey))) return null;

  sentUploads.set(recordKey, record);
  const result = await client.pushRecord(collection, id, record);
  api.throwIfCancelled();
  if (result === 'accepted') {
    if (selectSyncFailureCount(api.getState()) > 0) api.dispatch(pushAccepted());
    return null;
  }

  const changes = await client.pullDocument(collection, id);
  api.throwIfCancelled();
  api.dispatch(mergeRemoteChanges(collection, changes));
  return isEqual(selectUpload(api.getState(), path), record) ? recordKey : null;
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
  sentUploads: SentUploads,
): Promise<void> {
  const rejectedKeys: string[] = [];
  for (const paths of chunk(listUnpushedPaths(api.getState()), CONCURRENT_PUSH_COUNT)) {
    api.throwIfCancelled();
    const pushes = paths.map((path) => pushOrMergeRecord(api, client, path, sentUploads));
    rejectedKeys.push(...compact(await Promise.all(pushes)));
  }
  api.dispatch(reportRejectedRecords(rejectedKeys));
}
