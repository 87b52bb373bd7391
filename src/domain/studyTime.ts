import { sum } from 'es-toolkit/math/sum';

import type { Session } from './session';

const MAX_STUDY_MS_PER_QUESTION = 5 * 60 * 1000;

/** Adds time on one question, up to its cumulative cap. */
export function addStudyTime(session: Session, itemId: string, elapsedMs: number): Session {
  const studyMs = (session.studyMsByItemId[itemId] ?? 0) + elapsedMs;
  return {
    ...session,
    studyMsByItemId: {
      ...session.studyMsByItemId,
      [itemId]: Math.min(studyMs, MAX_STUDY_MS_PER_QUESTION),
    },
  };
}

export function getStudySeconds(session: Session): number {
  return Math.floor(sum(Object.values(session.studyMsByItemId)) / 1000);
}
