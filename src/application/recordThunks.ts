import type { EditTime } from '../domain/time';
import { getRecordKey, SYNCED_COLLECTIONS, type RecordChanges } from '../storage/collections';
import { writeRecords } from '../storage/recordStorage';
import { storageStatusChanged } from './deviceSlice';
import { recordsChanged } from './recordsReducer';
import { selectStats } from './selectors/records';
import type { Clock } from './services/device';
import type { AppThunk, RootState } from './store';

export function getEditTime(state: RootState, clock: Clock): EditTime {
  return { now: clock.now(), resetAt: selectStats(state).resetAt };
}

/**
 * Writes `changes` to storage and then to the state, without queueing an upload. Returns false when
 * the write fails: nothing changes, and the learner sees an error.
 */
export function saveRecordsLocally(changes: RecordChanges): AppThunk<boolean> {
  return (dispatch, _getState, { keyValueStore, crashReporter, clock }) => {
    try {
      writeRecords(keyValueStore, changes, crashReporter.recordError);
    } catch (error) {
      crashReporter.recordError(error);
      dispatch(storageStatusChanged('writeFailed'));
      return false;
    }
    dispatch(recordsChanged({ changes, now: clock.now() }));
    return true;
  };
}

/** For background work, which must not continue after a failed write. */
export function saveRecordsLocallyOrThrow(changes: RecordChanges): AppThunk {
  return (dispatch) => {
    if (!dispatch(saveRecordsLocally(changes))) {
      throw new Error(`Cannot store changes to ${Object.keys(changes).join(', ')}`);
    }
  };
}

/** Stores a local edit and, in the same write, queues its synced records for upload. */
export function saveAndQueueRecords(changes: RecordChanges): AppThunk<boolean> {
  const unpushed: Record<string, true | null> = { ...changes.unpushed };
  for (const collection of SYNCED_COLLECTIONS) {
    for (const [id, record] of Object.entries(changes[collection] ?? {})) {
      unpushed[getRecordKey(collection, id)] = record === null ? null : true;
    }
  }
  return saveRecordsLocally({ ...changes, unpushed });
}
