import { PRO_PRODUCT_ID } from '../../config/storeIdentifiers';
import type {
  NativePurchase,
  NativeResponse,
  StoreBillingModule,
} from '../../modules/store-billing';
import type { Billing, PurchaseResult } from '../application/services/billing';
import { createStoreBilling } from './storeBilling';

const RECEIPT = { store: 'googlePlay', token: 'token', transactionId: '1' } as const;
const PURCHASED = { status: 'purchased', receipt: RECEIPT };

function mockResponse(response: NativeResponse): jest.Mock {
  return jest.fn().mockResolvedValue(response);
}

function mockPurchase(fields: Partial<NativePurchase> = {}): jest.Mock {
  const purchase = { ...RECEIPT, productIds: [PRO_PRODUCT_ID], ...fields };
  return mockResponse({ code: 'ok', purchases: [purchase] });
}

function buildBilling(overrides: Partial<StoreBillingModule> = {}): Billing {
  const emptyResponse = mockResponse({ code: 'ok', purchases: [] });
  return createStoreBilling({
    getPrice: emptyResponse,
    purchaseProduct: emptyResponse,
    getPurchases: emptyResponse,
    restorePurchases: emptyResponse,
    finishTransaction: emptyResponse,
    addListener: jest.fn(),
    ...overrides,
  });
}

jest.useFakeTimers();

describe('getPrice', () => {
  it("returns the store's price", async () => {
    const billing = buildBilling({ getPrice: mockResponse({ code: 'ok', price: '¥980' }) });

    expect(await billing.getPrice()).toBe('¥980');
  });

  it('returns null when the product is unavailable', async () => {
    const billing = buildBilling({ getPrice: mockResponse({ code: 'productUnavailable' }) });

    expect(await billing.getPrice()).toBeNull();
  });

  it('returns null after 15 seconds without a response', async () => {
    const price = buildBilling({ getPrice: () => new Promise(() => {}) }).getPrice();

    await jest.advanceTimersByTimeAsync(15_000);

    expect(await price).toBeNull();
  });
});

describe('buy', () => {
  it('returns the receipt of a completed purchase', async () => {
    expect(await buildBilling({ purchaseProduct: mockPurchase() }).buy()).toEqual(PURCHASED);
  });

  it('leaves the transaction unfinished', async () => {
    const finishTransaction = mockResponse({ code: 'ok' });

    await buildBilling({ purchaseProduct: mockPurchase(), finishTransaction }).buy();

    expect(finishTransaction).not.toHaveBeenCalled();
  });

  it('reports an unpaid purchase as pending', async () => {
    const billing = buildBilling({ purchaseProduct: mockPurchase({ isPending: true }) });

    expect(await billing.buy()).toEqual({ status: 'pending' });
  });

  it('returns the existing receipt when Pro is already owned', async () => {
    const purchaseProduct = mockResponse({ code: 'alreadyOwned' });
    const billing = buildBilling({ purchaseProduct, getPurchases: mockPurchase() });

    expect(await billing.buy()).toEqual(PURCHASED);
  });

  it.each<[NativeResponse, PurchaseResult]>([
    [{ code: 'pending' }, { status: 'pending' }],
    [{ code: 'userCancelled' }, { status: 'cancelled' }],
    [{ code: 'networkError' }, { status: 'timedOut' }],
    [{ code: 'serviceUnavailable' }, { status: 'timedOut' }],
    [{ code: 'productUnavailable' }, { status: 'refused', message: null }],
    [
      { code: 'error', message: 'Not allowed' },
      { status: 'refused', message: 'Not allowed' },
    ],
  ])('maps %j to %j', async (response, expectedResult) => {
    const billing = buildBilling({ purchaseProduct: mockResponse(response) });

    expect(await billing.buy()).toEqual(expectedResult);
  });
});

describe('restore', () => {
  it("returns the account's receipt", async () => {
    expect(await buildBilling({ restorePurchases: mockPurchase() }).restore()).toEqual(PURCHASED);
  });

  it('reports an account without purchases as notOwned', async () => {
    expect(await buildBilling().restore()).toEqual({ status: 'notOwned' });
  });

  it('reports a dismissed sign-in prompt as cancelled', async () => {
    const billing = buildBilling({ restorePurchases: mockResponse({ code: 'userCancelled' }) });

    expect(await billing.restore()).toEqual({ status: 'cancelled' });
  });
});

describe('ownership', () => {
  it('returns the owned receipt', async () => {
    expect(await buildBilling({ getPurchases: mockPurchase() }).getOwnedReceipt()).toEqual(RECEIPT);
  });

  it('is Pro with a completed purchase', async () => {
    expect(await buildBilling({ getPurchases: mockPurchase() }).isPro()).toBe(true);
  });

  it.each([{ isPending: true }, { productIds: ['other'] }])(
    'is not Pro with %j',
    async (fields) => {
      expect(await buildBilling({ getPurchases: mockPurchase(fields) }).isPro()).toBe(false);
    },
  );
});

describe('finishTransaction', () => {
  it('passes the transaction id to the store', async () => {
    const finishTransaction = mockResponse({ code: 'ok' });
    const billing = buildBilling({ getPurchases: mockPurchase(), finishTransaction });

    await billing.finishTransaction(RECEIPT);

    expect(finishTransaction).toHaveBeenCalledWith('1');
  });

  it('skips an acknowledged purchase', async () => {
    const finishTransaction = mockResponse({ code: 'ok' });
    const getPurchases = mockPurchase({ isAcknowledged: true });

    await buildBilling({ getPurchases, finishTransaction }).finishTransaction(RECEIPT);

    expect(finishTransaction).not.toHaveBeenCalled();
  });

  it('rejects when the store fails', async () => {
    const billing = buildBilling({ finishTransaction: mockResponse({ code: 'networkError' }) });

    await expect(billing.finishTransaction(RECEIPT)).rejects.toThrow('code networkError');
  });
});

describe('subscribeToUpdates', () => {
  it('registers the listener for the native event', () => {
    const addListener = jest.fn();
    const listener = jest.fn();

    buildBilling({ addListener }).subscribeToUpdates(listener);

    expect(addListener).toHaveBeenCalledWith('onPurchasesUpdated', listener);
  });

  it('removes the native subscription on unsubscribe', () => {
    const remove = jest.fn();
    const billing = buildBilling({ addListener: () => ({ remove }) });
    const unsubscribe = billing.subscribeToUpdates(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
