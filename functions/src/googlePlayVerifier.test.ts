import { APPLICATION_ID, PRO_PRODUCT_ID } from '../../config/storeIdentifiers';
import { startStoreServer, type StoreServer } from '../../tests/support/storeServer';
import { createGooglePlayVerifier } from './googlePlayVerifier';
import type { StoreVerifier } from './storeVerifier';

const TOKENS_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases/productsv2/tokens`;
const PURCHASE_PATH = `${TOKENS_PATH}/abc`;
const PURCHASE = {
  purchaseStateContext: { purchaseState: 'PURCHASED' },
  productLineItem: [{ productId: PRO_PRODUCT_ID }],
};
const TRANSACTION = { store: 'googlePlay', id: 'abc', isSandbox: false, status: 'valid' } as const;

let server: StoreServer;
let verifier: StoreVerifier;

beforeEach(async () => {
  server = await startStoreServer();
  server.setResponse(PURCHASE_PATH, 200, PURCHASE);
  verifier = createGooglePlayVerifier({
    apiOrigin: server.origin,
    getAccessToken: async () => 'access-token',
  });
});

afterEach(() => server.stop());

function updatePurchase(fields: object): void {
  server.setResponse(PURCHASE_PATH, 200, { ...PURCHASE, ...fields });
}

describe('verifyReceipt', () => {
  it('accepts a completed purchase', async () => {
    expect(await verifier.verifyReceipt('abc')).toEqual(TRANSACTION);
  });

  it('sends the access token', async () => {
    await verifier.verifyReceipt('abc');

    expect(server.authorizationHeaders).toEqual(['Bearer access-token']);
  });

  it('encodes the token as one path segment', async () => {
    server.setResponse(`${TOKENS_PATH}/a%2Fb`, 200, PURCHASE);

    expect(await verifier.verifyReceipt('a/b')).toMatchObject({ id: 'a/b' });
  });

  it.each([
    ['PENDING', 'pending'],
    ['CANCELLED', 'revoked'],
  ])('reports purchaseState %s as %s', async (purchaseState, status) => {
    updatePurchase({ purchaseStateContext: { purchaseState } });

    expect(await verifier.verifyReceipt('abc')).toMatchObject({ status });
  });

  it("marks a license tester's purchase as sandbox", async () => {
    updatePurchase({ testPurchaseContext: { fopType: 'TEST' } });

    expect(await verifier.verifyReceipt('abc')).toMatchObject({ isSandbox: true });
  });

  it('refuses another product', async () => {
    updatePurchase({ productLineItem: [{ productId: 'other.product' }] });

    expect(await verifier.verifyReceipt('abc')).toBeNull();
  });

  it.each([400, 404, 410])('refuses a token on HTTP status %i', async (httpStatus) => {
    server.setResponse(PURCHASE_PATH, httpStatus);

    expect(await verifier.verifyReceipt('abc')).toBeNull();
  });

  it.each([401, 429, 503])('rejects on HTTP status %i', async (httpStatus) => {
    server.setResponse(PURCHASE_PATH, httpStatus);

    await expect(verifier.verifyReceipt('abc')).rejects.toThrow(`status ${httpStatus}`);
  });

  it('rejects when the store is unreachable', async () => {
    server.dropConnections();

    await expect(verifier.verifyReceipt('abc')).rejects.toThrow('fetch failed');
  });
});

describe('fetchStatus', () => {
  it('reports a refund', async () => {
    updatePurchase({ purchaseStateContext: { purchaseState: 'CANCELLED' } });

    expect(await verifier.fetchStatus(TRANSACTION)).toBe('revoked');
  });

  it('rejects when the store does not recognize a recorded token', async () => {
    server.setResponse(PURCHASE_PATH, 404);

    await expect(verifier.fetchStatus(TRANSACTION)).rejects.toThrow('does not recognize');
  });

  it('rejects an unspecified purchaseState', async () => {
    updatePurchase({ purchaseStateContext: { purchaseState: 'PURCHASE_STATE_UNSPECIFIED' } });

    await expect(verifier.fetchStatus(TRANSACTION)).rejects.toThrow('purchaseState');
  });
});
