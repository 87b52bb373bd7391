import { MAX_COMMENT_LENGTH, type ErrorReport, type ReportCategory } from './errorReport';

/** The values of the report form. */
export type ReportDraft = Readonly<{ category: ReportCategory | null; comment: string }>;

export type DraftError = 'empty' | 'tooLong';

export function hasComment({ comment }: ReportDraft): boolean {
  return comment.trim() !== '';
}

export function findDraftError(draft: ReportDraft): DraftError | undefined {
  if (draft.comment.length > MAX_COMMENT_LENGTH) return 'tooLong';
  return draft.category === null && !hasComment(draft) ? 'empty' : undefined;
}

/** A comment with no category is stored as `other`. Throws for an invalid draft. */
export function getReportFields(draft: ReportDraft): Pick<ErrorReport, 'category' | 'comment'> {
  const draftError = findDraftError(draft);
  if (draftError) throw new RangeError(`draft must be valid, got the error ${draftError}`);
  return { category: draft.category ?? 'other', comment: draft.comment.trim() };
}
