import { range } from 'es-toolkit';
import fc from 'fast-check';

import { createMemoryStore } from '../../dev/fakes/memoryStore';
import {
  buildProgressRecords,
  buildSeenProgress,
  buildUsageRecords,
  NOW,
  parseTime,
  PRO_RECORDS,
} from '../../tests/support/builders';
import { captureStorageSnapshots, simulateFullStorage } from '../../tests/support/storage';
import { buildContent } from '../../tests/support/testContent';
import { loadTestStore, type TestOptions } from '../../tests/support/testServices';
import { getDateKey } from '../domain/time';
import { revealItem, submitAnswer } from './answerThunks';
import { selectStorageStatus } from './deviceSlice';
import { selectQuestionAllowance } from './selectors/questions';
import { selectOverallTotals } from './selectors/statistics';
import { advanceSession, startSession } from './sessionThunks';

const QUESTION_IDS = buildContent().questions.map(({ id }) => id);

function startQuiz(options?: TestOptions) {
  const { store, services } = loadTestStore(options);
  const session = store.dispatch(
    startSession({
      kind: 'short',
      source: { type: 'allAreas' },
      itemIds: QUESTION_IDS.slice(0, 10),
    }),
  );
  return {
    store,
    services,
    getRecords: () => store.getState().records,
    submitAnswerAtIndex: (index: number, chosen: number | boolean = true) =>
      store.dispatch(submitAnswer(session.id, QUESTION_IDS[index], chosen)),
  };
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

describe('grading', () => {
  it.each([
    [1, true],
    [0, false],
    [false, false],
  ])('grades the choice %s of a four-choice question as correct: %s', (chosen, correct) => {
    const { submitAnswerAtIndex, getRecords } = startQuiz();

    submitAnswerAtIndex(1, chosen);

    expect(getRecords().sessions.first().answers).toMatchObject([{ chosen, correct }]);
  });

  it('grades an item once per session', () => {
    const { submitAnswerAtIndex, getRecords } = startQuiz();

    submitAnswerAtIndex(0);
    submitAnswerAtIndex(0);

    expect(getRecords().progress.get('q1-001').totalAttempts).toBe(1);
  });

  it('finishes the session with its last answer', () => {
    const { submitAnswerAtIndex, getRecords } = startQuiz();

    range(10).forEach((index) => submitAnswerAtIndex(index));

    expect(getRecords().sessions.first().state).toBe('finished');
  });
});

describe('allowance', () => {
  it('is not reserved by starting a session', () => {
    expect(selectQuestionAllowance(startQuiz().store.getState())).toBe(30);
  });

  it('counts a revealed and then graded question once', () => {
    const { store, submitAnswerAtIndex } = startQuiz();

    store.dispatch(revealItem('q1-001'));
    submitAnswerAtIndex(0);

    expect(selectQuestionAllowance(store.getState())).toBe(29);
  });

  it('uses the local date while UTC is on the previous one', () => {
    jest.setSystemTime(parseTime('2027-05-11T07:30'));
    const { submitAnswerAtIndex, getRecords } = startQuiz();

    submitAnswerAtIndex(0);

    expect([...getRecords().usage.keys()]).toEqual(['2027-05-11']);
  });

  it('splits a session that crosses midnight between the two dates', () => {
    jest.setSystemTime(parseTime('2027-05-10T23:55'));
    const { store, submitAnswerAtIndex, getRecords } = startQuiz();

    range(4).forEach((index) => submitAnswerAtIndex(index));
    jest.setSystemTime(parseTime('2027-05-11T00:05'));
    range(4, 10).forEach((index) => submitAnswerAtIndex(index));

    expect(
      getRecords()
        .usage.map(({ newQuestions }) => newQuestions)
        .toObject(),
    ).toEqual({ '2027-05-10': 4, '2027-05-11': 6 });
    expect(selectQuestionAllowance(store.getState())).toBe(24);
  });

  it('blocks a new question at 0', () => {
    expect(
      startQuiz({ records: buildUsageRecords({ newQuestions: 30 }) }).submitAnswerAtIndex(0),
    ).toBe('blocked');
  });

  it('does not limit Pro', () => {
    const records = { ...buildUsageRecords({ newQuestions: 80 }), ...PRO_RECORDS };

    expect(startQuiz({ records }).submitAnswerAtIndex(0)).toBe('saved');
  });

  it('reveals exactly the seen questions and 30 new ones a date, for any sequence', () => {
    const step = fc.record({
      id: fc.constantFrom(...QUESTION_IDS.slice(0, 150)),
      delayMinutes: fc.nat(30),
    });
    const property = fc.property(fc.array(step, { minLength: 100, maxLength: 200 }), (steps) => {
      jest.setSystemTime(NOW);
      const { store } = loadTestStore();
      const firstSeenDateById = new Map<string, string>();
      for (const { id, delayMinutes } of steps) {
        jest.advanceTimersByTime(delayMinutes * 60_000);
        const today = getDateKey(Date.now());
        const usedCount = [...firstSeenDateById.values()].filter((date) => date === today).length;
        if (usedCount < 30 && !firstSeenDateById.has(id)) firstSeenDateById.set(id, today);

        expect(store.dispatch(revealItem(id))).toBe(
          firstSeenDateById.has(id) ? 'saved' : 'blocked',
        );
      }
    });
    fc.assert(property, { seed: 2027, numRuns: 40 });
  });
});

describe('saving', () => {
  function countAnswerWrites(storedRecordCount: number) {
    const progressList = range(storedRecordCount).map((index) =>
      buildSeenProgress({ itemId: `q0-${index}` }),
    );
    const { services, submitAnswerAtIndex } = startQuiz({
      records: buildProgressRecords(...progressList),
    });
    const setSpy = jest.spyOn(services.keyValueStore, 'set');
    submitAnswerAtIndex(0);
    return setSpy.mock.calls.length;
  }

  function loadAnswerCounts(keyValueStore) {
    const state = loadTestStore({ keyValueStore }).store.getState();
    const { sessions, progress, usage } = state.records;
    return [
      sessions.first().answers.length,
      progress.size,
      usage.first().answerCount,
      selectOverallTotals(state).answerCount,
    ].join();
  }

  it('writes as many keys with 100 stored records as with 14,000', () => {
    expect([countAnswerWrites(100), countAnswerWrites(14_000)]).toEqual([9, 9]);
  });

  it('saves the next cursor with the answer, so that Next writes nothing', () => {
    const { store, services, submitAnswerAtIndex, getRecords } = startQuiz();
    submitAnswerAtIndex(0);
    const setSpy = jest.spyOn(services.keyValueStore, 'set');

    store.dispatch(advanceSession(getRecords().sessions.first().id));

    expect(setSpy).not.toHaveBeenCalled();
  });

  it('keeps all or none of answer 5 after a kill at any write', () => {
    const keyValueStore = createMemoryStore();
    const { submitAnswerAtIndex } = startQuiz({ keyValueStore });
    range(4).forEach((index) => submitAnswerAtIndex(index));

    const snapshots = captureStorageSnapshots(keyValueStore, () => submitAnswerAtIndex(4));

    expect(new Set(snapshots.map(loadAnswerCounts))).toEqual(new Set(['4,4,4,4', '5,5,5,5']));
  });

  it('changes no record when the write fails', () => {
    const { services, submitAnswerAtIndex, getRecords } = startQuiz();
    simulateFullStorage(services.keyValueStore);

    submitAnswerAtIndex(0);

    expect(getRecords().progress.size).toBe(0);
  });

  it('sets the storage status to writeFailed when the write fails', () => {
    const { store, services, submitAnswerAtIndex } = startQuiz();
    simulateFullStorage(services.keyValueStore);

    submitAnswerAtIndex(0);

    expect(selectStorageStatus(store.getState())).toBe('writeFailed');
  });
});
