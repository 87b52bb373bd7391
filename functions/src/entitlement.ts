import type { StoreTransaction } from './storeVerifier';

export const ENTITLEMENT_SOURCES = ['store', 'restore'] as const;

export type Entitlement = Readonly<{
  pro: boolean;
  source: (typeof ENTITLEMENT_SOURCES)[number];
  /** Epoch milliseconds of the last answer from a store. */
  verifiedAt: number;
}>;

/** The content of `users/{uid}/entitlement/main`. */
export type EntitlementDocument = Entitlement &
  Readonly<{ transactions: readonly StoreTransaction[] }>;

/** The transactions for which a store answered during one call. */
export type Verification = Omit<EntitlementDocument, 'pro'>;

export function isSameTransaction(first: StoreTransaction, second: StoreTransaction): boolean {
  return first.store === second.store && first.id === second.id;
}

/**
 * Returns the updated document, or null when `verification` holds no valid or revoked transaction.
 * A recorded transaction that is absent from `verification` keeps its status.
 */
export function applyVerification(
  document: EntitlementDocument | undefined,
  verification: Verification,
): EntitlementDocument | null {
  const settled = verification.transactions.filter(({ status }) => status !== 'pending');
  if (settled.length === 0) return null;

  const unchanged = (document?.transactions ?? []).filter(
    (recorded) => !settled.some((transaction) => isSameTransaction(transaction, recorded)),
  );
  const transactions = [...unchanged, ...settled];
  return {
    pro: transactions.some(({ status }) => status === 'valid'),
    source: document?.pro ? document.source : verification.source,
    verifiedAt: verification.verifiedAt,
    transactions,
  };
}
