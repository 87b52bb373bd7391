import type { Entitlement } from '../../domain/entitlement';
import { MAIN_ID, type RecordOf } from '../../storage/collections';
import { storeRecords } from '../recordThunks';
import { selectIsPro } from '../selectors/records';
import type { VerificationResponse } from '../services/sync';
import type { AppThunk, RootState } from '../store';
import { signIn } from '../sync/identity';
import { recordUnexpectedError } from '../sync/retry';

type PendingPurchase = RecordOf<'pendingPurchase'>;
export type ReceiptStatus = VerificationResponse['receiptStatus'];

export function selectPendingPurchase(state: RootState): PendingPurchase | undefined {
  return state.records.pendingPurchase.get(MAIN_ID);
}

export function storePendingPurchase(pendingPurchase: PendingPurchase | null): AppThunk<boolean> {
  return storeRecords({ pendingPurchase: { [MAIN_ID]: pendingPurchase } });
}

export function needsRetry(receiptStatus: ReceiptStatus): boolean {
  return receiptStatus === 'unavailable' || receiptStatus === 'pending';
}

/** Caches the server's result, if it is later than the cached one. Returns false when the write fails. */
export function cacheEntitlement(entitlement: Entitlement): AppThunk<boolean> {
  return (dispatch, getState) => {
    const cachedEntitlement = getState().records.entitlement.get(MAIN_ID);
    if (cachedEntitlement && cachedEntitlement.verifiedAt >= entitlement.verifiedAt) return true;
    return dispatch(storeRecords({ entitlement: { [MAIN_ID]: entitlement } }));
  };
}

function requestVerification(): AppThunk<Promise<ReceiptStatus>> {
  return async (dispatch, getState, { billing }) => {
    const ownedReceipt = await billing.getOwnedReceipt();
    const pendingPurchase = selectPendingPurchase(getState());
    const { receipt, source } =
      pendingPurchase?.status === 'unverified'
        ? pendingPurchase
        : { receipt: ownedReceipt, source: 'store' as const };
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
    dispatch(storePendingPurchase(null));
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
