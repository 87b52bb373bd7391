import { omit } from 'es-toolkit/object/omit';
import { deleteUser, type User } from 'firebase/auth';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  query,
  serverTimestamp,
  setDoc,
  writeBatch,
  type CollectionReference,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { safeParse, ValiError } from 'valibot';

import type {
  FirebaseClient,
  VerificationRequest,
  VerificationResponse,
} from '../../application/services/sync';
import { MAIN_ID, SYNCED_COLLECTIONS, type CollectionName } from '../../storage/collections';
import { entitlementSchema } from '../../storage/schemas/purchase';
import { PAGE_SIZE, pullChanges, subscribeToChanges } from './changeQueries';
import { awaitResponse, hasErrorCode } from './request';
import type { FirebaseSdk } from './sdk';

async function deleteDocuments(reference: CollectionReference): Promise<void> {
  for (;;) {
    const { docs } = await awaitResponse(getDocsFromServer(query(reference, limit(PAGE_SIZE))));
    if (docs.length === 0) return;
    const batch = writeBatch(reference.firestore);
    docs.forEach(({ ref }) => batch.delete(ref));
    await awaitResponse(batch.commit());
  }
}

export function createFirebaseClient(
  { firestore, functions }: FirebaseSdk,
  user: User,
): FirebaseClient {
  const getCollection = (name: CollectionName): CollectionReference =>
    collection(firestore, 'users', user.uid, name);

  return {
    uid: user.uid,

    async reconnect() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },

    pullChanges: (name, cursor) => pullChanges(getCollection(name), cursor),

    async pullDocument(name, id) {
      const snapshot = await awaitResponse(getDocFromServer(doc(getCollection(name), id)));
      const hasServerData = snapshot.exists() && !snapshot.metadata.hasPendingWrites;
      return { documentById: hasServerData ? { [id]: snapshot.data() } : {}, cursor: 0 };
    },

    subscribeToChanges: (name, cursor, onChanges, onError) =>
      subscribeToChanges(getCollection(name), cursor, onChanges, onError),

    async pushRecord(name, id, record) {
      const data = { ...record, syncedAt: serverTimestamp() };
      try {
        // `merge: true` would merge nested maps, and so keep the totals that a reset removed.
        await awaitResponse(
          setDoc(doc(getCollection(name), id), data, { mergeFields: Object.keys(data) }),
        );
        return 'accepted';
      } catch (error) {
        if (hasErrorCode(error, ['permission-denied'])) return 'refused';
        throw error;
      }
    },

    sendReport: (report) =>
      awaitResponse(setDoc(doc(getCollection('reports'), report.id), omit(report, ['sent']))),

    async deleteAccount() {
      const names = [...SYNCED_COLLECTIONS, 'reports'] as const;
      for (const name of names) await deleteDocuments(getCollection(name));
      await awaitResponse(deleteUser(user));
    },

    async verifyEntitlement(request) {
      const callable = httpsCallable<VerificationRequest, VerificationResponse>(
        functions,
        'verifyEntitlement',
      );
      return (await awaitResponse(callable(request))).data;
    },

    subscribeToEntitlement: (onEntitlement, onError) =>
      onSnapshot(
        doc(getCollection('entitlement'), MAIN_ID),
        (snapshot) => {
          if (!snapshot.exists()) return;
          const result = safeParse(entitlementSchema, snapshot.data());
          if (result.success) onEntitlement(result.output);
          else onError(new ValiError(result.issues));
        },
        onError,
      ),
  };
}
