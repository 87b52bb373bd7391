import { z } from 'zod';

import { ENTITLEMENT_SOURCES, type Entitlement } from '../../domain/entitlement';
import { timestampSchema } from './primitives';

export const entitlementSchema: z.ZodType<Entitlement> = z.object({
  pro: z.boolean(),
  source: z.enum(ENTITLEMENT_SOURCES),
  verifiedAt: timestampSchema,
});

/** A purchase that awaits the store's approval or the server's verification. */
export const pendingPurchaseSchema = z.object({
  receipt: z.object({ store: z.string(), token: z.string(), transactionId: z.string() }).nullable(),
});
