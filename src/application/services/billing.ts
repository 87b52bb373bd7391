import type { Unsubscribe } from './device';

/** The store's proof of a Pro purchase. The app passes it to `verifyEntitlement` unchanged. */
export type Receipt = Readonly<{ store: string; token: string; transactionId: string }>;

export type PurchaseResult =
  | Readonly<{ status: 'purchased'; receipt: Receipt }>
  /** Awaits a parent's approval or a cash payment. */
  | Readonly<{ status: 'pending' }>
  | Readonly<{ status: 'cancelled' }>
  /** `message` is null when the store supplies no text for users. */
  | Readonly<{ status: 'refused'; message: string | null }>
  /** The store did not respond. */
  | Readonly<{ status: 'timedOut' }>;

export type RestoreResult = PurchaseResult | Readonly<{ status: 'notOwned' }>;

/** The app store's side of the one-time Pro purchase. Only the server grants the entitlement. */
export type Billing = Readonly<{
  /** Resolves to the localized price, or to null when the store supplies none. */
  getPrice(): Promise<string | null>;
  /** Opens the store's payment sheet. Apply no timeout: the learner controls its duration. */
  buy(): Promise<PurchaseResult>;
  /** May show the store's sign-in prompt, so call it only from the Restore button. */
  restore(): Promise<RestoreResult>;
  /**
   * Resolves to whether the store holds a receipt, verified or not. The app uses `getOwnedReceipt`
   * instead, because the server needs the receipt itself.
   */
  isPro(): Promise<boolean>;
  /** Never prompts. Null also stands for an unreachable store, so it must not revoke Pro. */
  getOwnedReceipt(): Promise<Receipt | null>;
  /** Call after the server has verified `receipt`. Idempotent; rejects if the store fails. */
  finishTransaction(receipt: Receipt): Promise<void>;
  /** Calls `listener` on an approval, a refund or a purchase made elsewhere, until unsubscribed. */
  subscribeToUpdates(listener: () => void): Unsubscribe;
}>;
