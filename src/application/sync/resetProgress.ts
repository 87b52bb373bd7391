import { applyReset, getNextResetAt, isRemovedByReset } from '../../domain/reset';
import type { StudyStats } from '../../domain/statistics';
import { getRecordKey, MAIN_ID, type RecordChanges } from '../../storage/collections';
import { getEditTime, saveRecordsLocally } from '../recordThunks';
import { selectSessions } from '../selectors/sessions';
import type { AppThunk, RootState } from '../store';
import { getSyncStateChanges } from './syncState';

/** Returns the changes that adopt `stats`, whose `resetAt` is new to this device. */
export function getResetChanges(state: RootState, stats: StudyStats): RecordChanges {
  const removedIds = selectSessions(state)
    .filter((session) => isRemovedByReset(session, stats.resetAt))
    .map(({ id }) => id);
  return {
    stats: { [MAIN_ID]: stats },
    progress: state.records.progress
      .map((progress) => applyReset(progress, stats.resetAt))
      .toObject(),
    sessions: Object.fromEntries(removedIds.map((id) => [id, null])),
    unpushed: Object.fromEntries(removedIds.map((id) => [getRecordKey('sessions', id), null])),
    // A value that lost an earlier merge can win once the reset has cleared the other one.
    ...getSyncStateChanges(state, { cursors: {} }),
  };
}

/** Uploads only `stats`, so that other devices receive the whole reset or none of it. */
export function resetProgress(): AppThunk<boolean> {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const records = {
      progress: [...state.records.progress.values()],
      sessions: selectSessions(state),
      usage: [...state.records.usage.values()],
    };
    const resetAt = getNextResetAt(records, getEditTime(state, clock));
    const changes = getResetChanges(state, { resetAt, totalsByDevice: {} });
    return dispatch(
      saveRecordsLocally({
        ...changes,
        unpushed: { ...changes.unpushed, [getRecordKey('stats', MAIN_ID)]: true },
      }),
    );
  };
}
