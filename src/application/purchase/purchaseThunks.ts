import type { Entitlement } from '../../domain/entitlement';
import type { RestoreResult } from '../services/billing';
import type { AppThunk } from '../store';
import { needsRetry, storePendingPurchase, verifyEntitlement } from './verification';
import { verificationRequested } from './watchEntitlement';

export type PurchaseFailure = Extract<
  RestoreResult,
  { status: 'refused' | 'timedOut' | 'notOwned' }
>;

/**
 * Buys Pro when `source` is `store`, and restores it otherwise. Resolves to `null` unless the store
 * fails: the state holds a granted, pending, unverified or rejected purchase.
 */
export function acquirePro(
  source: Entitlement['source'],
): AppThunk<Promise<PurchaseFailure | null>> {
  return async (dispatch, _getState, { billing, crashReporter, clock }) => {
    const request = source === 'store' ? billing.buy() : billing.restore();
    const result = await request.catch((error: unknown) => {
      crashReporter.recordError(error);
      return { status: 'refused', message: null } as const;
    });
    if (result.status === 'cancelled') return null;
    if (result.status === 'pending') {
      dispatch(storePendingPurchase({ status: 'awaitingApproval', updatedAt: clock.now() }));
      return null;
    }
    if (result.status === 'notOwned') dispatch(storePendingPurchase(null));
    if (result.status !== 'purchased') return result;

    dispatch(storePendingPurchase({ status: 'unverified', receipt: result.receipt, source }));
    const receiptStatus = await dispatch(verifyEntitlement());
    if (needsRetry(receiptStatus)) dispatch(verificationRequested());
    return null;
  };
}
