import * as v from 'valibot';

import { applyPendingBatch, BATCH_KEY, batchSchema, commitBatch, type Batch } from './batch';
import { COLLECTION_NAMES, getRecordKey, RECORD_SCHEMAS, type RecordChanges } from './collections';
import type { KeyValueStore } from './keyValueStore';

/** Raise this, and migrate in `loadRecords`, when a stored record changes shape. */
export const SCHEMA_VERSION = 1;

export const SCHEMA_VERSION_KEY = 'schemaVersion';
const QUARANTINE_PREFIX = 'quarantine/';

type ErrorHandler = (error: unknown) => void;

type LoadResult =
  Readonly<{ status: 'loaded'; records: RecordChanges }> | Readonly<{ status: 'newerVersion' }>;

/**
 * Saves all of `changes`, or throws and saves none. A failure after the commit goes to `onError`:
 * the next save or load completes that batch.
 */
export function writeRecords(
  store: KeyValueStore,
  changes: RecordChanges,
  onError: ErrorHandler,
): void {
  const batch: Batch = {};
  for (const collection of COLLECTION_NAMES) {
    for (const [id, record] of Object.entries(changes[collection] ?? {})) {
      batch[getRecordKey(collection, id)] = record === null ? null : JSON.stringify(record);
    }
  }
  if (store.getString(SCHEMA_VERSION_KEY) === undefined) {
    batch[SCHEMA_VERSION_KEY] = String(SCHEMA_VERSION);
  }
  commitBatch(store, batch);
  try {
    applyPendingBatch(store);
  } catch (error) {
    onError(error);
  }
}

function quarantineValue(
  store: KeyValueStore,
  key: string,
  json: string,
  onError: ErrorHandler,
): void {
  // The message omits the value and the parser's error, which can quote the learner's text.
  onError(new Error(`Stored value of key ${key} does not match its schema`));
  try {
    store.set(getRecordKey('unrestored', key), JSON.stringify(true));
    store.set(QUARANTINE_PREFIX + key, json);
    // Comes last, so that the next launch repeats an interrupted quarantine.
    store.remove(key);
  } catch (error) {
    onError(error);
  }
}

/**
 * Reads every record, with the values of an interrupted batch in place of the stored ones. It needs
 * no successful write, so the app opens on a full device. An invalid record is quarantined.
 */
export function loadRecords(store: KeyValueStore, onError: ErrorHandler): LoadResult {
  if (Number(store.getString(SCHEMA_VERSION_KEY)) > SCHEMA_VERSION) {
    return { status: 'newerVersion' };
  }

  const unrestored: Record<string, true> = {};

  function parseValue<Value>(
    key: string,
    json: string | null | undefined,
    schema: v.GenericSchema<Value>,
  ): Value | null {
    if (json === undefined || json === null) return null;
    try {
      return v.parse(schema, JSON.parse(json));
    } catch {
      unrestored[key] = true;
      quarantineValue(store, key, json, onError);
      return null;
    }
  }

  const batch = parseValue(BATCH_KEY, store.getString(BATCH_KEY), batchSchema) ?? {};
  const keys = [...new Set([...store.getAllKeys(), ...Object.keys(batch)])];

  const collections = COLLECTION_NAMES.map((collection) => {
    const prefix = getRecordKey(collection, '');
    const recordById: Record<string, unknown> = {};
    for (const key of keys.filter((key) => key.startsWith(prefix))) {
      const json = key in batch ? batch[key] : store.getString(key);
      const record = parseValue<unknown>(key, json, RECORD_SCHEMAS[collection]);
      if (record !== null) recordById[key.slice(prefix.length)] = record;
    }
    return [collection, recordById];
  });
  const records: RecordChanges = Object.fromEntries(collections);
  return {
    status: 'loaded',
    records: { ...records, unrestored: { ...records.unrestored, ...unrestored } },
  };
}
