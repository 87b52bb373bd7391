import { delay } from 'es-toolkit';

import type { Billing, PurchaseResult, Receipt } from '../../src/application/services/billing';
import type { KeyValueStore } from '../../src/storage/keyValueStore';
import { createFakeReceipt } from '../functions/src/fakeReceipt';

const FAKE_PRICE = '¥1,200';
export const FAKE_REFUSAL_MESSAGE = 'Your payment method was declined.';
export const STORE_OUTCOMES = ['succeed', 'refuse', 'cancel', 'pending', 'timeout'] as const;
export const PRICE_MODES = ['available', 'unavailable', 'slow'] as const;

const PURCHASE_KEY = 'fakeBilling/purchase';
const STORE_TIMEOUT_MS = 3_000;
const SLOW_PRICE_DELAY_MS = 5_000;

type StoreOutcome = (typeof STORE_OUTCOMES)[number];
type PriceMode = (typeof PRICE_MODES)[number];

export type FakeBilling = Billing &
  Readonly<{
    /** Sets the result of later `buy` and `restore` calls. `pending` applies to `buy` only. */
    setOutcome(outcome: StoreOutcome): void;
    setPriceMode(priceMode: PriceMode): void;
    approvePendingPurchase(): void;
    /** Gives the store account a purchase that this device receives on `restore` or `buy`. */
    addPurchaseFromOtherDevice(): void;
    refundPurchase(): Promise<void>;
  }>;

type Purchase = Readonly<{ state: 'pending' | 'owned' | 'onOtherDevice'; receipt: Receipt }>;

/**
 * Creates an app store whose purchase is kept in `storage`. `recordRefund` informs the verifying
 * server of a refund; `createRefundRecorder` in `dev/functions` supplies it for the emulator.
 */
export function createFakeBilling(
  storage: KeyValueStore,
  recordRefund?: (receipt: Receipt) => Promise<void>,
): FakeBilling {
  const listeners = new Set<() => void>();
  let outcome: StoreOutcome = 'succeed';
  let priceMode: PriceMode = 'available';

  function loadPurchase(): Purchase | null {
    const json = storage.getString(PURCHASE_KEY);
    return json === undefined ? null : JSON.parse(json);
  }

  /** Moves the account's purchase to `state`, creating the purchase if there is none. */
  function savePurchase(state: Purchase['state']): Receipt {
    const receipt = loadPurchase()?.receipt ?? createFakeReceipt();
    storage.set(PURCHASE_KEY, JSON.stringify({ state, receipt }));
    return receipt;
  }

  function loadOwnedReceipt(): Receipt | null {
    const purchase = loadPurchase();
    return purchase?.state === 'owned' ? purchase.receipt : null;
  }

  function deliverPurchase(): PurchaseResult {
    if (loadPurchase()?.state === 'pending') return { status: 'pending' };
    return { status: 'purchased', receipt: savePurchase('owned') };
  }

  async function simulateFailure(): Promise<PurchaseResult | null> {
    if (outcome === 'refuse') return { status: 'refused', message: FAKE_REFUSAL_MESSAGE };
    if (outcome === 'cancel') return { status: 'cancelled' };
    if (outcome !== 'timeout') return null;
    await delay(STORE_TIMEOUT_MS);
    return { status: 'timedOut' };
  }

  function notifyListeners(): void {
    listeners.forEach((listener) => listener());
  }

  return {
    async getPrice() {
      if (priceMode === 'slow') await delay(SLOW_PRICE_DELAY_MS);
      return priceMode === 'unavailable' ? null : FAKE_PRICE;
    },
    async buy() {
      const failure = await simulateFailure();
      if (failure) return failure;
      if (outcome === 'pending' && loadPurchase() === null) savePurchase('pending');
      return deliverPurchase();
    },
    async restore() {
      const failure = await simulateFailure();
      if (failure) return failure;
      return loadPurchase() === null ? { status: 'notOwned' } : deliverPurchase();
    },
    isPro: async () => loadOwnedReceipt() !== null,
    getOwnedReceipt: async () => loadOwnedReceipt(),
    // This store neither redelivers nor refunds an unfinished transaction.
    finishTransaction: () => Promise.resolve(),
    subscribeToUpdates(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    setPriceMode(nextPriceMode) {
      priceMode = nextPriceMode;
    },
    approvePendingPurchase() {
      if (loadPurchase()?.state !== 'pending') return;
      savePurchase('owned');
      notifyListeners();
    },
    addPurchaseFromOtherDevice() {
      savePurchase('onOtherDevice');
    },
    async refundPurchase() {
      const purchase = loadPurchase();
      if (purchase === null) return;
      await recordRefund?.(purchase.receipt);
      storage.remove(PURCHASE_KEY);
      notifyListeners();
    },
  };
}
