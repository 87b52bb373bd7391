import { createFakeBilling } from '../../dev/fakes/fakeBilling';
import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { signedOutKeyStore } from '../../dev/fakes/signedOutKeyStore';
import { createRefundRecorder } from '../../dev/functions/src/refundRecorder';
import { emulators } from '../../firebase.dev.json';
import { revealItem } from '../../src/application/answerThunks';
import { acquirePro } from '../../src/application/purchase/purchaseThunks';
import {
  selectPendingPurchase,
  verifyEntitlement,
} from '../../src/application/purchase/verification';
import { selectQuestionAllowance } from '../../src/application/selectors/questions';
import { selectIsPro } from '../../src/application/selectors/records';
import { ServerUnreachableError } from '../../src/application/services/sync';
import { getDateKey } from '../../src/domain/time';
import { buildProgressRecords, buildSeenProgress, buildUsageRecords } from '../support/builders';
import { createFakePlatformAccount } from '../support/fakePlatformAccount';
import {
  launchDevice,
  launchSyncedPair,
  waitUntil,
  waitUntilSynced,
  type Device,
} from '../support/syncDevice';

const INVALID_RECEIPT = { store: 'fakeStore', token: 'unsigned', transactionId: '1' };

const UNREACHABLE_VERIFICATION = {
  interceptClient: () => ({
    verifyEntitlement: () => Promise.reject(new ServerUnreachableError('timeout')),
  }),
};

function launchDeviceWithBilling(options = {}) {
  const billing = createFakeBilling(
    createMemoryStore(),
    createRefundRecorder(emulators.functions.host),
  );
  return launchDevice({ billing, syncKeyStore: signedOutKeyStore, ...options });
}

async function launchDeviceWithPurchase(options = {}) {
  const device = launchDeviceWithBilling(options);
  await device.dispatch(acquirePro('store'));
  return device;
}

function waitForPro(device: Device, expected = true) {
  return waitUntil(() => expect(selectIsPro(device.getState())).toBe(expected));
}

it('finishes the store transaction only after the server grants Pro', async () => {
  const device = launchDeviceWithBilling();
  const proAtFinish = new Set();
  jest.spyOn(device.services.billing, 'finishTransaction').mockImplementation(async () => {
    proAtFinish.add(selectIsPro(device.getState()));
  });

  await device.dispatch(acquirePro('store'));

  expect(proAtFinish).toEqual(new Set([true]));
});

it('grants Pro at the next launch for a pending purchase that was approved while closed', async () => {
  const device = launchDeviceWithBilling();
  device.services.billing.setOutcome('pending');
  await device.dispatch(acquirePro('store'));
  await device.killApp();

  device.services.billing.approvePendingPurchase();

  await waitForPro(await device.relaunch());
});

it('grants Pro after a verification timeout and a kill, with no second payment', async () => {
  const device = await launchDeviceWithPurchase(UNREACHABLE_VERIFICATION);
  const buy = jest.spyOn(device.services.billing, 'buy');

  await waitForPro(await device.relaunch());

  expect(buy).not.toHaveBeenCalled();
});

it('verifies an unverified purchase on reconnect', async () => {
  const interceptClient = jest.fn(UNREACHABLE_VERIFICATION.interceptClient);
  const device = launchDeviceWithBilling({ interceptClient });
  device.setOnline(false);
  await device.dispatch(acquirePro('store'));

  interceptClient.mockReset();
  device.setOnline(true);

  await waitForPro(device);
});

it('keeps the purchase pending while its transaction cannot be finished', async () => {
  const device = launchDeviceWithBilling();
  jest
    .spyOn(device.services.billing, 'finishTransaction')
    .mockRejectedValue(new Error('store error'));

  await device.dispatch(acquirePro('store'));

  expect(selectPendingPurchase(device.getState()).status).toBe('unverified');
});

it('keeps Pro when verification has been unreachable for 30 days', async () => {
  const clock = { now: () => Date.now() + 30 * 86_400_000 };
  const device = await (
    await launchDeviceWithPurchase()
  ).relaunch({ ...UNREACHABLE_VERIFICATION, clock });

  expect(await device.dispatch(verifyEntitlement())).toBe('unavailable');
  expect(selectIsPro(device.getState())).toBe(true);
});

it('stays free for a receipt that the server rejects', async () => {
  const device = launchDeviceWithBilling();
  jest
    .spyOn(device.services.billing, 'buy')
    .mockResolvedValue({ status: 'purchased', receipt: INVALID_RECEIPT });

  await device.dispatch(acquirePro('store'));

  expect(selectPendingPurchase(device.getState()).status).toBe('rejected');
  expect(selectIsPro(device.getState())).toBe(false);
});

it.each([
  ['absent', null],
  ['invalid', INVALID_RECEIPT],
])(
  'keeps Pro on both synced devices when the receipt of the second is %s',
  async (receiptStatus, receipt) => {
    const devices = await launchSyncedPair();
    await devices[0].dispatch(acquirePro('store'));
    await waitForPro(devices[1]);
    jest.spyOn(devices[1].services.billing, 'getOwnedReceipt').mockResolvedValue(receipt);

    expect(await devices[1].dispatch(verifyEntitlement())).toBe(receiptStatus);
    expect(devices.map((device) => selectIsPro(device.getState()))).toEqual([true, true]);
  },
);

describe('a refund with 80 new questions used today', () => {
  let device: Device;

  beforeEach(async () => {
    const usageRecords = buildUsageRecords({ date: getDateKey(Date.now()), newQuestions: 80 });
    device = await launchDeviceWithPurchase({
      records: { ...usageRecords, ...buildProgressRecords(buildSeenProgress()) },
    });
    await waitForPro(device);
    await device.services.billing.refundPurchase();
    await waitForPro(device, false);
  });

  it('leaves an allowance of 0', () => {
    expect(selectQuestionAllowance(device.getState())).toBe(0);
  });

  it('keeps a seen question reviewable', () => {
    expect(device.dispatch(revealItem('q1-001'))).toBe('saved');
  });
});

describe('with a failing sync key store', () => {
  const error = new Error('key store is unavailable');

  it('grants Pro to an anonymous user', async () => {
    const syncKeyStore = { ...createFakePlatformAccount(), listKeys: () => Promise.reject(error) };

    await waitForPro(await launchDeviceWithPurchase({ syncKeyStore }));
  });

  it('keeps the user of a device that has synced', async () => {
    const device = launchDevice();
    await waitUntilSynced(device);
    const syncedUid = device.getUid();
    jest.spyOn(device.services.syncKeyStore, 'listKeys').mockRejectedValue(error);

    await device.dispatch(acquirePro('store'));
    await waitForPro(device);

    expect(device.getUid()).toBe(syncedUid);
  });
});
