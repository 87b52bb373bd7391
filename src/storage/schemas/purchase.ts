import * as v from 'valibot';

import { ENTITLEMENT_SOURCES, type Entitlement } from '../../domain/entitlement';
import { timestampSchema } from './primitives';

export const entitlementSchema: v.GenericSchema<Entitlement> = v.object({
  pro: v.boolean(),
  source: v.picklist(ENTITLEMENT_SOURCES),
  verifiedAt: timestampSchema,
});

/** A purchase that awaits the store's approval or the server's verification, or that failed it. */
export const pendingPurchaseSchema = v.variant('status', [
  v.object({ status: v.picklist(['awaitingApproval', 'rejected']), updatedAt: timestampSchema }),
  v.object({
    status: v.literal('unverified'),
    receipt: v.object({ store: v.string(), token: v.string(), transactionId: v.string() }),
    source: v.picklist(ENTITLEMENT_SOURCES),
  }),
]);
