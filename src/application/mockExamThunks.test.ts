import { intersection } from 'es-toolkit';

import { buildUsageRecords, NOW, parseTime, PRO_RECORDS } from '../../tests/support/builders';
import {
  buildMockAnswers,
  buildMockRecords,
  ENDS_AT,
  KEY_INDEX,
  MOCK_ID,
  MOCK_ITEM_IDS,
} from '../../tests/support/mockExamBuilders';
import { simulateFullStorage } from '../../tests/support/storage';
import { loadTestStore } from '../../tests/support/testServices';
import { loadAppStore } from './launch';
import {
  chooseMockAnswer,
  moveMockCursor,
  scoreMockExam,
  startMockExam,
  toggleMockFlag,
} from './mockExamThunks';
import { saveAndQueueRecords } from './recordThunks';
import { selectMockCooldownEndsAt } from './selectors/mockExam';
import { selectUsageAt } from './selectors/records';
import { selectSession } from './selectors/sessions';

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('startMockExam', () => {
  it('sets endsAt 120 minutes ahead', () => {
    const { store } = loadTestStore();

    expect(store.dispatch(startMockExam()).endsAt).toBe(parseTime('2027-05-10T14:00'));
  });

  it('draws 60 questions at allowance 0', () => {
    const { store } = loadTestStore({ records: buildUsageRecords({ newQuestions: 30 }) });

    expect(store.dispatch(startMockExam()).itemIds).toHaveLength(60);
  });

  it('starts the cooldown of a free learner', () => {
    const { store } = loadTestStore();

    store.dispatch(startMockExam());

    expect(selectMockCooldownEndsAt(store.getState())).toBe(parseTime('2027-05-17T00:00'));
  });

  it('refuses a second free exam after the first ended with no answer', () => {
    const { store } = loadTestStore();
    store.dispatch(scoreMockExam(store.dispatch(startMockExam()).id));

    expect(store.dispatch(startMockExam())).toBeNull();
  });

  it('starts an exam during the cooldown once Pro is granted', () => {
    const { store } = loadTestStore({ records: buildUsageRecords({ freeMockAt: NOW }) });

    store.dispatch(saveAndQueueRecords(PRO_RECORDS));

    expect(store.dispatch(startMockExam()).kind).toBe('mock');
  });

  it('records no free exam for a Pro learner', () => {
    const { store } = loadTestStore({ records: PRO_RECORDS });

    store.dispatch(startMockExam());

    expect(selectUsageAt(store.getState(), NOW).freeMockAt).toBeNull();
  });

  it('starts no cooldown when the write fails', () => {
    const { store, services } = loadTestStore();
    simulateFullStorage(services.keyValueStore);

    store.dispatch(startMockExam());

    expect(selectMockCooldownEndsAt(store.getState())).toBeNull();
  });

  it('scores the running exam', () => {
    const { store } = loadTestStore({
      records: { ...PRO_RECORDS, ...buildMockRecords({ answers: buildMockAnswers(3) }) },
    });

    store.dispatch(startMockExam());

    expect(selectSession(store.getState(), MOCK_ID).result.score).toBe(3);
  });

  it('repeats no question of an earlier exam', () => {
    const { store } = loadTestStore({ records: { ...PRO_RECORDS, ...buildMockRecords() } });

    expect(intersection(store.dispatch(startMockExam()).itemIds, MOCK_ITEM_IDS)).toEqual([]);
  });
});

describe('editing a running exam', () => {
  const EDITED_AT = parseTime('2027-05-10T12:30');

  function loadRunningExam() {
    jest.setSystemTime(EDITED_AT);
    const { store, services } = loadTestStore({
      records: buildMockRecords({ answers: buildMockAnswers(1) }),
    });
    const readStoredSession = () => selectSession(loadAppStore(services).getState(), MOCK_ID);
    return { store, readStoredSession };
  }

  it('replaces a changed answer', () => {
    const { store, readStoredSession } = loadRunningExam();

    store.dispatch(chooseMockAnswer(MOCK_ID, 'q1-002', 3));

    expect(readStoredSession().answers).toMatchObject([{ itemId: 'q1-002', chosen: 3 }]);
  });

  it('changes no Progress before scoring', () => {
    const { store } = loadRunningExam();

    store.dispatch(chooseMockAnswer(MOCK_ID, 'q1-004', KEY_INDEX));

    expect(store.getState().records.progress.size).toBe(0);
  });

  it('clears a flag on the second toggle', () => {
    const { store, readStoredSession } = loadRunningExam();

    for (const itemId of ['q1-002', 'q1-004', 'q1-002'])
      store.dispatch(toggleMockFlag(MOCK_ID, itemId));

    expect(readStoredSession().flaggedItemIds).toEqual(['q1-004']);
  });

  it.each([
    ['a changed answer', chooseMockAnswer(MOCK_ID, 'q1-002', 3)],
    ['a flag', toggleMockFlag(MOCK_ID, 'q1-002')],
  ])('moves updatedAt with %s', (_title, thunk) => {
    const { store, readStoredSession } = loadRunningExam();

    store.dispatch(thunk);

    expect(readStoredSession().updatedAt).toBe(EDITED_AT);
  });

  it.each([
    ['a repeated answer', chooseMockAnswer(MOCK_ID, 'q1-002', KEY_INDEX)],
    ['a cursor move', moveMockCursor(MOCK_ID, 'q1-006')],
    ['scoring', scoreMockExam(MOCK_ID)],
  ])('keeps updatedAt after %s', (_title, thunk) => {
    const { store, readStoredSession } = loadRunningExam();

    store.dispatch(thunk);

    expect(readStoredSession().updatedAt).toBe(NOW);
  });

  it('refuses an answer at endsAt', () => {
    const { store } = loadRunningExam();
    jest.setSystemTime(ENDS_AT);

    expect(store.dispatch(chooseMockAnswer(MOCK_ID, 'q1-004', KEY_INDEX))).toBe(false);
  });

  it('refuses an answer after scoring', () => {
    const { store } = loadRunningExam();
    store.dispatch(scoreMockExam(MOCK_ID));

    expect(store.dispatch(chooseMockAnswer(MOCK_ID, 'q1-004', KEY_INDEX))).toBe(false);
  });

  it('rejects a cursor outside the exam', () => {
    const { store } = loadRunningExam();

    expect(() => store.dispatch(moveMockCursor(MOCK_ID, 'q1-001'))).toThrow(
      'itemId must be in session mock-1, got q1-001',
    );
  });
});
