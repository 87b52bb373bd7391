import * as logger from 'firebase-functions/logger';

import { isSameTransaction } from './entitlement';
import type { StoreTransaction, StoreVerifier, TransactionStatus } from './storeVerifier';

/** After `unavailable` or `pending`, the caller sends the receipt again later. */
export type ReceiptStatus = TransactionStatus | 'invalid' | 'unavailable' | 'absent';

type Receipt = Readonly<{ store: string; token: string }>;
type StoreResults = Readonly<{ receiptStatus: ReceiptStatus; transactions: StoreTransaction[] }>;

async function checkReceipt(
  verifiers: readonly StoreVerifier[],
  receipt: Receipt | null,
): Promise<StoreResults> {
  if (!receipt) return { receiptStatus: 'absent', transactions: [] };

  const verifier = verifiers.find(({ store }) => store === receipt.store);
  try {
    const transaction = await verifier?.verifyReceipt(receipt.token);
    if (!transaction) return { receiptStatus: 'invalid', transactions: [] };
    return { receiptStatus: transaction.status, transactions: [transaction] };
  } catch (error) {
    logger.error(`verifyReceipt failed for store ${receipt.store}`, error);
    return { receiptStatus: 'unavailable', transactions: [] };
  }
}

async function refreshTransaction(
  verifiers: readonly StoreVerifier[],
  transaction: StoreTransaction,
): Promise<StoreTransaction | null> {
  const verifier = verifiers.find(({ store }) => store === transaction.store);
  if (!verifier) return null;

  try {
    return { ...transaction, status: await verifier.fetchStatus(transaction) };
  } catch (error) {
    logger.error(`fetchStatus failed for store ${transaction.store}`, error);
    return null;
  }
}

/**
 * Fetches the current status of `receipt` and of `recordedTransactions`. The result omits each
 * transaction whose store did not respond.
 */
export async function queryStores(
  verifiers: readonly StoreVerifier[],
  receipt: Receipt | null,
  recordedTransactions: readonly StoreTransaction[],
): Promise<StoreResults> {
  const { receiptStatus, transactions } = await checkReceipt(verifiers, receipt);
  const refreshedTransactions = await Promise.all(
    recordedTransactions
      .filter((recorded) => !transactions.some((checked) => isSameTransaction(checked, recorded)))
      .map((recorded) => refreshTransaction(verifiers, recorded)),
  );
  return {
    receiptStatus,
    transactions: [
      ...refreshedTransactions.filter((transaction) => transaction !== null),
      ...transactions,
    ],
  };
}
