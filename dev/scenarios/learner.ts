import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { toMerged } from 'es-toolkit';

import { getItemKind, type Catalog } from '../../src/content/catalog';
import { applyGrade } from '../../src/domain/allowance';
import type { ItemKind } from '../../src/domain/items';
import { applyAnswer, createProgress, isDue, type Progress } from '../../src/domain/progress';
import { shuffleItems, type Random } from '../../src/domain/random';
import { addAnswer, createSession, type Session, type SessionPlan } from '../../src/domain/session';
import { DEFAULT_STUDY_SETTINGS } from '../../src/domain/settings';
import { addTotals, EMPTY_STATS } from '../../src/domain/statistics';
import { getDateKey } from '../../src/domain/time';
import { createUsage, type DailyUsage } from '../../src/domain/usage';
import { MAIN_ID, type RecordChanges } from '../../src/storage/collections';

const ACCURACY = 0.82;
const SECONDS_PER_ANSWER = 24;

export type ScenarioContext = Readonly<{ catalog: Catalog; now: number; random: Random }>;

/** Returns the stored records of a prepared learner. */
export type Scenario = (context: ScenarioContext) => RecordChanges;

/** Merges the records of `scenarios` field by field. A later scenario overrides an earlier one. */
export function combineScenarios(...scenarios: Scenario[]): Scenario {
  return (context) =>
    scenarios.map((scenario) => scenario(context)).reduce((a, b) => toMerged(a, b), {});
}

type HistoryOptions = Readonly<{
  firstDayAgo: number;
  lastDayAgo: number;
  newItemsPerDay: Readonly<Record<ItemKind, number>>;
}>;

/** A learner who answered every due item and some new ones on each day of a past period. */
export function withHistory({ firstDayAgo, lastDayAgo, newItemsPerDay }: HistoryOptions): Scenario {
  return ({ catalog, now, random }) => {
    const progress: Record<string, Progress> = {};
    const usage: Record<string, DailyUsage> = {};
    let stats = EMPTY_STATS;
    const newQuestions = shuffleItems(catalog.questions, random).map(({ id }) =>
      createProgress(id, 'question'),
    );
    const newCards = shuffleItems(catalog.flashcards, random).map(({ id }) =>
      createProgress(id, 'card'),
    );

    for (let daysAgo = firstDayAgo; daysAgo >= lastDayAgo; daysAgo -= 1) {
      const studiedAt = subDays(now, daysAgo).getTime();
      const date = getDateKey(studiedAt);
      const items = [
        ...Object.values(progress).filter((item) => isDue(item, studiedAt)),
        ...newQuestions.splice(0, newItemsPerDay.question),
        ...newCards.splice(0, newItemsPerDay.card),
      ];
      for (const item of items) {
        const correct = random() < ACCURACY;
        const time = { now: studiedAt - Math.round(random() * 1000), resetAt: 0 };
        const graded = applyGrade(
          { progress: item, usage: usage[date] ?? createUsage(date) },
          correct,
          time,
        );
        progress[item.itemId] = graded.progress;
        usage[date] = graded.usage;
        if (item.itemKind === 'card') continue;
        stats = addTotals(stats, 'scenario', {
          studySeconds: SECONDS_PER_ANSWER,
          answerCount: 1,
          correctCount: Number(correct),
        });
      }
    }
    return { progress, usage, stats: { [MAIN_ID]: stats } };
  };
}

/** Questions or cards that were answered with `results` ten days ago. */
export function withAnswers(itemIds: readonly string[], results: readonly boolean[]): Scenario {
  return ({ catalog, now }) => {
    const time = { now: subDays(now, 10).getTime(), resetAt: 0 };
    const progressList = itemIds.map((id) =>
      results.reduce(
        (progress, correct) => applyAnswer(progress, correct, time),
        createProgress(id, getItemKind(catalog, id)),
      ),
    );
    return {
      progress: Object.fromEntries(progressList.map((progress) => [progress.itemId, progress])),
    };
  };
}

export function withUsageToday(fields: Partial<DailyUsage>): Scenario {
  return ({ now }) => {
    const date = getDateKey(now);
    return { usage: { [date]: { ...createUsage(date), updatedAt: now, ...fields } } };
  };
}

export function withExamDate(dayOffset: number): Scenario {
  return ({ now }) => {
    const examDate = getDateKey(addDays(now, dayOffset));
    return {
      settings: { [MAIN_ID]: { ...DEFAULT_STUDY_SETTINGS, examDate, examDateUpdatedAt: now } },
    };
  };
}

export function withPro(): Scenario {
  return ({ now }) => ({
    entitlement: { [MAIN_ID]: { pro: true, source: 'store', verifiedAt: now } },
  });
}

/** Returns a session that was started an hour ago and paused after `answerCount` correct answers. */
function buildPausedSession(
  { catalog, now, random }: ScenarioContext,
  plan: SessionPlan,
  answerCount: number,
): Session {
  const time = { now: subHours(now, 1).getTime(), resetAt: 0 };
  const session = createSession(plan, {
    id: `scenario-${plan.kind}`,
    contentVersion: catalog.contentVersion,
    hasChoices: (itemId) => catalog.findQuestion(itemId)?.type === 'choice',
    random,
    time,
  });
  const answers = plan.itemIds.slice(0, answerCount).map((itemId) => {
    const question = catalog.findQuestion(itemId);
    const chosen = question?.type === 'choice' ? question.answerIndex : true;
    return { itemId, chosen, correct: true, ms: SECONDS_PER_ANSWER * 1000, newlyMastered: false };
  });
  return {
    ...answers.reduce((current, answer) => addAnswer(current, answer, time), session),
    state: 'paused',
  };
}

export function withPausedSession(
  createPlan: (catalog: Catalog) => SessionPlan,
  answerCount: number,
): Scenario {
  return (context) => {
    const session = buildPausedSession(context, createPlan(context.catalog), answerCount);
    return { sessions: { [session.id]: session } };
  };
}
