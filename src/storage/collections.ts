import * as v from 'valibot';

import { entitlementSchema, pendingPurchaseSchema } from './schemas/purchase';
import { reportSchema } from './schemas/report';
import { preferencesSchema, studySettingsSchema } from './schemas/settings';
import { progressSchema, sessionSchema, statsSchema, usageSchema } from './schemas/study';
import { syncStateSchema } from './schemas/sync';

/** The id of the only record in a collection that holds one, such as `stats`. */
export const MAIN_ID = 'main';

export const RECORD_SCHEMAS = {
  progress: progressSchema,
  sessions: sessionSchema,
  usage: usageSchema,
  stats: statsSchema,
  settings: studySettingsSchema,
  preferences: preferencesSchema,
  reports: reportSchema,
  entitlement: entitlementSchema,
  pendingPurchase: pendingPurchaseSchema,
  syncState: syncStateSchema,
  /** The upload queue. Each id is the record key of a record that the server does not have yet. */
  unpushed: v.literal(true),
  /** Each id is the key of a value that was quarantined since the last pull of `progress`. */
  unrestored: v.literal(true),
};

export type CollectionName = keyof typeof RECORD_SCHEMAS;
export type RecordOf<Name extends CollectionName> = v.InferOutput<(typeof RECORD_SCHEMAS)[Name]>;

export const COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as CollectionName[];

export const SYNCED_COLLECTIONS = ['stats', 'settings', 'progress', 'sessions', 'usage'] as const;
export type SyncedCollection = (typeof SYNCED_COLLECTIONS)[number];

/** Records by collection and id. `null` deletes a record. */
export type RecordChanges = {
  readonly [Name in CollectionName]?: Readonly<Record<string, RecordOf<Name> | null>>;
};

export function getRecordKey(collection: CollectionName, id: string): string {
  return `${collection}/${id}`;
}
