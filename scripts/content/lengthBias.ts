import { groupBy, meanBy } from 'es-toolkit';
import path from 'node:path';

import type { ChoiceQuestionSource, QuestionSource } from './itemSchemas';
import type { Problem } from './problems';
import type { SourceEntry } from './sourceFile';
import { type Language, LANGUAGES } from '../../src/domain/language';

const MAX_SCORE_PERCENT = 35;

const STRATEGIES = [
  { name: 'longest', selectLength: Math.max },
  { name: 'shortest', selectLength: Math.min },
] as const;

type Strategy = (typeof STRATEGIES)[number];

/** Returns the probability that `strategy` selects the answer, breaking ties at random. */
function getExpectedScore(
  question: ChoiceQuestionSource,
  language: Language,
  strategy: Strategy,
): number {
  const lengths = question.choices.map((choice) => [...choice[language]].length);
  const selectedLength = strategy.selectLength(...lengths);
  if (lengths[question.answerIndex] !== selectedLength) return 0;
  return 1 / lengths.filter((length) => length === selectedLength).length;
}

function findAreaBias(directory: string, questions: readonly ChoiceQuestionSource[]): Problem[] {
  if (questions.length === 0) return [];
  return LANGUAGES.flatMap((language) =>
    STRATEGIES.flatMap((strategy) => {
      const scores = questions.map((question) => ({
        id: question.id,
        percent: 100 * getExpectedScore(question, language, strategy),
      }));
      const meanPercent = Number(meanBy(scores, ({ percent }) => percent).toFixed(2));
      if (meanPercent <= MAX_SCORE_PERCENT) return [];
      const ids = scores.filter(({ percent }) => percent > 0).map(({ id }) => id);
      return {
        file: `${directory}/`,
        field: `choices.*.${language}`,
        message: `always selecting the ${strategy.name} option scores ${meanPercent}%, above ${MAX_SCORE_PERCENT}%; the answer is ${strategy.name} in ${ids.join(', ')}`,
      };
    }),
  );
}

/** Reports each area in which option length predicts the answer. */
export function findLengthBias(questions: readonly SourceEntry<QuestionSource>[]): Problem[] {
  const entriesByDirectory = groupBy(questions, ({ file }) => path.posix.dirname(file));
  return Object.entries(entriesByDirectory).flatMap(([directory, entries]) =>
    findAreaBias(
      directory,
      entries.map(({ item }) => item).filter((item) => item.type === 'choice'),
    ),
  );
}
