import { getFirestore, type DocumentReference } from 'firebase-admin/firestore';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
} from 'firebase-functions/https';
import { z } from 'zod';

import { FUNCTIONS_REGION } from '../../config/functionsRegion';
import { ENTITLEMENT_SOURCES, type Entitlement } from '../../src/domain/entitlement';
import { applyVerification, type EntitlementDocument, type Verification } from './entitlement';
import { queryStores, type ReceiptStatus } from './queryStores';
import type { StoreVerifier } from './storeVerifier';

const TIMEOUT_SECONDS = 30;
const MAX_INSTANCES = 10;
const MAX_TOKEN_LENGTH = 20_000;

// The client SDK encodes `undefined` as null, so each optional field is also nullable.
const requestSchema = z
  .object({
    receipt: z
      .object({ store: z.string(), token: z.string().min(1).max(MAX_TOKEN_LENGTH) })
      .nullish(),
    source: z.enum(ENTITLEMENT_SOURCES).nullish(),
  })
  .nullish();

export type VerifyEntitlementResponse = Readonly<{
  /** Null when no transaction has ever been recorded for the caller. */
  entitlement: Entitlement | null;
  receiptStatus: ReceiptStatus;
}>;

type EntitlementReference = DocumentReference<EntitlementDocument>;

/** Uses a Firestore transaction, because two devices of one learner can call concurrently. */
function saveVerification(
  reference: EntitlementReference,
  verification: Verification,
): Promise<Entitlement | null> {
  return reference.firestore.runTransaction(async (firestoreTransaction) => {
    const storedDocument = (await firestoreTransaction.get(reference)).data();
    const updatedDocument = applyVerification(storedDocument, verification);
    if (updatedDocument) firestoreTransaction.set(reference, updatedDocument);

    const document = updatedDocument ?? storedDocument;
    if (!document) return null;
    return { pro: document.pro, source: document.source, verifiedAt: document.verifiedAt };
  });
}

/** Creates the callable. `getVerifiers` runs in a request, where `secrets` are readable. */
export function createVerifyEntitlement(
  getVerifiers: () => readonly StoreVerifier[],
  secrets: CallableOptions['secrets'] = [],
): CallableFunction<unknown, Promise<VerifyEntitlementResponse>> {
  return onCall(
    {
      region: FUNCTIONS_REGION,
      timeoutSeconds: TIMEOUT_SECONDS,
      maxInstances: MAX_INSTANCES,
      secrets,
    },
    async ({ auth, data }) => {
      if (!auth) throw new HttpsError('unauthenticated', 'The request has no Firebase ID token');
      const request = requestSchema.safeParse(data);
      if (request.error) throw new HttpsError('invalid-argument', z.prettifyError(request.error));

      const path = `users/${auth.uid}/entitlement/main`;
      const reference = getFirestore().doc(path) as EntitlementReference;
      const { receiptStatus, transactions } = await queryStores(
        getVerifiers(),
        request.data?.receipt ?? null,
        (await reference.get()).data()?.transactions ?? [],
      );
      const entitlement = await saveVerification(reference, {
        transactions,
        source: request.data?.source ?? 'store',
        verifiedAt: Date.now(),
      });
      return { entitlement, receiptStatus };
    },
  );
}
