import { addDays } from 'date-fns/addDays';

const PURCHASE_STATUS_EXPIRY_DAYS = 3;

/** A store does not report a declined approval, so the status of a purchase is kept for a limited time. */
export function isPurchaseStatusExpired(updatedAt: number, now: number): boolean {
  return now >= addDays(updatedAt, PURCHASE_STATUS_EXPIRY_DAYS).getTime();
}
