import * as v from 'valibot';

import type { KeyValueStore } from './keyValueStore';

export const BATCH_KEY = 'pendingBatch';

/** Serialized values by key. `null` removes a key. */
export const batchSchema = v.record(v.string(), v.nullable(v.string()));
export type Batch = v.InferOutput<typeof batchSchema>;

/** Copies the committed batch, if there is one, to its keys. Safe to repeat after an interruption. */
export function applyPendingBatch(store: KeyValueStore): void {
  const json = store.getString(BATCH_KEY);
  if (json === undefined) return;
  for (const [key, value] of Object.entries(v.parse(batchSchema, JSON.parse(json)))) {
    if (value === null) store.remove(key);
    else store.set(key, value);
  }
  store.remove(BATCH_KEY);
}

/**
 * Commits `batch` with a single write, because the store has no transactions. If this throws,
 * nothing of `batch` is saved. Otherwise all of it is, and `applyPendingBatch` completes it.
 */
export function commitBatch(store: KeyValueStore, batch: Batch): void {
  applyPendingBatch(store);
  store.set(BATCH_KEY, JSON.stringify(batch));
}
