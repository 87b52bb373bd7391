import { maxBy, sumBy } from 'es-toolkit';

import type { Catalog } from '../../src/content/catalog';
import type { ChoiceQuestion, Question } from '../../src/content/types';
import type { QuestionType } from '../../src/domain/items';
import type { SessionKind } from '../../src/domain/session';
import { MAIN_ID } from '../../src/storage/collections';
import {
  combineScenarios,
  withAnswers,
  withExamDate,
  withHistory,
  withPausedSession,
  withPro,
  withUsageToday,
  type Scenario,
} from './learner';
import { withPastMockResults } from './mockExam';

const NEW_ITEMS_PER_DAY = { question: 14, card: 5 };

const monthOfHistory = withHistory({
  firstDayAgo: 34,
  lastDayAgo: 1,
  newItemsPerDay: NEW_ITEMS_PER_DAY,
});

function withPausedQuiz(kind: SessionKind, subtopic: string, areaId: number): Scenario {
  const questionType: QuestionType = kind === 'recall' ? 'recall' : 'choice';
  return withPausedSession(
    (catalog) => ({
      kind,
      source:
        kind === 'short' ? { type: 'allAreas' } : { type: 'topic', topic: { areaId, subtopic } },
      itemIds: catalog
        .listSubtopicQuestions(subtopic)
        .filter(({ type }) => type === questionType)
        .slice(0, 10)
        .map(({ id }) => id),
    }),
    4,
  );
}

/** Makes the question with the highest `getRank` the only due one, so a short session opens on it. */
function withDueQuestion(getRank: (question: Question) => number, results = [false]): Scenario {
  return (context) => {
    const question = maxBy(context.catalog.questions, getRank);
    return withAnswers(question ? [question.id] : [], results)(context);
  };
}

function withDueChoiceQuestion(
  getRank: (question: ChoiceQuestion) => number,
  results?: boolean[],
): Scenario {
  return withDueQuestion(
    (question) => (question.type === 'choice' ? getRank(question) : -Infinity),
    results,
  );
}

function getChoicesLength({ choices }: ChoiceQuestion): number {
  return sumBy(choices, ({ ja, en }) => 2 * ja.length + en.length);
}

function listAreaQuestionIds({ questions }: Catalog, areaId: number): string[] {
  return questions.filter((question) => question.areaId === areaId).map(({ id }) => id);
}

export const returningLearner = combineScenarios(
  monthOfHistory,
  withUsageToday({ newQuestions: 8, newCards: 6, answerCount: 14 }),
);

const secondDay = withHistory({
  firstDayAgo: 1,
  lastDayAgo: 0,
  newItemsPerDay: { question: 10, card: 0 },
});

const examCandidate = combineScenarios(withPastMockResults(), returningLearner, withExamDate(38));

export const STUDY_SCENARIOS = {
  firstDay: () => ({}),
  returning: combineScenarios(examCandidate, withPausedQuiz('choice', 'pccs-hues', 2)),
  pro: combineScenarios(examCandidate, withPro()),
  nothingDue: secondDay,
  goalReached: withHistory({ firstDayAgo: 20, lastDayAgo: 0, newItemsPerDay: NEW_ITEMS_PER_DAY }),
  allDone: withHistory({
    firstDayAgo: 0,
    lastDayAgo: 0,
    newItemsPerDay: { question: 30, card: 0 },
  }),
  allowanceUsed: combineScenarios(
    monthOfHistory,
    withUsageToday({ newQuestions: 30, newCards: 20, answerCount: 50 }),
  ),
  allowanceUsedNothingDue: combineScenarios(
    secondDay,
    withUsageToday({ newQuestions: 30, answerCount: 10 }),
  ),
  allowanceLow: withUsageToday({ newQuestions: 23 }),
  allowanceReachedMidway: combineScenarios(
    withPausedQuiz('short', 'munsell', 2),
    withUsageToday({ newQuestions: 30 }),
  ),
  severalPaused: combineScenarios(
    returningLearner,
    withPausedQuiz('short', 'munsell', 2),
    withPausedQuiz('choice', 'pccs-hues', 2),
    withPausedQuiz('recall', 'nature-of-light', 1),
  ),
  backlog: withHistory({
    firstDayAgo: 40,
    lastDayAgo: 12,
    newItemsPerDay: { question: 28, card: 15 },
  }),
  wholeRange: combineScenarios(
    withHistory({ firstDayAgo: 120, lastDayAgo: 1, newItemsPerDay: { question: 8, card: 5 } }),
    () => ({
      stats: {
        [MAIN_ID]: {
          resetAt: 0,
          totalsByDevice: {
            scenario: { studySeconds: 444_300, answerCount: 128_450, correctCount: 128_400 },
          },
        },
      },
    }),
  ),
  areaMastered: (context) =>
    withAnswers(listAreaQuestionIds(context.catalog, 1), [true, true, true])(context),
  longStem: withDueChoiceQuestion(({ stem, figure }) => (figure ? stem.en.length : 0)),
  longOptions: withDueChoiceQuestion((question) =>
    question.choiceSwatches ? 0 : getChoicesLength(question),
  ),
  shortOptions: withDueChoiceQuestion((question) =>
    question.figure?.kind === 'hueCircle' ? -getChoicesLength(question) : -Infinity,
  ),
  colorOptions: withDueChoiceQuestion(({ choiceSwatches }) =>
    Number(choiceSwatches?.[0]?.length === 3),
  ),
  recallWithFigure: withDueQuestion(({ type, explanationFigure }) =>
    Number(type === 'recall' && explanationFigure?.kind === 'spectrum'),
  ),
  nearlyMastered: withDueQuestion(({ type }) => Number(type === 'recall'), [true, true]),
} satisfies Record<string, Scenario>;
