import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { mergeProgress, mergeSessions } from './merge';
import type { Progress } from './progress';
import { applyReset, isRemovedByReset } from './reset';
import { isDraft, isPastRetention, type Session } from './session';
import type { EditTime } from './time';

export type Reconciliation<Value> = Readonly<{
  /** The record to store on the device. */
  record: Value;
  /** True when the merge holds something that the server's copy lacks. */
  needsPush: boolean;
}>;

/** Merges the server's copy of a record with the device's, if there is one. */
export function reconcileRecord<Value>(
  local: Value | undefined,
  remote: Value,
  mergeRecords: (a: Value, b: Value) => Value,
): Reconciliation<Value> {
  const record = local === undefined ? remote : mergeRecords(local, remote);
  return { record, needsPush: !isEqual(record, remote) };
}

/** A reset rewrites no Progress on the server, so each device applies it to what it receives. */
export function reconcileProgress(
  local: Progress | undefined,
  remote: Progress,
  { resetAt }: EditTime,
): Reconciliation<Progress> {
  return reconcileRecord(local, applyReset(remote, resetAt), mergeProgress);
}

/** `active` means open on this device, so other devices receive such a session as paused. */
export function getSharedSession(session: Session): Session {
  return session.state === 'active' ? { ...session, state: 'paused' } : session;
}

/**
 * A session that is open on this device stays active and keeps its `cursor`. `record` is `null` for
 * one that the device does not keep.
 */
export function reconcileSession(
  local: Session | undefined,
  remote: Session,
  { now, resetAt }: EditTime,
): Reconciliation<Session | null> {
  if (isRemovedByReset(remote, resetAt) || (!local && isPastRetention(remote, now))) {
    return { record: null, needsPush: false };
  }
  const { record, needsPush } = reconcileRecord(
    local && getSharedSession(local),
    remote,
    mergeSessions,
  );
  if (local?.state !== 'active' || record.state === 'finished') return { record, needsPush };
  return { record: { ...record, state: 'active', cursor: local.cursor }, needsPush };
}

/**
 * Returns all but the latest unfinished session of each kind. A draft does not count, because
 * closing it deletes it and would leave the learner with neither session.
 */
export function listSupersededSessions(sessions: readonly Session[]): Session[] {
  const candidates = sessions.filter(
    (session) => session.state !== 'finished' && !isDraft(session),
  );
  return Object.values(groupBy(candidates, ({ kind }) => kind)).flatMap((sessionsOfKind) =>
    sortBy(sessionsOfKind, ['startedAt', 'id']).slice(0, -1),
  );
}

/** True when `remote` would win the merge only by being finished, and drop later local answers. */
export function wouldDropAnswers(local: Session, remote: Session): boolean {
  return (
    local.state !== 'finished' && remote.state === 'finished' && local.updatedAt > remote.updatedAt
  );
}
