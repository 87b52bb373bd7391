import { range } from 'es-toolkit';

import type { MockSession } from '../../src/domain/mockExam';
import { buildAnswer, buildSession, parseTime } from './builders';
import { buildQuestion } from './testContent';

export const MOCK_ID = 'mock-1';
export const ENDS_AT = parseTime('2027-05-10T14:00');
export const KEY_INDEX = 1;
export const DISTRACTOR_INDEX = 0;

/** Eight four-choice questions from each of areas 1–4 and seven from each of 5–8, from `q1-002` on. */
export const MOCK_ITEM_IDS = range(1, 9).flatMap((areaId) =>
  range(areaId <= 4 ? 8 : 7).map((index) => buildQuestion(areaId, 2 * (index + 1)).id),
);

/** Ungraded answers: the key for the first `correctCount` questions, then `wrongCount` distractors. */
export function buildMockAnswers(correctCount: number, wrongCount = 0) {
  return MOCK_ITEM_IDS.slice(0, correctCount + wrongCount).map((itemId, index) =>
    buildAnswer({
      itemId,
      chosen: index < correctCount ? KEY_INDEX : DISTRACTOR_INDEX,
      correct: false,
    }),
  );
}

/** An unscored exam that started at `NOW`. */
function buildMockSession(fields: Partial<MockSession> = {}): MockSession {
  return {
    ...buildSession({ id: MOCK_ID, kind: 'mock', itemIds: MOCK_ITEM_IDS }),
    endsAt: ENDS_AT,
    ...fields,
  };
}

export function buildMockRecords(fields: Partial<MockSession> = {}) {
  return { sessions: { [MOCK_ID]: buildMockSession(fields) } };
}
