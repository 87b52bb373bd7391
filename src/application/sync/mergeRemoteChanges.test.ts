import { buildProgressRecords, buildSeenProgress, NOW } from '../../../tests/support/builders';
import { loadTestStore } from '../../../tests/support/testServices';
import { mergeRemoteChanges } from './mergeRemoteChanges';

const QUEUED_PROGRESS = buildSeenProgress();

/** Merges `document` into a store that holds `QUEUED_PROGRESS`. */
function mergeDocument(document: unknown) {
  const { store, services } = loadTestStore({
    records: { ...buildProgressRecords(QUEUED_PROGRESS), unpushed: { 'progress/q1-001': true } },
  });
  store.dispatch(
    mergeRemoteChanges('progress', { documentById: { 'q1-001': document }, cursor: 0 }),
  );
  return { records: store.getState().records, recordError: services.crashReporter.recordError };
}

it('removes a record from the queue when an equal document arrives', () => {
  const { records } = mergeDocument({ ...QUEUED_PROGRESS, syncedAt: NOW });

  expect(records.unpushed.size).toBe(0);
});

it('keeps a record queued when an older document arrives', () => {
  const { records } = mergeDocument({ ...QUEUED_PROGRESS, updatedAt: 1 });

  expect(records.unpushed.size).toBe(1);
});

it('stores a newer document', () => {
  const { records } = mergeDocument({ ...QUEUED_PROGRESS, srStage: 2, updatedAt: NOW });

  expect(records.progress.get('q1-001').srStage).toBe(2);
});

it('reports a document that lacks one field of the record', () => {
  const { recordError } = mergeDocument({ ...QUEUED_PROGRESS, lastMockId: undefined });

  expect(recordError).toHaveBeenCalledWith(
    new Error('Document progress/q1-001 does not match its schema'),
  );
});
