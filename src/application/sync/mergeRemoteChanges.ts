import { isEqual } from 'es-toolkit';
import { shallowEqual } from 'react-redux';
import * as v from 'valibot';

import { mergeSettings, mergeStats, mergeUsage } from '../../domain/merge';
import {
  listSupersededSessions,
  reconcileProgress,
  reconcileRecord,
  reconcileSession,
  wouldDropAnswers,
  type Reconciliation,
} from '../../domain/reconcile';
import { discardSession, type Session } from '../../domain/session';
import type { EditTime } from '../../domain/time';
import {
  getRecordKey,
  MAIN_ID,
  RECORD_SCHEMAS,
  type RecordOf,
  type SyncedCollection,
} from '../../storage/collections';
import { scoreMockExam } from '../mockExamThunks';
import { getEditTime, saveAndQueueRecords, saveRecordsLocallyOrThrow } from '../recordThunks';
import { selectStats } from '../selectors/records';
import { selectSession, selectSessions } from '../selectors/sessions';
import type { RemoteChanges } from '../services/sync';
import type { AppThunk } from '../store';
import { getResetChanges } from './resetProgress';
import { restoreQuarantinedProgress } from './restoreQuarantinedProgress';
import { getSyncStateChanges, selectCursor, selectSyncState } from './syncState';

type RecordById<Name extends SyncedCollection> = Record<string, RecordOf<Name>>;

type Reconciler<Value> = (
  local: Value | undefined,
  remote: Value,
  time: EditTime,
) => Reconciliation<Value | null>;

const SCHEMAS: { [Name in SyncedCollection]: v.GenericSchema<RecordOf<Name>> } = RECORD_SCHEMAS;

const RECONCILERS: { [Name in SyncedCollection]: Reconciler<RecordOf<Name>> } = {
  stats: (local, remote) => reconcileRecord(local, remote, mergeStats),
  settings: (local, remote) => reconcileRecord(local, remote, mergeSettings),
  usage: (local, remote) => reconcileRecord(local, remote, mergeUsage),
  progress: reconcileProgress,
  sessions: reconcileSession,
};

/** Reports and skips a document that does not match its schema. */
function parseDocuments<Name extends SyncedCollection>(
  collection: Name,
  { documentById }: RemoteChanges,
): AppThunk<RecordById<Name>> {
  return (_dispatch, _getState, { crashReporter }) => {
    const recordById: RecordById<Name> = {};
    for (const [id, document] of Object.entries(documentById)) {
      const result = v.safeParse(SCHEMAS[collection], document);
      if (result.success) recordById[id] = result.output;
      else
        crashReporter.recordError(
          new Error(`Document ${collection}/${id} does not match its schema`),
        );
    }
    return recordById;
  };
}

/** Stores the merged records, their upload queue entries and the cursor in one write. */
function storeMergedRecords<Name extends SyncedCollection>(
  collection: Name,
  remoteById: RecordById<Name>,
  cursor: number,
): AppThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const storedCursor = selectCursor(state, collection);
    if (Object.keys(remoteById).length === 0 && cursor <= storedCursor) return;

    const time = getEditTime(state, clock);
    const changedById: Record<string, RecordOf<Name> | null> = {};
    const unpushed: Record<string, true | null> = {};

    for (const [id, remote] of Object.entries(remoteById)) {
      const local = state.records[collection].get(id);
      // Most of a full pull is flat Progress records that the device already holds.
      const { record, needsPush } =
        local && shallowEqual(local, remote)
          ? { record: local, needsPush: false }
          : RECONCILERS[collection](local, remote, time);
      if (!isEqual(record, local ?? null)) changedById[id] = record;

      const recordKey = getRecordKey(collection, id);
      if (needsPush) unpushed[recordKey] = true;
      else if (state.records.unpushed.has(recordKey)) unpushed[recordKey] = null;
    }

    const cursors = {
      ...selectSyncState(state).cursors,
      [collection]: Math.max(cursor, storedCursor),
    };
    dispatch(
      saveRecordsLocallyOrThrow({
        [collection]: changedById,
        unpushed,
        ...getSyncStateChanges(state, { cursors }),
      }),
    );
  };
}

function finishSession(session: Session): AppThunk {
  return (dispatch, getState) => {
    if (session.kind === 'mock') dispatch(scoreMockExam(session.id));
    else dispatch(saveAndQueueRecords({ sessions: { [session.id]: discardSession(session) } }));

    if (selectSession(getState(), session.id)?.state !== 'finished') {
      throw new Error(`Cannot store session ${session.id} as finished`);
    }
  };
}

function mergeRemoteSessions(changes: RemoteChanges): AppThunk {
  return (dispatch, getState) => {
    const remoteById = dispatch(parseDocuments('sessions', changes));
    for (const remote of Object.values(remoteById)) {
      const local = selectSession(getState(), remote.id);
      if (local && wouldDropAnswers(local, remote)) dispatch(finishSession(local));
    }
    dispatch(storeMergedRecords('sessions', remoteById, changes.cursor));
    for (const session of listSupersededSessions(selectSessions(getState()))) {
      dispatch(finishSession(session));
    }
  };
}

function mergeRemoteProgress(changes: RemoteChanges): AppThunk {
  return (dispatch) => {
    const remoteById = dispatch(parseDocuments('progress', changes));
    dispatch(restoreQuarantinedProgress(remoteById));
    dispatch(storeMergedRecords('progress', remoteById, changes.cursor));
  };
}

function mergeRemoteStats(changes: RemoteChanges): AppThunk {
  return (dispatch, getState) => {
    const remoteById = dispatch(parseDocuments('stats', changes));
    const remoteStats = remoteById[MAIN_ID];
    if (remoteStats && remoteStats.resetAt > selectStats(getState()).resetAt) {
      dispatch(saveRecordsLocallyOrThrow(getResetChanges(getState(), remoteStats)));
    } else {
      dispatch(storeMergedRecords('stats', remoteById, changes.cursor));
    }
  };
}

/**
 * Merges documents from the server into the device's records. This, and not the reply to a push,
 * removes a record from the upload queue: another device may already have overwritten that push.
 */
export function mergeRemoteChanges(collection: SyncedCollection, changes: RemoteChanges): AppThunk {
  if (collection === 'stats') return mergeRemoteStats(changes);
  if (collection === 'progress') return mergeRemoteProgress(changes);
  if (collection === 'sessions') return mergeRemoteSessions(changes);
  return (dispatch) => {
    const remoteById = dispatch(parseDocuments(collection, changes));
    dispatch(storeMergedRecords(collection, remoteById, changes.cursor));
  };
}
