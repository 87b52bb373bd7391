import { MAX_COMMENT_LENGTH, type ErrorReport, type ReportCategory } from './errorReport';

/** The values of the report form. */
export type ReportDraft = Readonly<{ category: ReportCategory | null; comment: string }>;

export type DraftProblem = 'empty' | 'tooLong';

export function hasComment({ comment }: ReportDraft): boolean {
  return comment.trim() !== '';
}

export function findDraftProblem(draft: ReportDraft): DraftProblem | undefined {
  if (draft.comment.length > MAX_COMMENT_LENGTH) return 'tooLong';
  return draft.category === null && !hasComment(draft) ? 'empty' : undefined;
}

/** A comment with no category is stored as `other`. Throws for a draft that has a problem. */
export function getReportFields(draft: ReportDraft): Pick<ErrorReport, 'category' | 'comment'> {
  const problem = findDraftProblem(draft);
  if (problem) throw new RangeError(`draft must have no problem, got ${problem}`);
  return { category: draft.category ?? 'other', comment: draft.comment.trim() };
}
