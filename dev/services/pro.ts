import type { ProServices, TrackingStatus } from '../../src/application/services/pro';
import type { KeyValueStore } from '../../src/storage/keyValueStore';
import { createActionControl, createStateControl, type DevServices } from '../devControl';
import { EMULATOR_HOST } from '../emulatorHost';
import { FakeAdSlot } from '../fakes/FakeAdSlot';
import { createFakeBilling, PRICE_MODES, STORE_OUTCOMES } from '../fakes/fakeBilling';
import { createRefundRecorder } from '../functions/src/refundRecorder';

export function createDevProServices(devStorage: KeyValueStore): DevServices<ProServices> {
  const billing = createFakeBilling(devStorage, createRefundRecorder(EMULATOR_HOST));
  let trackingStatus: TrackingStatus = 'granted';
  return {
    services: {
      billing,
      trackingPermission: { request: async () => trackingStatus },
      AdSlot: FakeAdSlot,
    },
    controls: [
      createStateControl(devStorage, 'store', STORE_OUTCOMES, billing.setOutcome),
      createStateControl(devStorage, 'price', PRICE_MODES, billing.setPriceMode),
      createActionControl('purchase', {
        approve: billing.approvePendingPurchase,
        makeOnOtherDevice: billing.addPurchaseFromOtherDevice,
        refund: billing.refundPurchase,
      }),
      createStateControl(devStorage, 'tracking', ['granted', 'denied'], (option) => {
        trackingStatus = option;
      }),
    ],
  };
}
