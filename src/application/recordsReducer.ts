import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { Map as ImmutableMap } from 'immutable';

import {
  COLLECTION_NAMES,
  type CollectionName,
  type RecordChanges,
  type RecordOf,
} from '../storage/collections';

/** Persistent maps, so that changing one record does not copy its whole collection. */
export type RecordsState = {
  readonly [Name in CollectionName]: ImmutableMap<string, RecordOf<Name>>;
};

/** Dispatched after `changes` is saved. Use the thunks in `recordThunks.ts` to dispatch it. */
export const recordsChanged = createAction<{ changes: RecordChanges; now: number }>(
  'records/changed',
);

function applyChanges(state: Partial<RecordsState>, changes: RecordChanges): RecordsState {
  const collections = COLLECTION_NAMES.map((collection) => {
    const recordById: ImmutableMap<string, unknown> = state[collection] ?? ImmutableMap();
    const updatedRecordById = recordById.withMutations((draft) => {
      for (const [id, record] of Object.entries(changes[collection] ?? {})) {
        if (record === null) draft.delete(id);
        else draft.set(id, record);
      }
    });
    return [collection, updatedRecordById];
  });
  return Object.fromEntries(collections);
}

const EMPTY_RECORDS = applyChanges({}, {});

export function recordsReducer(
  state: RecordsState = EMPTY_RECORDS,
  action: UnknownAction,
): RecordsState {
  return recordsChanged.match(action) ? applyChanges(state, action.payload.changes) : state;
}
