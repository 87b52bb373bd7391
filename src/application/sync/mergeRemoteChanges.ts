import { isEqual } from 'es-toolkit/predicate/isEqual';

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
  type RecordOf,
  type SyncedCollection,
} from '../../storage/collections';
import { scoreMockExam } from '../mockExamThunks';
import { getEditTime, saveAndQueueRecords, saveRecordsLocallyOrThrow } from '../recordThunks';
import { selectStats } from '../selectors/records';
import { selectSession, selectSessions } from '../selectors/sessions';
import type { RemoteChanges } from '../services/sync';
import type { AppThunk } from '../store';
import { parseRemoteChanges, type ParsedChanges } from './parseRemoteChanges';
import { getResetChanges } from './resetProgress';
import { restoreQuarantinedProgress } from './restoreQuarantinedProgress';
import { getSyncStateChanges, selectCursor, selectSyncState } from './syncState';

type Reconciler<Value> = (
  local: Value | undefined,
  remote: Value,
  time: EditTime,
) => Reconciliation<Value | null>;

const RECONCILERS: { [Name in SyncedCollection]: Reconciler<RecordOf<Name>> } = {
  stats: (local, remote) => reconcileRecord(local, remote, mergeStats),
  settings: (local, remote) => reconcileRecord(local, remote, mergeSettings),
  usage: (local, remote) => reconcileRecord(local, remote, mergeUsage),
  progress: reconcileProgress,
  sessions: reconcileSession,
};

/** Stores the merged records, their upload queue entries and the cursor in one write. */
function storeMergedRecords<Name extends SyncedCollection>(
  collection: Name,
  { remoteById, unchangedIds, cursor }: ParsedChanges<Name>,
): AppThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const storedCursor = selectCursor(state, collection);
    const receivedIds = unchangedIds.concat(Object.keys(remoteById));
    if (receivedIds.length === 0 && cursor <= storedCursor) return;

    const time = getEditTime(state, clock);
    const changedById: Record<string, RecordOf<Name> | null> = {};
    const unpushed: Record<string, true | null> = {};

    if (!state.records.unpushed.isEmpty()) {
      for (const id of receivedIds) {
        const recordKey = getRecordKey(collection, id);
        if (state.records.unpushed.has(recordKey)) unpushed[recordKey] = null;
      }
    }
    for (const [id, remote] of Object.entries(remoteById)) {
      const local = state.records[collection].get(id);
      const { record, needsPush } = RECONCILERS[collection](local, remote, time);
      if (!isEqual(record, local ?? null)) changedById[id] = record;
      if (needsPush) unpushed[getRecordKey(collection, id)] = true;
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
    const parsedChanges = dispatch(parseRemoteChanges('sessions', changes));
    for (const remote of Object.values(parsedChanges.remoteById)) {
      const local = selectSession(getState(), remote.id);
      if (local && wouldDropAnswers(local, remote)) dispatch(finishSession(local));
    }
    dispatch(storeMergedRecords('sessions', parsedChanges));
    for (const session of listSupersededSessions(selectSessions(getState()))) {
      dispatch(finishSession(session));
    }
  };
}

function mergeRemoteProgress(changes: RemoteChanges): AppThunk {
  return (dispatch) => {
    const parsedChanges = dispatch(parseRemoteChanges('progress', changes));
    dispatch(restoreQuarantinedProgress(parsedChanges.remoteById));
    dispatch(storeMergedRecords('progress', parsedChanges));
  };
}

function mergeRemoteStats(changes: RemoteChanges): AppThunk {
  return (dispatch, getState) => {
    const parsedChanges = dispatch(parseRemoteChanges('stats', changes));
    const remoteStats = parsedChanges.remoteById[MAIN_ID];
    if (remoteStats && remoteStats.resetAt > selectStats(getState()).resetAt) {
      dispatch(saveRecordsLocallyOrThrow(getResetChanges(getState(), remoteStats)));
    } else {
      dispatch(storeMergedRecords('stats', parsedChanges));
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
    const parsedChanges = dispatch(parseRemoteChanges(collection, changes));
    dispatch(storeMergedRecords(collection, parsedChanges));
  };
}
