import type { Progress } from '../../domain/progress';
import { rebaseProgress } from '../../domain/rebase';
import { applyReset } from '../../domain/reset';
import { getRecordKey } from '../../storage/collections';
import { saveRecordsLocallyOrThrow } from '../recordThunks';
import { selectStats } from '../selectors/records';
import type { AppThunk } from '../store';

/**
 * Replaces each quarantined Progress record with the server's copy plus the edits made since, and
 * empties `unrestored` in the same write, so that no answer is applied twice. While `unrestored`
 * has an entry, `remoteById` is a full pull that precedes every push: see `clearStaleCursors`.
 */
export function restoreQuarantinedProgress(
  remoteById: Readonly<Record<string, Progress>>,
): AppThunk {
  return (dispatch, getState) => {
    const { progress, unrestored } = getState().records;
    if (unrestored.isEmpty()) return;

    const restoredById: Record<string, Progress> = {};
    for (const [itemId, remote] of Object.entries(remoteById)) {
      if (!unrestored.has(getRecordKey('progress', itemId))) continue;
      const base = applyReset(remote, selectStats(getState()).resetAt);
      const local = progress.get(itemId);
      restoredById[itemId] = local ? rebaseProgress(local, base) : base;
    }
    dispatch(
      saveRecordsLocallyOrThrow({
        progress: restoredById,
        unrestored: unrestored.map(() => null).toObject(),
      }),
    );
  };
}
