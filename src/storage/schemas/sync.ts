import { z } from 'zod';

import { timestampSchema } from './primitives';

export const syncStateSchema = z.object({
  /** Why sync is switched off. `null` while it is on. */
  offReason: z.enum(['switchedOff', 'accountChanged', 'cloudDataDeleted']).nullable(),
  /** `published` is true once the platform account is known to hold `value`. */
  syncKey: z.object({ value: z.string(), published: z.boolean() }).nullable(),
  /** The user to whom `cursors` and the upload queue refer. */
  syncedUid: z.string().nullable(),
  /** The latest `syncedAt` received, by collection. */
  cursors: z.record(z.string(), timestampSchema),
  lastSyncedAt: timestampSchema.nullable(),
});

export type SyncState = z.infer<typeof syncStateSchema>;
export type SyncOffReason = NonNullable<SyncState['offReason']>;
