import type { Entitlement } from '../../domain/entitlement';
import type { RestoreResult } from '../services/billing';
import type { AppThunk } from '../store';
import {
  needsRetry,
  selectPendingPurchase,
  storePendingPurchase,
  verifyEntitlement,
} from './verification';
import { verificationRequested } from './watchEntitlement';

/** `rejected` means that the store delivered a receipt and the server did not accept it. */
export type PurchaseFailure =
  | Extract<RestoreResult, { status: 'refused' | 'timedOut' | 'notOwned' }>
  | Readonly<{ status: 'rejected' }>;

/**
 * Buys Pro when `source` is `store`, and restores it otherwise. Resolves to `null` unless there is a
 * failure to show: the state holds a granted, pending or unverified purchase.
 */
export function acquirePro(
  source: Entitlement['source'],
): AppThunk<Promise<PurchaseFailure | null>> {
  return async (dispatch, getState, { billing, crashReporter }) => {
    const request = source === 'store' ? billing.buy() : billing.restore();
    const result = await request.catch((error: unknown) => {
      crashReporter.recordError(error);
      return { status: 'refused', message: null } as const;
    });
    if (result.status === 'cancelled') return null;
    if (result.status === 'pending') {
      dispatch(storePendingPurchase({ status: 'awaitingApproval' }));
      return null;
    }
    // A store does not report a declined approval, so only a restore can show that none is left.
    if (
      result.status === 'notOwned' &&
      selectPendingPurchase(getState())?.status === 'awaitingApproval'
    ) {
      dispatch(storePendingPurchase(null));
    }
    if (result.status !== 'purchased') return result;

    dispatch(storePendingPurchase({ status: 'unverified', receipt: result.receipt, source }));
    const receiptStatus = await dispatch(verifyEntitlement());
    if (needsRetry(receiptStatus)) dispatch(verificationRequested());
    return receiptStatus === 'invalid' || receiptStatus === 'revoked'
      ? { status: 'rejected' }
      : null;
  };
}
