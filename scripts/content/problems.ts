import { compact } from 'es-toolkit';

/** `file` is relative to the project root. A problem with a whole file has no `id` or `field`. */
export type Problem = Readonly<{ file: string; id?: string; field?: string; message: string }>;

export function formatProblem({ file, id, field, message }: Problem): string {
  return compact([file, id, field, message]).join(': ');
}

/** Prints `problems` and sets a failing exit code. */
export function reportProblems(problems: readonly Problem[]): void {
  for (const problem of problems) console.error(formatProblem(problem));
  console.error(`\n${problems.length} problem(s) found.`);
  process.exitCode = 1;
}
