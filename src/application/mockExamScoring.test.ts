import {
  buildMasteredProgress,
  buildProgressRecords,
  buildSeenProgress,
  NOW,
  parseTime,
} from '../../tests/support/builders';
import {
  buildMockAnswers,
  buildMockRecords,
  DISTRACTOR_INDEX,
  ENDS_AT,
  MOCK_ID,
} from '../../tests/support/mockExamBuilders';
import { captureStorageSnapshots } from '../../tests/support/storage';
import { buildContent, buildQuestion } from '../../tests/support/testContent';
import { loadTestStore, type TestOptions } from '../../tests/support/testServices';
import { loadAppStore } from './launch';
import { scoreExpiredMockExams, scoreMockExam } from './mockExamThunks';
import { selectMockResults } from './selectors/mockExam';
import { selectQuestionAllowance, selectReviewSets } from './selectors/questions';
import { selectProgressById, selectStats, selectUsageAt } from './selectors/records';
import { selectOverallTotals } from './selectors/statistics';

function loadExam(correctCount: number, wrongCount = 0, options: TestOptions = {}) {
  const examRecords = buildMockRecords({ answers: buildMockAnswers(correctCount, wrongCount) });
  return loadTestStore({ ...options, records: { ...examRecords, ...options.records } });
}

function getScoredState(...parameters: Parameters<typeof loadExam>) {
  const { store } = loadExam(...parameters);
  store.dispatch(scoreMockExam(MOCK_ID));
  return store.getState();
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

describe('an exam with 30 correct, 10 wrong and 20 blank', () => {
  it('scores 30 of 60', () => {
    expect(selectMockResults(getScoredState(30, 10))).toMatchObject([
      { id: 'mock-1', score: 30, total: 60, percent: 50 },
    ]);
  });

  it('scores each area', () => {
    const [{ perArea }] = selectMockResults(getScoredState(30, 10));

    expect(perArea.map(({ correct, total }) => `${correct}/${total}`).join(' ')).toBe(
      '8/8 8/8 8/8 6/8 0/7 0/7 0/7 0/7',
    );
  });

  it('counts 40 attempts', () => {
    expect(selectOverallTotals(getScoredState(30, 10)).answerCount).toBe(40);
  });

  it('puts 10 questions in Wrong', () => {
    expect(selectReviewSets(getScoredState(30, 10)).wrong).toHaveLength(10);
  });

  it('leaves the mastery of a blank unchanged', () => {
    const progress = buildMasteredProgress({ itemId: 'q8-002' });

    const state = getScoredState(30, 10, { records: buildProgressRecords(progress) });

    expect(selectProgressById(state).get('q8-002')).toEqual(progress);
  });

  it('spends no allowance', () => {
    expect(selectQuestionAllowance(getScoredState(30, 10))).toBe(30);
  });

  it('adds nothing to totalsByDevice', () => {
    expect(selectStats(getScoredState(30, 10)).totalsByDevice).toEqual({});
  });
});

describe('scoreMockExam', () => {
  it.each([
    [42, true],
    [41, false],
  ])('with %i correct sets passed to %s', (correctCount, expectedPassed) => {
    expect(selectMockResults(getScoredState(correctCount))[0].passed).toBe(expectedPassed);
  });

  it('masters a question on its third consecutive correct answer', () => {
    const records = buildProgressRecords(
      buildSeenProgress({ itemId: 'q1-002', consecutiveCorrect: 2 }),
    );

    const state = getScoredState(1, 0, { records });

    expect(selectProgressById(state).get('q1-002').mastered).toBe(true);
  });

  it('skips an item whose lastMockId is this exam', () => {
    const records = buildProgressRecords(
      buildSeenProgress({ itemId: 'q1-002', lastMockId: MOCK_ID }),
    );

    const state = getScoredState(3, 0, { records });

    expect(selectProgressById(state).get('q1-002').totalAttempts).toBe(1);
    expect(selectUsageAt(state, NOW).answerCount).toBe(2);
  });

  it('grades against a corrected answerIndex', () => {
    const questions = [{ ...buildQuestion(1, 2), answerIndex: DISTRACTOR_INDEX }];

    const state = getScoredState(0, 1, { content: buildContent({ questions }) });

    expect(selectMockResults(state)[0].score).toBe(1);
  });

  it('omits a removed question from the score and the total', () => {
    const questions = buildContent().questions.filter(({ id }) => id !== 'q1-002');

    const state = getScoredState(3, 0, { content: buildContent({ questions }) });

    expect(selectMockResults(state)).toMatchObject([{ score: 2, total: 59 }]);
  });

  it('fails an exam whose questions were all removed', () => {
    const state = getScoredState(3, 0, { content: buildContent({ questions: [] }) });

    expect(selectMockResults(state)).toMatchObject([{ total: 0, percent: 0, passed: false }]);
  });

  it('saves all or none when the app is killed after any write', () => {
    const { store, services } = loadExam(3, 0);

    const snapshots = captureStorageSnapshots(services.keyValueStore, () =>
      store.dispatch(scoreMockExam(MOCK_ID)),
    );

    const summaries = snapshots.map((keyValueStore) => {
      const state = loadAppStore({ ...services, keyValueStore }).getState();
      return [
        selectMockResults(state).length,
        selectProgressById(state).size,
        selectUsageAt(state, NOW).answerCount,
      ].join();
    });
    expect(new Set(summaries)).toEqual(new Set(['0,0,0', '1,3,3']));
  });
});

describe('scoreExpiredMockExams', () => {
  it.each([
    ['before endsAt', ENDS_AT - 1, []],
    ['at endsAt', ENDS_AT, ['mock-1']],
    ['more than a day before endsAt', parseTime('2027-05-01T12:00'), ['mock-1']],
  ])('returns the scored ids %s', (_title, now, expectedIds) => {
    const { store } = loadExam(3);
    jest.setSystemTime(now);

    expect(store.dispatch(scoreExpiredMockExams())).toEqual(expectedIds);
  });

  it('dates the answers at endsAt when it runs days later', () => {
    const { store } = loadExam(3);
    jest.setSystemTime(parseTime('2027-05-15T09:00'));

    store.dispatch(scoreExpiredMockExams());

    expect(selectProgressById(store.getState()).get('q1-002')).toMatchObject({
      firstSeenAt: parseTime('2027-05-10T14:00'),
      dueAt: parseTime('2027-05-13T14:00'),
    });
    expect(selectUsageAt(store.getState(), ENDS_AT).answerCount).toBe(3);
  });

  it.each([
    ['submission', [scoreMockExam(MOCK_ID), scoreExpiredMockExams()]],
    ['expiry', [scoreExpiredMockExams(), scoreMockExam(MOCK_ID)]],
  ])('applies each answer once when both happen at endsAt, %s first', (_title, thunks) => {
    const { store } = loadExam(3);
    jest.setSystemTime(ENDS_AT);

    thunks.forEach((thunk) => store.dispatch(thunk));

    expect(selectMockResults(store.getState())).toHaveLength(1);
    expect(selectProgressById(store.getState()).get('q1-002').totalAttempts).toBe(1);
    expect(selectUsageAt(store.getState(), ENDS_AT).answerCount).toBe(3);
  });
});
