import { createFakeMonitor } from '../../dev/fakes/fakeMonitor';
import { signedOutKeyStore } from '../../dev/fakes/signedOutKeyStore';
import { createFakeReceipt } from '../../dev/functions/src/fakeReceipt';
import { toggleBookmark } from '../../src/application/answerThunks';
import { ServerUnreachableError } from '../../src/application/services/sync';
import { signIn } from '../../src/application/sync/identity';
import { setSyncEnabled } from '../../src/application/sync/syncState';
import { listServerDocuments } from '../support/emulatorServer';
import { createFakePlatformAccount } from '../support/fakePlatformAccount';
import {
  launchDevice,
  launchSyncedPair,
  waitForStatus,
  waitUntil,
  waitUntilSynced,
} from '../support/syncDevice';

async function launchWithBookmark(itemId: string) {
  const account = createFakePlatformAccount();
  const device = launchDevice({ syncKeyStore: account });
  device.dispatch(toggleBookmark(itemId));
  await waitUntilSynced(device);
  return { account, device };
}

describe('the uid', () => {
  it('is shared by two devices on one platform account', async () => {
    const [deviceA, deviceB] = await launchSyncedPair();

    expect(deviceB.getUid()).toBe(deviceA.getUid());
  });

  it('is the same after three cold starts, one of them offline', async () => {
    const firstLaunch = launchDevice();
    await waitUntilSynced(firstLaunch);

    const secondLaunch = await firstLaunch.relaunch({ networkMonitor: createFakeMonitor(false) });
    await waitForStatus(secondLaunch, 'offline');
    const thirdLaunch = await secondLaunch.relaunch({ networkMonitor: createFakeMonitor(true) });
    await waitUntilSynced(thirdLaunch);

    expect(thirdLaunch.getUid()).toBe(firstLaunch.getUid());
  });

  it('is the same for concurrent sign-ins', async () => {
    const device = launchDevice({ syncKeyStore: signedOutKeyStore });

    const clients = await Promise.all([device.dispatch(signIn()), device.dispatch(signIn())]);

    expect(clients[1].uid).toBe(clients[0].uid);
  });

  it('is kept when sync is switched off', async () => {
    const { device } = await launchWithBookmark('q1-001');
    const syncedUid = device.getUid();

    device.dispatch(setSyncEnabled(false));

    expect((await device.dispatch(signIn())).uid).toBe(syncedUid);
  });

  it('is kept when an anonymous user starts to sync', async () => {
    const device = launchDevice();
    device.dispatch(setSyncEnabled(false));
    const anonymousClient = await device.dispatch(signIn());

    device.dispatch(setSyncEnabled(true));
    await waitUntilSynced(device);

    expect(device.getUid()).toBe(anonymousClient.uid);
  });
});

describe('the sync key', () => {
  it('is published unchanged after a kill between linking and publishing', async () => {
    const account = createFakePlatformAccount();
    const publishKey = jest.fn().mockRejectedValue(new ServerUnreachableError());
    const firstLaunch = launchDevice({ syncKeyStore: { ...account, publishKey } });
    await waitForStatus(firstLaunch, 'failed');

    await waitUntilSynced(await firstLaunch.relaunch({ syncKeyStore: account }));

    expect([...account.keys]).toEqual(publishKey.mock.calls[0]);
  });

  it('joins two first launches, with the records of both', async () => {
    const launches = await Promise.all(['q1-001', 'q1-002'].map(launchWithBookmark));
    const syncKeys = launches.flatMap(({ account }) => [...account.keys]);

    for (const { account } of launches) await Promise.all(syncKeys.map(account.publishKey));

    await waitUntil(() => {
      for (const { device } of launches) {
        expect([...device.getRecords().progress.keys()].sort()).toEqual(['q1-001', 'q1-002']);
      }
    });
  });

  it('is published again when the initial download discards it', async () => {
    const { account } = await launchWithBookmark('q1-001');
    const publishedKeys = [...account.keys];

    account.keys.clear();
    account.emitEvent('initialDownload');

    await waitUntil(() => expect([...account.keys]).toEqual(publishedKeys));
  });
});

describe('the platform account', () => {
  it('is required for any upload of study data', async () => {
    const device = launchDevice({ syncKeyStore: signedOutKeyStore });
    device.dispatch(toggleBookmark('q1-001'));

    const { uid } = await device.dispatch(signIn());
    await waitForStatus(device, 'noAccount');

    expect(await listServerDocuments(uid, 'progress')).toEqual([]);
  });

  it('switches sync off when it changes', async () => {
    const { account, device } = await launchWithBookmark('q1-001');

    account.emitEvent('accountChanged');

    expect(device.getStatus()).toBe('accountChanged');
  });

  it('switches sync off when it changed while the app was closed', async () => {
    const { device } = await launchWithBookmark('q1-001');
    const otherAccount = createFakePlatformAccount();

    await waitForStatus(await device.relaunch({ syncKeyStore: otherAccount }), 'accountChanged');

    expect([...otherAccount.keys]).toEqual([]);
  });

  it('gets a new user with every record when sync is switched on after a change', async () => {
    const { account, device } = await launchWithBookmark('q1-001');
    const previousUid = device.getUid();
    account.keys.clear();
    account.emitEvent('accountChanged');

    device.dispatch(setSyncEnabled(true));
    await waitUntilSynced(device);

    expect(device.getUid()).not.toBe(previousUid);
    expect(await listServerDocuments(device.getUid(), 'progress')).toMatchObject([
      { itemId: 'q1-001' },
    ]);
  });
});

describe('the entitlement', () => {
  it('is verified with sync switched off', async () => {
    const device = launchDevice();
    device.dispatch(setSyncEnabled(false));
    const client = await device.dispatch(signIn());

    const response = await client.verifyEntitlement({
      receipt: createFakeReceipt(),
      source: 'store',
    });

    expect(response).toMatchObject({ entitlement: { pro: true }, receiptStatus: 'valid' });
  });

  it('reaches a subscriber on another device', async () => {
    const devices = await launchSyncedPair();
    const [clientA, clientB] = await Promise.all(
      devices.map((device) => device.dispatch(signIn())),
    );
    const entitlement = new Promise((resolve, reject) =>
      clientB.subscribeToEntitlement(resolve, reject),
    );

    await clientA.verifyEntitlement({ receipt: createFakeReceipt(), source: 'store' });

    expect(await entitlement).toEqual({
      pro: true,
      source: 'store',
      verifiedAt: expect.any(Number),
    });
  });
});
