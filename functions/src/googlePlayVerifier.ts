import { z } from 'zod';

import { APPLICATION_ID, PRO_PRODUCT_ID } from '../../config/storeIdentifiers';
import type { StoreTransaction, StoreVerifier, TransactionStatus } from './storeVerifier';

const STORE = 'googlePlay';
const TOKENS_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases/productsv2/tokens`;
const REQUEST_TIMEOUT_MS = 10_000;
const UNKNOWN_TOKEN_HTTP_STATUSES = [400, 404, 410];
const STATUS_BY_PURCHASE_STATE = {
  PURCHASED: 'valid',
  PENDING: 'pending',
  CANCELLED: 'revoked',
} as const;

const purchaseSchema = z.object({
  purchaseStateContext: z.object({ purchaseState: z.enum(['PURCHASED', 'PENDING', 'CANCELLED']) }),
  productLineItem: z.array(z.object({ productId: z.string() })),
  testPurchaseContext: z.object({}).optional(),
});

type GooglePlayOptions = Readonly<{
  apiOrigin: string;
  /** Resolves to an OAuth access token with the `androidpublisher` scope. */
  getAccessToken(): Promise<string | null | undefined>;
}>;

export function createGooglePlayVerifier(options: GooglePlayOptions): StoreVerifier {
  async function verifyReceipt(token: string): Promise<StoreTransaction | null> {
    const url = `${options.apiOrigin}${TOKENS_PATH}/${encodeURIComponent(token)}`;
    const response = await fetch(url, {
      headers: { Authorization: `Bearer ${await options.getAccessToken()}` },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (UNKNOWN_TOKEN_HTTP_STATUSES.includes(response.status)) return null;
    if (!response.ok) throw new Error(`GET ${TOKENS_PATH} returned status ${response.status}`);

    const purchase = purchaseSchema.parse(await response.json());
    if (!purchase.productLineItem.some(({ productId }) => productId === PRO_PRODUCT_ID)) {
      return null;
    }
    return {
      store: STORE,
      id: token,
      isSandbox: purchase.testPurchaseContext !== undefined,
      status: STATUS_BY_PURCHASE_STATE[purchase.purchaseStateContext.purchaseState],
    };
  }

  async function fetchStatus({ id }: StoreTransaction): Promise<TransactionStatus> {
    const transaction = await verifyReceipt(id);
    // A misconfigured Play Console gives the same response, so it must not count as a refund.
    if (!transaction) throw new Error('Google Play does not recognize a recorded purchase token');
    return transaction.status;
  }

  return { store: STORE, verifyReceipt, fetchStatus };
}
