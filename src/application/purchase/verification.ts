import type { Entitlement } from '../../domain/entitlement';
import { isPurchaseStatusExpired } from '../../domain/purchaseStatus';
import { MAIN_ID, type RecordOf } from '../../storage/collections';
import { selectNow } from '../deviceSlice';
import { saveRecordsLocally } from '../recordThunks';
import { recordUnexpectedError } from '../retry';
import { selectIsPro } from '../selectors/records';
import type { VerificationResponse } from '../services/sync';
import type { AppThunk, RootState } from '../store';
import { signIn } from '../sync/identity';

type PendingPurchase = RecordOf<'pendingPurchase'>;
type ReceiptStatus = VerificationResponse['receiptStatus'];

/** Omits an expired status. An unverified purchase was paid for, so it never expires. */
export function selectPendingPurchase(state: RootState): PendingPurchase | undefined {
  const purchase = state.records.pendingPurchase.get(MAIN_ID);
  if (!purchase || purchase.status === 'unverified') return purchase;
  return isPurchaseStatusExpired(purchase.updatedAt, selectNow(state)) ? undefined : purchase;
}

export function storePendingPurchase(pendingPurchase: PendingPurchase | null): AppThunk<boolean> {
  return saveRecordsLocally({ pendingPurchase: { [MAIN_ID]: pendingPurchase } });
}

export function needsRetry(receiptStatus: ReceiptStatus): boolean {
  return receiptStatus === 'unavailable' || receiptStatus === 'pending';
}

/** Caches the server's result, if it is later than the cached one. Returns false when the write fails. */
export function cacheEntitlement(entitlement: Entitlement): AppThunk<boolean> {
  return (dispatch, getState) => {
    const cachedEntitlement = getState().records.entitlement.get(MAIN_ID);
    if (cachedEntitlement && cachedEntitlement.verifiedAt >= entitlement.verifiedAt) return true;
    return dispatch(saveRecordsLocally({ entitlement: { [MAIN_ID]: entitlement } }));
  };
}

function requestVerification(): AppThunk<Promise<ReceiptStatus>> {
  return async (dispatch, getState, { billing, clock }) => {
    const ownedReceipt = await billing.getOwnedReceipt();
    const pendingPurchase = selectPendingPurchase(getState());
    const unverifiedPurchase = pendingPurchase?.status === 'unverified' ? pendingPurchase : null;
    // The store's current receipt replaces a stored one, which the server may never accept.
    const receipt = ownedReceipt ?? unverifiedPurchase?.receipt ?? null;
    const source = unverifiedPurchase?.source ?? 'store';
    if (!selectIsPro(getState())) {
      if (!receipt) return 'absent';
      dispatch(storePendingPurchase({ status: 'unverified', receipt, source }));
    }

    const client = await dispatch(signIn());
    const { entitlement, receiptStatus } = await client.verifyEntitlement({ receipt, source });
    if (entitlement && !dispatch(cacheEntitlement(entitlement))) return 'unavailable';
    if (!receipt || needsRetry(receiptStatus)) return receiptStatus;

    // Google Play refunds a purchase that is not finished, so a failure here keeps it pending.
    if (receiptStatus === 'valid') await billing.finishTransaction(receipt);
    const rejection = { status: 'rejected', updatedAt: clock.now() } as const;
    dispatch(storePendingPurchase(selectIsPro(getState()) ? null : rejection));
    return receiptStatus;
  };
}

/** Has the server verify this device's receipt. A failure leaves the cached entitlement as it is. */
export function verifyEntitlement(): AppThunk<Promise<ReceiptStatus>> {
  return (dispatch) =>
    dispatch(requestVerification()).catch((error: unknown) => {
      dispatch(recordUnexpectedError(error));
      return 'unavailable';
    });
}
