import { addDays } from 'date-fns/addDays';

import { mergeProgress } from './merge';
import { getIntervalDays, MASTERY_CORRECT_COUNT, MAX_STAGE, type Progress } from './progress';

function appendAnswers(base: Progress, local: Progress): Progress {
  // Two devices can score one mock exam, and then `base` already counts that answer.
  const hasSharedAnswer = local.lastMockId !== null && local.lastMockId === base.lastMockId;
  const attemptCount = local.totalAttempts - (hasSharedAnswer ? 1 : 0);
  if (attemptCount === 0 || local.dueAt === null) return base;

  const progress = {
    ...local,
    totalAttempts: base.totalAttempts + attemptCount,
    totalCorrect: base.totalCorrect + Math.min(local.totalCorrect, attemptCount),
    lastMockId: local.lastMockId ?? base.lastMockId,
    updatedAt: Math.max(local.updatedAt, base.updatedAt + 1),
  };
  // A wrong answer resets `consecutiveCorrect` and `srStage`, so `base` has no effect on them.
  if (local.totalCorrect < local.totalAttempts) return progress;

  const consecutiveCorrect = base.consecutiveCorrect + attemptCount;
  const srStage = Math.min(base.srStage + attemptCount, MAX_STAGE);
  const addedDays = getIntervalDays(srStage) - getIntervalDays(local.srStage);
  return {
    ...progress,
    consecutiveCorrect,
    mastered: consecutiveCorrect >= MASTERY_CORRECT_COUNT,
    srStage,
    dueAt: addDays(local.dueAt, addedDays).getTime(),
  };
}

/** Applies the edits in `local`, a record that restarted from `createProgress`, on top of `base`. */
export function rebaseProgress(local: Progress, base: Progress): Progress {
  const { bookmarked, bookmarkUpdatedAt, firstSeenAt } = mergeProgress(local, base);
  return { ...appendAnswers(base, local), bookmarked, bookmarkUpdatedAt, firstSeenAt };
}
