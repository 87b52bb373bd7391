import { FUNCTIONS_REGION } from '../../../config/functionsRegion';
import { emulators } from '../../../firebase.dev.json';
import type { Receipt } from '../../../src/application/services/billing';
import { EMULATOR_PROJECT_ID } from '../../emulatorProject';

/** Creates the `recordRefund` argument of `createFakeBilling` for the Functions emulator. */
export function createRefundRecorder(emulatorHost: string): (receipt: Receipt) => Promise<void> {
  const url = `http://${emulatorHost}:${emulators.functions.port}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}/refundFakePurchase`;

  return async ({ transactionId }) => {
    const response = await fetch(url, { method: 'POST', body: transactionId });
    if (!response.ok) throw new Error(`POST ${url} returned status ${response.status}`);
  };
}
