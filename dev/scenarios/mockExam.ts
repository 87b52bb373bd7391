import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay } from 'date-fns/constants';
import { subMinutes } from 'date-fns/subMinutes';
import { keyBy } from 'es-toolkit';

import type { Catalog } from '../../src/content/catalog';
import type { ChoiceQuestion } from '../../src/content/types';
import {
  getMockEndsAt,
  MOCK_EXAM,
  setMockAnswer,
  type MockSession,
} from '../../src/domain/mockExam';
import { pickMockQuestionIds } from '../../src/domain/mockQuestions';
import { scoreSession } from '../../src/domain/mockResult';
import { shuffleItems } from '../../src/domain/random';
import { createSession } from '../../src/domain/session';
import { getDateKey } from '../../src/domain/time';
import { addAnswerCount, createUsage, type DailyUsage } from '../../src/domain/usage';
import {
  combineScenarios,
  withPro,
  withUsageToday,
  type Scenario,
  type ScenarioContext,
} from './learner';

const MINUTES_UNTIL_SUBMISSION = 85;

type ExamOptions = Readonly<{
  startedMinutesAgo: number;
  correctCount: number;
  answeredCount?: number;
  flaggedIndexes?: readonly number[];
  /** Selects the question at which the exam resumes, in place of the first unanswered one. */
  isCurrent?: (question: ChoiceQuestion) => boolean;
}>;

function listQuestions(catalog: Catalog, itemIds: readonly string[]): ChoiceQuestion[] {
  return itemIds.map(catalog.getQuestion).filter((question) => question.type === 'choice');
}

function buildExam({ catalog, now, random }: ScenarioContext, options: ExamOptions): MockSession {
  const {
    startedMinutesAgo,
    correctCount,
    answeredCount = MOCK_EXAM.questionCount,
    flaggedIndexes = [],
    isCurrent = () => false,
  } = options;
  const time = { now: subMinutes(now, startedMinutesAgo).getTime(), resetAt: 0 };
  const itemIds = pickMockQuestionIds(catalog.questions, [], random);
  let session = createSession(
    { kind: 'mock', source: { type: 'allAreas' }, itemIds },
    {
      id: `scenario-mock-${startedMinutesAgo}`,
      contentVersion: catalog.contentVersion,
      hasChoices: () => true,
      random,
      time,
    },
  );
  const answeredQuestions = listQuestions(catalog, itemIds.slice(0, answeredCount));
  shuffleItems(answeredQuestions, random).forEach(({ id, answerIndex, choices }, index) => {
    const chosen = index < correctCount ? answerIndex : (answerIndex + 1) % choices.length;
    session = setMockAnswer(session, id, chosen, time);
  });
  const currentIndex = listQuestions(catalog, itemIds).findIndex(isCurrent);
  return {
    ...session,
    cursor: currentIndex >= 0 ? currentIndex : Math.min(answeredCount, itemIds.length - 1),
    flaggedItemIds: itemIds.filter((_itemId, index) => flaggedIndexes.includes(index)),
    endsAt: getMockEndsAt(time.now),
  };
}

function buildFreeExamUsage({ startedAt }: MockSession): DailyUsage {
  return { ...createUsage(getDateKey(startedAt)), freeMockAt: startedAt };
}

function withUnscoredExam(options: ExamOptions): Scenario {
  return (context) => {
    const session = buildExam(context, options);
    const usage = buildFreeExamUsage(session);
    return { sessions: { [session.id]: session }, usage: { [usage.date]: usage } };
  };
}

function withScoredExam(options: ExamOptions): Scenario {
  return (context) => {
    const exam = buildExam(context, options);
    const time = {
      now: addMinutes(exam.startedAt, MINUTES_UNTIL_SUBMISSION).getTime(),
      resetAt: 0,
    };
    const questions = listQuestions(context.catalog, exam.itemIds);
    const { session, progressList } = scoreSession(exam, questions, new Map(), time);
    const usage = addAnswerCount(buildFreeExamUsage(exam), progressList.length, time);
    return {
      sessions: { [session.id]: session },
      progress: keyBy(progressList, ({ itemId }) => itemId),
      usage: { [usage.date]: usage },
    };
  };
}

/** A failed and a passed exam, with no cooldown left. Combine it before a study history, which then overrides its Progress. */
export function withPastMockResults(): Scenario {
  return combineScenarios(
    withScoredExam({
      startedMinutesAgo: 15 * minutesInDay,
      correctCount: 37,
      answeredCount: 56,
      flaggedIndexes: [57, 58],
    }),
    withScoredExam({ startedMinutesAgo: 8 * minutesInDay, correctCount: 44 }),
  );
}

const runningExam = combineScenarios(
  withPastMockResults(),
  withUnscoredExam({
    startedMinutesAgo: 36,
    correctCount: 17,
    answeredCount: 22,
    flaggedIndexes: [4, 10],
  }),
);

export const MOCK_EXAM_SCENARIOS = {
  mockHistory: withPastMockResults(),
  mockCooldown: combineScenarios(
    withPastMockResults(),
    withScoredExam({ startedMinutesAgo: minutesInDay, correctCount: 42 }),
  ),
  mockRunning: runningExam,
  mockRunningPro: combineScenarios(runningExam, withPro()),
  mockColorOptions: withUnscoredExam({
    startedMinutesAgo: 70,
    correctCount: 45,
    isCurrent: ({ choiceSwatches }) => choiceSwatches !== undefined,
  }),
  mockLastMinutes: withUnscoredExam({ startedMinutesAgo: 116, correctCount: 47 }),
  mockExpired: withUnscoredExam({ startedMinutesAgo: 180, correctCount: 39, answeredCount: 55 }),
  mockPerfect: withScoredExam({ startedMinutesAgo: minutesInDay, correctCount: 60 }),
  mockAllowanceUsed: combineScenarios(withPastMockResults(), withUsageToday({ newQuestions: 30 })),
} satisfies Record<string, Scenario>;
