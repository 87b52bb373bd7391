import { z } from 'zod';

import { MAX_COMMENT_LENGTH, REPORT_CATEGORIES, type ErrorReport } from '../../domain/errorReport';
import { countSchema, timestampSchema } from './primitives';

export const reportSchema: z.ZodType<ErrorReport> = z.object({
  id: z.string(),
  questionId: z.string(),
  category: z.enum(REPORT_CATEGORIES),
  comment: z.string().max(MAX_COMMENT_LENGTH),
  contentVersion: countSchema,
  appVersion: z.string(),
  createdAt: timestampSchema,
  sent: z.boolean(),
});
