import { getFirestore, type DocumentReference } from 'firebase-admin/firestore';

import type { StoreVerifier, TransactionStatus } from '../../../functions/src/storeVerifier';
import { FAKE_STORE, parseFakeToken } from './fakeReceipt';

// The emulator runs each function in its own process, so refunds are shared through Firestore.
function getRefundReference(transactionId: string): DocumentReference {
  return getFirestore().collection('fakeStoreRefunds').doc(transactionId);
}

async function loadStatus(transactionId: string): Promise<TransactionStatus> {
  const refund = await getRefundReference(transactionId).get();
  return refund.exists ? 'revoked' : 'valid';
}

export async function saveRefund(transactionId: string): Promise<void> {
  await getRefundReference(transactionId).set({ refundedAt: Date.now() });
}

export const fakeVerifier: StoreVerifier = {
  store: FAKE_STORE,
  async verifyReceipt(token) {
    const id = parseFakeToken(token);
    if (!id) return null;
    return { store: FAKE_STORE, id, isSandbox: true, status: await loadStatus(id) };
  },
  fetchStatus: ({ id }) => loadStatus(id),
};
