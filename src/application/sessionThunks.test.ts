import { createSeededRandom } from '../../dev/fakes/seededRandom';
import {
  buildAnswer,
  buildProgressRecords,
  buildSeenProgress,
  buildSession,
  buildUsageRecords,
  NOW,
  parseTime,
} from '../../tests/support/builders';
import { loadTestStore } from '../../tests/support/testServices';
import { selectOverallTotals } from './selectors/statistics';
import {
  advanceSession,
  closeSession,
  recordStudyTime,
  resumeOrStartShortSession,
  startSession,
} from './sessionThunks';

const PLAN = {
  kind: 'short',
  source: { type: 'allAreas' },
  itemIds: ['q1-001', 'q1-002'],
} as const;

function loadWithSession(fields = {}, records = {}) {
  const session = buildSession({ answers: [buildAnswer()], updatedAt: NOW + 1, ...fields });
  const { store } = loadTestStore({ records: { ...records, sessions: { [session.id]: session } } });
  return { store, getSession: () => store.getState().records.sessions.get(session.id) };
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

describe('starting', () => {
  it('stores a shuffled choice order for each four-choice question', () => {
    const { choiceOrders } = loadTestStore({ random: createSeededRandom(123456) }).store.dispatch(
      startSession(PLAN),
    );

    expect(choiceOrders).toEqual({ 'q1-002': [2, 3, 1, 0] });
  });

  it('finishes the paused session of the same kind and keeps its answers', () => {
    const { store, getSession } = loadWithSession();

    store.dispatch(startSession(PLAN));

    expect(getSession()).toMatchObject({ state: 'finished', answers: [{ itemId: 'q1-001' }] });
  });

  it('leaves a session of another kind paused', () => {
    const { store, getSession } = loadWithSession({ kind: 'review' });

    store.dispatch(startSession(PLAN));

    expect(getSession().state).toBe('paused');
  });
});

it('deletes a session that is closed with no answer', () => {
  const { store } = loadTestStore();
  const session = store.dispatch(startSession(PLAN));

  store.dispatch(closeSession(session.id));

  expect(store.getState().records.sessions.size).toBe(0);
});

describe('advancing', () => {
  it('skips an id that is no longer in the bundle', () => {
    const { store } = loadWithSession({ itemIds: ['q1-001', 'q9-001', 'q1-003'] });

    expect(store.dispatch(advanceSession('session-1'))).toEqual({
      type: 'item',
      itemId: 'q1-003',
      index: 2,
    });
  });

  it('serves a seen item before a new one at allowance 0', () => {
    const records = {
      ...buildUsageRecords({ newQuestions: 30 }),
      ...buildProgressRecords(buildSeenProgress({ itemId: 'q1-003' })),
    };

    expect(loadWithSession({}, records).store.dispatch(advanceSession('session-1'))).toMatchObject({
      itemId: 'q1-003',
    });
  });

  it('is blocked when only new items are left at allowance 0', () => {
    const { store } = loadWithSession({}, buildUsageRecords({ newQuestions: 30 }));

    expect(store.dispatch(advanceSession('session-1'))).toEqual({ type: 'blocked' });
  });
});

describe('at launch', () => {
  const OLD_FINISHED = { state: 'finished', updatedAt: parseTime('2027-04-09T12:00') };

  it('pauses an active session', () => {
    expect(loadWithSession({ state: 'active' }).getSession().state).toBe('paused');
  });

  it('removes a finished practice session older than 30 days', () => {
    expect(loadWithSession(OLD_FINISHED).getSession()).toBeUndefined();
  });

  it('keeps a mock session of any age', () => {
    expect(loadWithSession({ ...OLD_FINISHED, kind: 'mock' }).getSession().id).toBe('session-1');
  });
});

describe('study time', () => {
  function recordDurations(...durationsMs: number[]) {
    const { store } = loadWithSession();
    durationsMs.forEach((durationMs) =>
      store.dispatch(recordStudyTime('session-1', 'q1-002', durationMs)),
    );
    return selectOverallTotals(store.getState()).studySeconds;
  }

  it('is capped at five cumulative minutes per question', () => {
    expect(recordDurations(200_000, 200_000)).toBe(300);
  });

  it('accumulates fractions of a second', () => {
    expect(recordDurations(700, 700, 700)).toBe(2);
  });

  it('ignores a clock that moved backward', () => {
    expect(recordDurations(5000, -60_000)).toBe(5);
  });
});

describe('resumeOrStartShortSession', () => {
  const ALLOWANCE_USED_RECORDS = buildUsageRecords({ newQuestions: 30 });

  it('returns null when no question is available', () => {
    const { store } = loadTestStore({ records: ALLOWANCE_USED_RECORDS });

    expect(store.dispatch(resumeOrStartShortSession())).toBeNull();
  });

  it('uses the new day’s allowance after a night in the background', () => {
    const { store } = loadTestStore({ records: ALLOWANCE_USED_RECORDS });
    jest.setSystemTime(parseTime('2027-05-11T07:30'));

    expect(store.dispatch(resumeOrStartShortSession())?.itemIds).toHaveLength(10);
  });
});
