import * as v from 'valibot';

import { RECORD_SCHEMAS, type RecordOf, type SyncedCollection } from '../../storage/collections';
import type { RemoteChanges } from '../services/sync';
import type { AppThunk } from '../store';

export type ParsedChanges<Name extends SyncedCollection> = Readonly<{
  /** The valid documents, other than those of `unchangedIds`. */
  remoteById: Readonly<Record<string, RecordOf<Name>>>;
  /** The documents that are known to equal the device's record. */
  unchangedIds: readonly string[];
  cursor: number;
}>;

const SCHEMAS: { [Name in SyncedCollection]: v.GenericSchema<RecordOf<Name>> } = RECORD_SCHEMAS;

/** Compares shallowly, and ignores a field that only `document` has, such as `syncedAt`. */
function matchesRecord(document: unknown, record: Readonly<Record<string, unknown>>): boolean {
  const valueByField: Record<string, unknown> = Object(document);
  for (const field in record) {
    if (valueByField[field] !== record[field]) return false;
  }
  return true;
}

/** Reports and skips a document that does not match its schema. */
export function parseRemoteChanges<Name extends SyncedCollection>(
  collection: Name,
  { documentById, cursor }: RemoteChanges,
): AppThunk<ParsedChanges<Name>> {
  return (_dispatch, getState, { crashReporter }) => {
    const localById = getState().records[collection];
    const remoteById: Record<string, RecordOf<Name>> = {};
    const unchangedIds: string[] = [];

    for (const id of Object.keys(documentById)) {
      const local = localById.get(id);
      // Most of a full pull or an echo is flat records that the device holds and has validated.
      if (local && matchesRecord(documentById[id], local)) {
        unchangedIds.push(id);
        continue;
      }
      const result = v.safeParse(SCHEMAS[collection], documentById[id]);
      if (result.success) {
        remoteById[id] = result.output;
      } else {
        crashReporter.recordError(
          new Error(`Document ${collection}/${id} does not match its schema`),
        );
      }
    }
    return { remoteById, unchangedIds, cursor };
  };
}
