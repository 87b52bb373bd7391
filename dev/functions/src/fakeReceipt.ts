import type { Receipt } from '../../../src/application/services/billing';

export const FAKE_STORE = 'fakeStore';

export function getFakeToken(transactionId: string): string {
  return `signed:${transactionId}`;
}

/** Creates a receipt with a random transaction id, which the fake verifier accepts. */
export function createFakeReceipt(): Receipt {
  const transactionId = Math.random().toString(36).slice(2);
  return { store: FAKE_STORE, token: getFakeToken(transactionId), transactionId };
}
