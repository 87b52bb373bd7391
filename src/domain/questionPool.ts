import type { QuestionMetadata } from './items';
import type { ProgressLookup } from './progress';

/** The input from which the questions of a practice session are picked. */
export type QuestionPool = Readonly<{
  questions: readonly QuestionMetadata[];
  progressById: ProgressLookup;
  remainingAllowance: number;
}>;
