import { TimeoutError } from 'es-toolkit/error';
import { withTimeout } from 'es-toolkit/promise';

import { PRO_PRODUCT_ID } from '../../config/storeIdentifiers';
import type {
  NativePurchase,
  NativeResponse,
  StoreBillingModule,
} from '../../modules/store-billing';
import type { Billing, PurchaseResult, Receipt } from '../application/services/billing';

const STORE_TIMEOUT_MS = 15_000;

/** For calls that show no store UI. A timeout resolves with the code `serviceUnavailable`. */
async function callWithTimeout(callStore: () => Promise<NativeResponse>): Promise<NativeResponse> {
  try {
    return await withTimeout(callStore, STORE_TIMEOUT_MS);
  } catch (error) {
    if (error instanceof TimeoutError) return { code: 'serviceUnavailable' };
    throw error;
  }
}

function findProPurchase({ purchases }: NativeResponse): NativePurchase | undefined {
  return purchases?.find(({ productIds }) => productIds.includes(PRO_PRODUCT_ID));
}

function parseResponse(response: NativeResponse): PurchaseResult {
  const purchase = findProPurchase(response);
  if (purchase?.isPending) return { status: 'pending' };
  if (purchase) {
    const { store, token, transactionId } = purchase;
    return { status: 'purchased', receipt: { store, token, transactionId } };
  }

  switch (response.code) {
    case 'pending':
      return { status: 'pending' };
    case 'userCancelled':
      return { status: 'cancelled' };
    case 'networkError':
    case 'serviceUnavailable':
      return { status: 'timedOut' };
    default:
      return { status: 'refused', message: response.message ?? null };
  }
}

export function createStoreBilling(nativeModule: StoreBillingModule): Billing {
  function queryPurchases(): Promise<NativeResponse> {
    return callWithTimeout(() => nativeModule.getPurchases());
  }

  async function getOwnedReceipt(): Promise<Receipt | null> {
    const result = parseResponse(await queryPurchases());
    return result.status === 'purchased' ? result.receipt : null;
  }

  return {
    async getPrice() {
      const { price } = await callWithTimeout(() => nativeModule.getPrice(PRO_PRODUCT_ID));
      return price ?? null;
    },
    async buy() {
      const response = await nativeModule.purchaseProduct(PRO_PRODUCT_ID);
      return parseResponse(response.code === 'alreadyOwned' ? await queryPurchases() : response);
    },
    async restore() {
      const response = await nativeModule.restorePurchases();
      if (response.code === 'ok' && !findProPurchase(response)) return { status: 'notOwned' };
      return parseResponse(response);
    },
    isPro: async () => (await getOwnedReceipt()) !== null,
    getOwnedReceipt,
    async finishTransaction({ transactionId }) {
      if (findProPurchase(await queryPurchases())?.isAcknowledged) return;

      const { code } = await callWithTimeout(() => nativeModule.finishTransaction(transactionId));
      if (code !== 'ok') throw new Error(`finishTransaction returned code ${code}`);
    },
    subscribeToUpdates(listener) {
      const subscription = nativeModule.addListener('onPurchasesUpdated', listener);
      return () => subscription.remove();
    },
  };
}
