import { signedOutKeyStore } from '../../dev/fakes/signedOutKeyStore';
import { toggleBookmark } from '../../src/application/answerThunks';
import { queueReport } from '../../src/application/reports';
import { ServerUnreachableError } from '../../src/application/services/sync';
import { updateStudySettings } from '../../src/application/settingsThunks';
import { deleteCloudData } from '../../src/application/sync/deleteCloudData';
import { setSyncEnabled } from '../../src/application/sync/syncState';
import { hasServerUser, listServerDocuments, serverFirestore } from '../support/emulatorServer';
import { createFakePlatformAccount } from '../support/fakePlatformAccount';
import {
  answerRecallQuestions,
  launchDevice,
  launchSyncedPair,
  waitForStatus,
  waitUntil,
  waitUntilSynced,
  type Device,
} from '../support/syncDevice';

async function listServerCollections(uid: string) {
  const collections = await serverFirestore.doc(`users/${uid}`).listCollections();
  return collections.map(({ id }) => id);
}

async function sendReport(device: Device) {
  const reportId = device.dispatch(queueReport('q1-002', { category: 'typo', comment: '' }));
  await waitUntil(() => expect(device.getRecords().reports.get(reportId).sent).toBe(true));
}

async function launchWithCloudData(options = {}) {
  const device = launchDevice(options);
  answerRecallQuestions(device, ['q1-001']);
  device.dispatch(updateStudySettings({ dailyGoal: 30 }));
  await sendReport(device);
  await waitUntilSynced(device);
  return device;
}

describe('on the deleting device', () => {
  it('deletes every document, the user and the sync key', async () => {
    const device = await launchWithCloudData();
    const uid = device.getUid();
    expect(await listServerCollections(uid)).toHaveLength(6);
    expect(await hasServerUser(uid)).toBe(true);

    expect(await device.dispatch(deleteCloudData())).toBe('deleted');

    expect(await listServerCollections(uid)).toEqual([]);
    expect(await hasServerUser(uid)).toBe(false);
    expect(await device.services.syncKeyStore.listKeys()).toEqual([]);
  });

  it('keeps the study data, with sync off', async () => {
    const device = await launchWithCloudData();

    await device.dispatch(deleteCloudData());

    expect(device.getRecords().progress.get('q1-001').totalAttempts).toBe(1);
    expect(device.getStatus()).toBe('cloudDataDeleted');
  });

  it('deletes the reports and the user of a device with no platform account', async () => {
    const device = launchDevice({ syncKeyStore: signedOutKeyStore });
    await sendReport(device);

    await device.dispatch(deleteCloudData());

    expect(await listServerCollections(device.getUid())).toEqual([]);
    expect(await hasServerUser(device.getUid())).toBe(false);
  });

  it('deletes the user of every key in the platform account', async () => {
    const [device, otherDevice] = await Promise.all([launchWithCloudData(), launchWithCloudData()]);
    const [otherKey] = otherDevice.services.syncKeyStore.keys;
    await otherDevice.killApp();
    device.services.syncKeyStore.keys.add(otherKey);

    await device.dispatch(deleteCloudData());

    expect(device.services.crashReporter.recordError).not.toHaveBeenCalled();
    expect(await listServerCollections(otherDevice.getUid())).toEqual([]);
  });

  it('uploads everything again when sync is switched on after an interrupted deletion', async () => {
    const device = await launchWithCloudData({
      interceptClient: ({ uid }) => ({
        async deleteAccount() {
          await serverFirestore.doc(`users/${uid}/progress/q1-001`).delete();
          throw new ServerUnreachableError();
        },
      }),
    });
    expect(await device.dispatch(deleteCloudData())).toBe('failed');

    device.dispatch(setSyncEnabled(true));
    await waitUntilSynced(device);

    expect(await listServerDocuments(device.getUid(), 'progress')).toHaveLength(1);
  });
});

describe('on another device', () => {
  it('switches sync off when the key leaves the platform account', async () => {
    const [deviceA, deviceB] = await launchSyncedPair();

    await deviceA.dispatch(deleteCloudData());

    await waitUntil(() => expect(deviceB.getStatus()).toBe('cloudDataDeleted'));
  });

  it('uploads nothing while it still holds the key and a valid ID token', async () => {
    const deviceA = await launchWithCloudData();
    const accountCopy = createFakePlatformAccount();
    deviceA.services.syncKeyStore.keys.forEach((syncKey) => accountCopy.keys.add(syncKey));
    const deviceB = launchDevice({ syncKeyStore: accountCopy });
    await waitUntilSynced(deviceB);
    const uid = deviceB.getUid();
    await deviceA.dispatch(deleteCloudData());

    deviceB.dispatch(toggleBookmark('q1-003'));
    await waitForStatus(deviceB, 'cloudDataDeleted');

    expect(deviceB.getUid()).toBe(uid);
    expect(await listServerCollections(uid)).toEqual([]);
  });

  it('syncs again after both devices switch sync on', async () => {
    const [deviceA, deviceB] = await launchSyncedPair();
    await deviceA.dispatch(deleteCloudData());
    await waitForStatus(deviceB, 'cloudDataDeleted');
    deviceA.dispatch(toggleBookmark('q1-003'));

    deviceA.dispatch(setSyncEnabled(true));
    deviceB.dispatch(setSyncEnabled(true));

    await waitUntil(() =>
      expect(deviceB.getRecords().progress.get('q1-003').bookmarked).toBe(true),
    );
  });
});
