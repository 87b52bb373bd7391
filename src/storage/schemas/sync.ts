import { z } from 'zod';

import { timestampSchema } from './primitives';

export const syncStateSchema = z.object({
  enabled: z.boolean(),
  lastSyncedAt: timestampSchema.nullable(),
});
