import { groupBy } from 'es-toolkit/array/groupBy';
import { keyBy } from 'es-toolkit/array/keyBy';

import { MOCK_EXAM, type MockSession } from './mockExam';
import { applyAnswer, createProgress, type Progress, type ProgressLookup } from './progress';
import { findAnswer, type AreaScore, type MockResult, type Session } from './session';
import type { EditTime } from './time';

const MAX_WEAK_AREA_COUNT = 2;

/** The fields of a four-choice question that scoring reads. */
type AnswerKey = Readonly<{ id: string; areaId: number; answerIndex: number }>;

type MockScoring = Readonly<{
  session: Session;
  /** The Progress records that the answers changed. */
  progressList: readonly Progress[];
  /** The time at which the answers are dated: no later than `endsAt`. */
  answerTime: EditTime;
}>;

/** Returns the lowest passing score out of `total` questions. */
export function getPassScore(total: number): number {
  return Math.max(1, Math.ceil((total * MOCK_EXAM.passPercent) / 100));
}

/** Returns the lowest two areas under the pass mark, the lowest first. */
export function getWeakAreaIds(perArea: readonly AreaScore[]): number[] {
  return perArea
    .filter(({ correct, total }) => correct < getPassScore(total))
    .sort((a, b) => a.correct / a.total - b.correct / b.total)
    .slice(0, MAX_WEAK_AREA_COUNT)
    .map(({ areaId }) => areaId);
}

function createResult(
  session: Session,
  answerKeys: readonly AnswerKey[],
  finishedAt: number,
): MockResult {
  const countCorrect = (keys: readonly AnswerKey[]): number =>
    keys.filter(({ id }) => findAnswer(session, id)?.correct).length;
  const score = countCorrect(answerKeys);
  const total = answerKeys.length;
  return {
    id: session.id,
    sessionId: session.id,
    score,
    total,
    percent: total === 0 ? 0 : Math.round((100 * score) / total),
    passed: score >= getPassScore(total),
    perArea: Object.entries(groupBy(answerKeys, ({ areaId }) => areaId)).map(([areaId, keys]) => ({
      areaId: Number(areaId),
      correct: countCorrect(keys),
      total: keys.length,
    })),
    finishedAt,
  };
}

/** Skips blanks, and items whose `lastMockId` shows that another device has applied this exam. */
function applyMockAnswers(
  session: Session,
  answerKeys: readonly AnswerKey[],
  progressById: ProgressLookup,
  time: EditTime,
): Progress[] {
  return answerKeys.flatMap(({ id }) => {
    const answer = findAnswer(session, id);
    const progress = progressById.get(id) ?? createProgress(id, 'question');
    if (!answer || progress.lastMockId === session.id) return [];
    return [{ ...applyAnswer(progress, answer.correct, time), lastMockId: session.id }];
  });
}

/**
 * Scores `session` against `answerKeys`, its questions that are in the current bundle. The session's
 * `updatedAt` is unchanged, so that the copy with the latest answer wins a merge.
 */
export function scoreSession(
  session: MockSession,
  answerKeys: readonly AnswerKey[],
  progressById: ProgressLookup,
  time: EditTime,
): MockScoring {
  const answerTime = { ...time, now: Math.min(time.now, session.endsAt) };
  const answerKeyById = keyBy(answerKeys, ({ id }) => id);
  const answers = session.answers.map((answer) => ({
    ...answer,
    correct: answer.chosen === answerKeyById[answer.itemId]?.answerIndex,
  }));
  const gradedSession = { ...session, answers };
  const result = createResult(gradedSession, answerKeys, answerTime.now);
  return {
    session: { ...gradedSession, state: 'finished', result },
    progressList: applyMockAnswers(gradedSession, answerKeys, progressById, answerTime),
    answerTime,
  };
}
