import type { Receipt } from '../../../src/application/services/billing';

export const FAKE_STORE = 'fakeStore';

const TOKEN_PREFIX = 'signed:';

/** Creates a receipt with a random transaction id, which the fake verifier accepts. */
export function createFakeReceipt(): Receipt {
  const transactionId = Math.random().toString(36).slice(2);
  return { store: FAKE_STORE, token: TOKEN_PREFIX + transactionId, transactionId };
}

/** Returns the transaction id in `token`, or null if the fake store did not issue `token`. */
export function parseFakeToken(token: string): string | null {
  return token.startsWith(TOKEN_PREFIX) ? token.slice(TOKEN_PREFIX.length) : null;
}
