export type TransactionStatus = 'valid' | 'pending' | 'revoked';

export type StoreTransaction = Readonly<{
  store: string;
  /** The store's lookup key: an App Store transaction id or a Google Play purchase token. */
  id: string;
  isSandbox: boolean;
  status: TransactionStatus;
}>;

/** One store's server API. Both methods reject when the store gives no definite answer. */
export type StoreVerifier = Readonly<{
  store: string;
  /** Resolves to null unless the store issued `token` for this app's Pro product. */
  verifyReceipt(token: string): Promise<StoreTransaction | null>;
  fetchStatus(transaction: StoreTransaction): Promise<TransactionStatus>;
}>;
