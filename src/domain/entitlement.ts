import { addDays } from 'date-fns/addDays';

const PURCHASE_STATUS_EXPIRY_DAYS = 3;

export const ENTITLEMENT_SOURCES = ['store', 'restore'] as const;

/** The cached result of the server's verification. The app never decides it. */
export type Entitlement = Readonly<{
  pro: boolean;
  source: (typeof ENTITLEMENT_SOURCES)[number];
  verifiedAt: number;
}>;

/** A store does not report a declined approval, so the status of a purchase is kept for a limited time. */
export function isPurchaseStatusExpired(updatedAt: number, now: number): boolean {
  return now >= addDays(updatedAt, PURCHASE_STATUS_EXPIRY_DAYS).getTime();
}
