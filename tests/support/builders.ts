import { keyBy } from 'es-toolkit';

import { createProgress, type Progress } from '../../src/domain/progress';
import { createSession, type Session, type SessionAnswer } from '../../src/domain/session';
import { createUsage, type DailyUsage } from '../../src/domain/usage';

/** Parses a local time in Asia/Tokyo, such as `2027-05-10T12:00`. */
export function parseTime(localTime: string) {
  return new Date(`${localTime}+09:00`).getTime();
}

/** A Monday. */
export const NOW = parseTime('2027-05-10T12:00');
export const EDIT_TIME = { now: NOW, resetAt: 0 };
export const PRO_RECORDS = {
  entitlement: { main: { pro: true, source: 'store', verifiedAt: NOW } },
} as const;

export function buildProgress(fields: Partial<Progress> = {}): Progress {
  const itemId = fields.itemId ?? 'q1-001';
  return { ...createProgress(itemId, itemId.startsWith('c') ? 'card' : 'question'), ...fields };
}

/** Answered correctly once, on 9 May, and due on 12 May. */
export function buildSeenProgress(fields: Partial<Progress> = {}): Progress {
  const answeredAt = parseTime('2027-05-09T12:00');
  return buildProgress({
    consecutiveCorrect: 1,
    totalAttempts: 1,
    totalCorrect: 1,
    srStage: 1,
    dueAt: parseTime('2027-05-12T12:00'),
    firstSeenAt: answeredAt,
    updatedAt: answeredAt,
    ...fields,
  });
}

export function buildMasteredProgress(fields: Partial<Progress> = {}): Progress {
  return buildSeenProgress({
    consecutiveCorrect: 3,
    mastered: true,
    totalAttempts: 3,
    totalCorrect: 3,
    srStage: 3,
    ...fields,
  });
}

export function buildUsage(fields: Partial<DailyUsage> = {}): DailyUsage {
  return { ...createUsage('2027-05-10'), ...fields };
}

export function buildAnswer(fields: Partial<SessionAnswer> = {}): SessionAnswer {
  return { itemId: 'q1-001', chosen: true, correct: true, ms: 0, newlyMastered: false, ...fields };
}

export function buildSession(fields: Partial<Session> = {}): Session {
  const session = createSession(
    { kind: 'short', source: { type: 'allAreas' }, itemIds: ['q1-001', 'q1-002', 'q1-003'] },
    {
      id: 'session-1',
      contentVersion: 1,
      hasChoices: () => false,
      random: Math.random,
      time: EDIT_TIME,
    },
  );
  return { ...session, ...fields };
}

export function buildProgressMap(...progressList: Progress[]) {
  return new Map(progressList.map((progress) => [progress.itemId, progress]));
}

export function buildProgressRecords(...progressList: Progress[]) {
  return { progress: keyBy(progressList, ({ itemId }) => itemId) };
}

export function buildUsageRecords(fields: Partial<DailyUsage>) {
  const usage = buildUsage(fields);
  return { usage: { [usage.date]: usage } };
}
