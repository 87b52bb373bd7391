import {
  buildMasteredProgress,
  buildSession,
  EDIT_TIME,
  NOW,
  parseTime,
} from '../../tests/support/builders';
import { listSupersededSessions, reconcileProgress, reconcileSession } from './reconcile';

describe('reconcileProgress', () => {
  it('needs a push when the local record is newer', () => {
    const local = buildMasteredProgress({ updatedAt: NOW });

    expect(reconcileProgress(local, buildMasteredProgress(), EDIT_TIME).needsPush).toBe(true);
  });

  it('needs no push to clear a record that precedes a reset', () => {
    const reconciliation = reconcileProgress(undefined, buildMasteredProgress(), {
      now: NOW,
      resetAt: NOW,
    });

    expect(reconciliation).toMatchObject({ record: { mastered: false }, needsPush: false });
  });
});

describe('reconcileSession', () => {
  const oldTime = parseTime('2027-04-01T12:00');
  const oldSession = buildSession({
    state: 'finished',
    startedAt: oldTime,
    updatedAt: oldTime + 1,
  });

  it('keeps an open session active at its cursor', () => {
    const remote = buildSession({ state: 'paused', cursor: 2, updatedAt: NOW + 1 });

    expect(reconcileSession(buildSession({ cursor: 1 }), remote, EDIT_TIME)).toMatchObject({
      record: { state: 'active', cursor: 1, updatedAt: NOW + 1 },
      needsPush: false,
    });
  });

  it('ignores a session that started before a reset', () => {
    const remote = buildSession({ updatedAt: NOW + 9 });

    expect(reconcileSession(undefined, remote, { now: NOW, resetAt: NOW }).record).toBeNull();
  });

  it('ignores a finished session that is past retention', () => {
    expect(reconcileSession(undefined, oldSession, EDIT_TIME).record).toBeNull();
  });

  it('finishes the local copy of a session that is past retention', () => {
    const { record } = reconcileSession({ ...oldSession, state: 'paused' }, oldSession, EDIT_TIME);

    expect(record.state).toBe('finished');
  });
});

describe('listSupersededSessions', () => {
  const session = buildSession({ id: 'b', startedAt: 1, updatedAt: 9 });

  it.each([
    ['a later start', { id: 'a', startedAt: 2 }, ['b']],
    ['an equal start and a greater id', { id: 'c' }, ['b']],
    ['another kind', { id: 'c', kind: 'review' }, []],
    ['a finished state', { id: 'c', state: 'finished' }, []],
    ['no answer', { id: 'c', startedAt: 9 }, []],
  ] as const)('handles a second session with %s', (_, fields, expectedIds) => {
    const sessions = listSupersededSessions([{ ...session, ...fields }, session]);

    expect(sessions.map(({ id }) => id)).toEqual(expectedIds);
  });
});
