export const REPORT_CATEGORIES = ['wrongAnswer', 'typo', 'explanationBasis', 'other'] as const;
export type ReportCategory = (typeof REPORT_CATEGORIES)[number];

/** Counted in UTF-16 units, as the Firestore rules count it. */
export const MAX_COMMENT_LENGTH = 500;

export type ErrorReport = Readonly<{
  id: string;
  /** The id of a question or of a flashcard. */
  questionId: string;
  category: ReportCategory;
  comment: string;
  contentVersion: number;
  appVersion: string;
  createdAt: number;
  sent: boolean;
}>;
