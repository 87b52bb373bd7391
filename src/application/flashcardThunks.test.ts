import {
  buildMasteredProgress,
  buildProgressRecords,
  buildSeenProgress,
  buildUsageRecords,
  NOW,
  parseTime,
} from '../../tests/support/builders';
import { simulateFullStorage } from '../../tests/support/storage';
import { loadTestStore } from '../../tests/support/testServices';
import type { RecordChanges } from '../storage/collections';
import { revealItem } from './answerThunks';
import { gradeCard, undoCardGrade } from './flashcardThunks';
import { loadAppStore } from './launch';
import { saveRecordsLocally } from './recordThunks';
import { selectNextStep } from './selectors/sessionSteps';
import { selectOverallTotals } from './selectors/statistics';
import { startSession } from './sessionThunks';

const PLAN = {
  kind: 'flashcard',
  source: { type: 'deck', deck: 'colorName' },
  itemIds: ['c1-001', 'c1-002'],
} as const;

const SEEN_RECORDS = buildProgressRecords(
  buildMasteredProgress({ itemId: 'c1-001' }),
  buildSeenProgress({ itemId: 'c1-002' }),
);

function startCardSession(records: RecordChanges = SEEN_RECORDS) {
  const { store, services } = loadTestStore({ records, clock: { now: () => NOW } });
  const sessionId = store.dispatch(startSession(PLAN)).id;
  return {
    store,
    services,
    sessionId,
    gradeCardAtIndex: (index: number, correct: boolean) =>
      store.dispatch(gradeCard(sessionId, index, correct)),
    getProgress: () => store.getState().records.progress.get('c1-001'),
    getSession: () => store.getState().records.sessions.get(sessionId),
    getUsage: () => store.getState().records.usage.get('2027-05-10'),
  };
}

describe('gradeCard', () => {
  it('advances the schedule on "Got it"', () => {
    const { gradeCardAtIndex, getProgress } = startCardSession();

    gradeCardAtIndex(0, true);

    expect(getProgress()).toMatchObject({ srStage: 4, dueAt: parseTime('2027-06-09T12:00') });
  });

  it('repeats the card at the end of the session on "Again"', () => {
    const { gradeCardAtIndex, getSession } = startCardSession();

    gradeCardAtIndex(0, false);

    expect(getSession().itemIds).toEqual(['c1-001', 'c1-002', 'c1-001']);
  });

  it('keeps the grade of a repeat out of the schedule', () => {
    const { gradeCardAtIndex, getProgress } = startCardSession();
    gradeCardAtIndex(0, false);
    gradeCardAtIndex(1, true);

    gradeCardAtIndex(2, true);

    expect(getProgress()).toMatchObject({
      srStage: 0,
      totalAttempts: 4,
      dueAt: parseTime('2027-05-11T12:00'),
    });
  });

  it('finishes the session with the last grade', () => {
    const { gradeCardAtIndex, getSession } = startCardSession();
    gradeCardAtIndex(0, true);

    gradeCardAtIndex(1, true);

    expect(getSession().state).toBe('finished');
  });

  it('refuses a second grade of the same index', () => {
    const { gradeCardAtIndex } = startCardSession();
    gradeCardAtIndex(0, false);

    expect(gradeCardAtIndex(0, false)).toBeNull();
  });

  it('refuses a new card that was not flipped', () => {
    expect(startCardSession({}).gradeCardAtIndex(0, true)).toBeNull();
  });

  it('grades a seen card at allowance 0', () => {
    const { gradeCardAtIndex, getUsage } = startCardSession({
      ...SEEN_RECORDS,
      ...buildUsageRecords({ newCards: 20 }),
    });

    gradeCardAtIndex(0, true);

    expect(getUsage()).toMatchObject({ newCards: 20, answerCount: 1 });
  });

  it('adds nothing to the question totals', () => {
    const { gradeCardAtIndex, store } = startCardSession();

    gradeCardAtIndex(0, true);

    expect(selectOverallTotals(store.getState())).toEqual({
      answerCount: 0,
      correctCount: 0,
      studySeconds: 0,
    });
  });

  it('returns null when the write fails', () => {
    const { gradeCardAtIndex, services } = startCardSession();
    simulateFullStorage(services.keyValueStore);

    expect(gradeCardAtIndex(0, true)).toBeNull();
  });

  it('counts a card once when it is flipped in the list and graded after a relaunch the next day', () => {
    const { store, services } = loadTestStore({ clock: { now: () => NOW } });
    store.dispatch(revealItem('c1-001'));
    const nextDayStore = loadAppStore({
      ...services,
      clock: { now: () => parseTime('2027-05-11T12:00') },
    });

    nextDayStore.dispatch(gradeCard(nextDayStore.dispatch(startSession(PLAN)).id, 0, true));

    expect(nextDayStore.getState().records.usage.toObject()).toMatchObject({
      '2027-05-10': { newCards: 1, answerCount: 0 },
      '2027-05-11': { newCards: 0, answerCount: 1 },
    });
  });
});

describe('undoCardGrade', () => {
  it('restores mastery, stage, dueAt and attempts after "Again" on a mastered card', () => {
    const { store, sessionId, gradeCardAtIndex, getProgress } = startCardSession();

    store.dispatch(undoCardGrade(sessionId, gradeCardAtIndex(0, false)));

    expect(getProgress()).toMatchObject({
      mastered: true,
      srStage: 3,
      dueAt: parseTime('2027-05-12T12:00'),
      totalAttempts: 3,
    });
  });

  it('keeps the history that a pull added after the grade', () => {
    const { store, sessionId, gradeCardAtIndex, getProgress } = startCardSession();
    const grade = gradeCardAtIndex(0, true);
    store.dispatch(
      saveRecordsLocally(buildProgressRecords({ ...getProgress(), totalAttempts: 9 })),
    );

    store.dispatch(undoCardGrade(sessionId, grade));

    expect(getProgress().totalAttempts).toBe(9);
  });

  it('stamps the restored Progress later than the grade', () => {
    const { store, sessionId, gradeCardAtIndex, getProgress } = startCardSession();

    store.dispatch(undoCardGrade(sessionId, gradeCardAtIndex(0, true)));

    expect(getProgress().updatedAt).toBe(NOW + 1);
  });

  it('removes the repeat that "Again" queued', () => {
    const { store, sessionId, gradeCardAtIndex, getSession } = startCardSession();

    store.dispatch(undoCardGrade(sessionId, gradeCardAtIndex(0, false)));

    expect(getSession()).toMatchObject({ itemIds: ['c1-001', 'c1-002'], answers: [] });
  });

  it('does not return a new card to the allowance', () => {
    const { store, sessionId, gradeCardAtIndex, getUsage } = startCardSession({});
    store.dispatch(revealItem('c1-001'));

    store.dispatch(undoCardGrade(sessionId, gradeCardAtIndex(0, true)));

    expect(getUsage().newCards).toBe(1);
  });

  it('does not count the card again at its next reveal', () => {
    const { store, sessionId, gradeCardAtIndex, getUsage } = startCardSession({});
    store.dispatch(revealItem('c1-001'));
    store.dispatch(undoCardGrade(sessionId, gradeCardAtIndex(0, true)));

    store.dispatch(revealItem('c1-001'));

    expect(getUsage().newCards).toBe(1);
  });

  it('leaves Progress alone when it reverts a repeat', () => {
    const { store, sessionId, gradeCardAtIndex, getProgress } = startCardSession();
    gradeCardAtIndex(0, false);
    gradeCardAtIndex(1, true);

    store.dispatch(undoCardGrade(sessionId, gradeCardAtIndex(2, false)));

    expect(getProgress()).toMatchObject({ srStage: 0, totalAttempts: 4, updatedAt: NOW });
  });

  it('refuses a grade that is not the last one', () => {
    const { store, sessionId, gradeCardAtIndex } = startCardSession();
    const firstGrade = gradeCardAtIndex(0, true);
    gradeCardAtIndex(1, true);

    expect(store.dispatch(undoCardGrade(sessionId, firstGrade))).toBeNull();
  });

  it('returns to the last card of a finished session', () => {
    const { store, sessionId, gradeCardAtIndex } = startCardSession();
    gradeCardAtIndex(0, true);

    const session = store.dispatch(undoCardGrade(sessionId, gradeCardAtIndex(1, true)));

    expect(selectNextStep(store.getState(), session.id)).toEqual({
      type: 'item',
      itemId: 'c1-002',
      index: 1,
    });
  });

  it('never reopens the record of a finished session', () => {
    const { store, sessionId, gradeCardAtIndex, getSession } = startCardSession();
    gradeCardAtIndex(0, true);

    store.dispatch(undoCardGrade(sessionId, gradeCardAtIndex(1, true)));

    expect(getSession().state).toBe('finished');
  });
});
