import { MAIN_ID, type RecordChanges, type SyncedCollection } from '../../storage/collections';
import type { SyncOffReason, SyncState } from '../../storage/schemas/sync';
import { selectOnline } from '../deviceSlice';
import { saveRecordsLocally, saveRecordsLocallyOrThrow } from '../recordThunks';
import type { AppThunk, RootState } from '../store';
import { selectSyncPhase, type SyncPhase } from './syncSlice';

export type SyncStatus = SyncPhase | SyncOffReason | 'offline';

export const DEFAULT_SYNC_STATE: SyncState = {
  offReason: null,
  syncKey: null,
  syncedUid: null,
  syncedAppVersion: null,
  cursors: {},
  lastSyncedAt: null,
};

export function selectSyncState(state: RootState): SyncState {
  return state.records.syncState.get(MAIN_ID, DEFAULT_SYNC_STATE);
}

export function selectSyncEnabled(state: RootState): boolean {
  return selectSyncState(state).offReason === null;
}

export function selectCursor(state: RootState, collection: SyncedCollection): number {
  return selectSyncState(state).cursors[collection] ?? 0;
}

export function selectSyncStatus(state: RootState): SyncStatus {
  const phase = selectSyncPhase(state);
  if (phase === 'notConfigured' || phase === 'noAccount') return phase;
  return selectSyncState(state).offReason ?? (selectOnline(state) === false ? 'offline' : phase);
}

export function getSyncStateChanges(state: RootState, fields: Partial<SyncState>): RecordChanges {
  return { syncState: { [MAIN_ID]: { ...selectSyncState(state), ...fields } } };
}

/** Throws when the write fails. */
export function updateSyncState(fields: Partial<SyncState>): AppThunk {
  return (dispatch, getState) =>
    dispatch(saveRecordsLocallyOrThrow(getSyncStateChanges(getState(), fields)));
}

/**
 * Makes the next pull read every document, if the device may lack one that precedes the cursors: its
 * record was quarantined, or another app version skipped it as malformed.
 */
export function clearStaleCursors(): AppThunk {
  return (dispatch, getState, { appVersion }) => {
    const isSameVersion = selectSyncState(getState()).syncedAppVersion === appVersion;
    if (isSameVersion && getState().records.unrestored.isEmpty()) return;
    dispatch(updateSyncState({ syncedAppVersion: appVersion, cursors: {} }));
  };
}

export function setSyncEnabled(enabled: boolean): AppThunk {
  return (dispatch, getState) => {
    const offReason = enabled ? null : 'switchedOff';
    dispatch(saveRecordsLocally(getSyncStateChanges(getState(), { offReason })));
  };
}
