import type { Entitlement } from '../../src/domain/entitlement';
import type { StoreTransaction } from './storeVerifier';

/** The content of `users/{uid}/entitlement/main`. */
export type EntitlementDocument = Entitlement &
  Readonly<{ transactions: readonly StoreTransaction[] }>;

/** The transactions for which a store responded during one call. */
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
  const settledTransactions = verification.transactions.filter(
    ({ status }) => status !== 'pending',
  );
  if (settledTransactions.length === 0) return null;

  const unchangedTransactions = (document?.transactions ?? []).filter(
    (recorded) =>
      !settledTransactions.some((transaction) => isSameTransaction(transaction, recorded)),
  );
  const transactions = [...unchangedTransactions, ...settledTransactions];
  return {
    pro: transactions.some(({ status }) => status === 'valid'),
    source: document?.pro ? document.source : verification.source,
    verifiedAt: verification.verifiedAt,
    transactions,
  };
}
