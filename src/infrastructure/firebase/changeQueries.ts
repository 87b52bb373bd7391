import { debounce } from 'es-toolkit/function/debounce';
import {
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type CollectionReference,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';

import type { Unsubscribe } from '../../application/services/device';
import type { RemoteChanges } from '../../application/services/sync';
import { awaitResponse } from './request';

/** Writes do not always become visible in `syncedAt` order, so a query starts before the cursor. */
export const CURSOR_OVERLAP_MS = 5000;

/** Also the most writes that one Firestore batch should hold. */
export const PAGE_SIZE = 500;

/** A large upload raises one snapshot per document. Those this close together merge as one batch. */
const SNAPSHOT_DEBOUNCE_MS = 100;

function createChangeQuery(collection: CollectionReference, cursor: number): Query {
  const startTime = Timestamp.fromMillis(Math.max(0, cursor - CURSOR_OVERLAP_MS));
  return query(collection, where('syncedAt', '>', startTime), orderBy('syncedAt'));
}

/** Omits a document with a pending write, whose data is this device's and not the server's. */
function getRemoteChanges(snapshots: readonly QueryDocumentSnapshot[]): RemoteChanges {
  const documentById: Record<string, unknown> = {};
  let cursor = 0;
  for (const snapshot of snapshots.filter(({ metadata }) => !metadata.hasPendingWrites)) {
    const document = snapshot.data();
    documentById[snapshot.id] = document;
    cursor = Math.max(cursor, document.syncedAt.toMillis());
  }
  return { documentById, cursor };
}

/** Pages by document, because many documents can share one `syncedAt`. */
export async function pullChanges(
  collection: CollectionReference,
  cursor: number,
): Promise<RemoteChanges> {
  const firstPageQuery = query(createChangeQuery(collection, cursor), limit(PAGE_SIZE));
  const snapshots: QueryDocumentSnapshot[] = [];
  let pageQuery = firstPageQuery;
  // A pending write hides its document from a page, so only an empty page marks the end.
  for (;;) {
    const { docs } = await awaitResponse(getDocsFromServer(pageQuery));
    if (docs.length === 0) return getRemoteChanges(snapshots);
    snapshots.push(...docs);
    pageQuery = query(firstPageQuery, startAfter(docs.at(-1)));
  }
}

export function subscribeToChanges(
  collection: CollectionReference,
  cursor: number,
  onChanges: (changes: RemoteChanges) => void,
  onError: (error: unknown) => void,
): Unsubscribe {
  const bufferedSnapshots: QueryDocumentSnapshot[] = [];
  let latestSyncedAt = 0;
  const deliverChanges = debounce((fromCache: boolean) => {
    const changes = getRemoteChanges(bufferedSnapshots.splice(0));
    latestSyncedAt = Math.max(latestSyncedAt, changes.cursor);
    // A cached result can lack earlier documents, so the cursor waits for the server to confirm it.
    onChanges({ ...changes, cursor: fromCache ? 0 : latestSyncedAt });
  }, SNAPSHOT_DEBOUNCE_MS);

  const unsubscribe = onSnapshot(
    createChangeQuery(collection, cursor),
    { includeMetadataChanges: true },
    (querySnapshot) => {
      // A document leaves the query while this device's write to it is pending.
      for (const { type, doc } of querySnapshot.docChanges()) {
        if (type !== 'removed') bufferedSnapshots.push(doc);
      }
      deliverChanges(querySnapshot.metadata.fromCache);
    },
    onError,
  );
  return () => {
    unsubscribe();
    deliverChanges.cancel();
  };
}
