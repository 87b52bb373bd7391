import * as v from 'valibot';

import { MAX_COMMENT_LENGTH, REPORT_CATEGORIES, type ErrorReport } from '../../domain/errorReport';
import { countSchema, timestampSchema } from './primitives';

export const reportSchema: v.GenericSchema<ErrorReport> = v.object({
  id: v.string(),
  questionId: v.string(),
  category: v.picklist(REPORT_CATEGORIES),
  comment: v.pipe(v.string(), v.maxLength(MAX_COMMENT_LENGTH)),
  contentVersion: countSchema,
  appVersion: v.string(),
  createdAt: timestampSchema,
  sent: v.boolean(),
});
