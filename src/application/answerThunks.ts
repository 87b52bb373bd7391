import { applyGrade, applyReveal, canReveal, type ItemRecords } from '../domain/allowance';
import { applyDailyGoal } from '../domain/dailyGoal';
import { isNew, setBookmark } from '../domain/progress';
import { addAnswer, findAnswer, type Session, type SessionAnswer } from '../domain/session';
import { advanceCursor } from '../domain/sessionStep';
import { addTotals } from '../domain/statistics';
import type { EditTime } from '../domain/time';
import { MAIN_ID, type RecordChanges } from '../storage/collections';
import { getEditTime, saveAndQueueRecords } from './recordThunks';
import {
  selectProgressOrDefault,
  selectRemainingAllowance,
  selectStats,
  selectStudySettings,
  selectUsageAt,
} from './selectors/records';
import { selectSession } from './selectors/sessions';
import type { AppThunk, RootState } from './store';

/**
 * - `saved`: storage holds the answer or the reveal, which for a seen item needs no write.
 * - `blocked`: the item is new and the allowance is used up.
 * - `ignored`: the session is missing, the item is already answered, or the write failed.
 */
type StudyOutcome = 'saved' | 'blocked' | 'ignored';

type ItemResponse = Pick<SessionAnswer, 'itemId' | 'chosen' | 'correct'>;
type GradedItem = Readonly<{ session: Session; itemChanges: RecordChanges }>;

/** Returns `null` when the allowance does not permit revealing the item. */
function selectRevealableRecords(
  state: RootState,
  itemId: string,
  now: number,
): ItemRecords | null {
  const progress = selectProgressOrDefault(state, itemId);
  if (!canReveal(progress, selectRemainingAllowance(state, progress.itemKind, now))) return null;
  return { progress, usage: selectUsageAt(state, now) };
}

function getItemChanges({ progress, usage }: ItemRecords): RecordChanges {
  return { progress: { [progress.itemId]: progress }, usage: { [usage.date]: usage } };
}

/** Grades a question or card of `session`. Returns `null` when the allowance blocks it. */
export function gradeItem(
  state: RootState,
  session: Session,
  response: ItemResponse,
  time: EditTime,
): GradedItem | null {
  const records = selectRevealableRecords(state, response.itemId, time.now);
  if (!records) return null;
  const gradedRecords = applyGrade(records, response.correct, time);
  const answer = {
    ...response,
    ms: session.studyMsByItemId[response.itemId] ?? 0,
    newlyMastered: gradedRecords.progress.mastered && !records.progress.mastered,
  };
  const answeredSession = addAnswer(session, answer, time);
  const { dailyGoal } = selectStudySettings(state);
  return {
    session: applyDailyGoal(answeredSession, gradedRecords.usage, dailyGoal, time.now),
    itemChanges: getItemChanges(gradedRecords),
  };
}

/** Call before showing the answer of a question or the back of a card. */
export function revealItem(itemId: string): AppThunk<StudyOutcome> {
  return (dispatch, getState, { clock }) => {
    const time = getEditTime(getState(), clock);
    const records = selectRevealableRecords(getState(), itemId, time.now);
    if (!records) return 'blocked';
    if (!isNew(records.progress)) return 'saved';
    return dispatch(saveAndQueueRecords(getItemChanges(applyReveal(records, time))))
      ? 'saved'
      : 'ignored';
  };
}

/** Grades a question of a practice session, at most once. */
export function submitAnswer(
  sessionId: string,
  itemId: string,
  chosen: SessionAnswer['chosen'],
): AppThunk<StudyOutcome> {
  return (dispatch, getState, { clock, deviceId }) => {
    const state = getState();
    const session = selectSession(state, sessionId);
    if (!session || findAnswer(session, itemId)) return 'ignored';

    const question = state.catalog.getQuestion(itemId);
    const correct = chosen === (question.type === 'choice' ? question.answerIndex : true);
    const graded = gradeItem(
      state,
      session,
      { itemId, chosen, correct },
      getEditTime(state, clock),
    );
    if (!graded) return 'blocked';

    const increment = { answerCount: 1, correctCount: correct ? 1 : 0 };
    const changes = {
      ...graded.itemChanges,
      sessions: { [sessionId]: advanceCursor(graded.session, state.catalog.hasItem) },
      stats: { [MAIN_ID]: addTotals(selectStats(state), deviceId, increment) },
    };
    return dispatch(saveAndQueueRecords(changes)) ? 'saved' : 'ignored';
  };
}

export function toggleBookmark(itemId: string): AppThunk {
  return (dispatch, getState, { clock }) => {
    const progress = selectProgressOrDefault(getState(), itemId);
    const time = getEditTime(getState(), clock);
    dispatch(
      saveAndQueueRecords({
        progress: { [itemId]: setBookmark(progress, !progress.bookmarked, time) },
      }),
    );
  };
}
