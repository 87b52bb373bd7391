import * as v from 'valibot';

import { timestampSchema } from './primitives';

export const syncStateSchema = v.object({
  /** Why sync is switched off. `null` while it is on. */
  offReason: v.nullable(v.picklist(['switchedOff', 'accountChanged', 'cloudDataDeleted'])),
  /** `published` is true once the platform account is known to hold `value`. */
  syncKey: v.nullable(v.object({ value: v.string(), published: v.boolean() })),
  /** The user to whom `cursors` and the upload queue refer. */
  syncedUid: v.nullable(v.string()),
  /** The app version that advanced `cursors`. */
  syncedAppVersion: v.nullable(v.string()),
  /** The latest `syncedAt` received, by collection. */
  cursors: v.record(v.string(), timestampSchema),
  lastSyncedAt: v.nullable(timestampSchema),
});

export type SyncState = v.InferOutput<typeof syncStateSchema>;
export type SyncOffReason = NonNullable<SyncState['offReason']>;
