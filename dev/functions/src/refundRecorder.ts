import type { Receipt } from '../../../src/application/services/billing';

/** Creates the `recordRefund` argument of `createFakeBilling` for the Functions emulator. */
export function createRefundRecorder(emulatorHost: string): (receipt: Receipt) => Promise<void> {
  const url = `http://${emulatorHost}:5001/demo-kasane/asia-northeast1/refundFakePurchase`;

  return async ({ transactionId }) => {
    const response = await fetch(url, { method: 'POST', body: transactionId });
    if (!response.ok) throw new Error(`POST ${url} returned status ${response.status}`);
  };
}
