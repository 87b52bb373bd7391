import { createFakeMonitor } from '../../dev/fakes/fakeMonitor';
import { toggleBookmark } from '../../src/application/answerThunks';
import { ServerUnreachableError } from '../../src/application/services/sync';
import {
  selectSyncState,
  setSyncEnabled,
  updateSyncState,
} from '../../src/application/sync/syncState';
import {
  buildMasteredProgress,
  buildProgress,
  buildProgressRecords,
  buildSeenProgress,
} from '../support/builders';
import { listServerDocuments, updateServerDocument } from '../support/emulatorServer';
import { simulateFullStorage } from '../support/storage';
import {
  answerRecallQuestions,
  launchDevice,
  launchSyncedPair,
  reconnectDevice,
  waitForStatus,
  waitUntil,
  waitUntilSynced,
  type Device,
} from '../support/syncDevice';
import { buildContent } from '../support/testContent';

const rejectAsUnreachable = () => Promise.reject(new ServerUnreachableError());

it.each([
  ['offline', false, 'offline'],
  ['with an unreachable server', true, 'failed'],
])('keeps 120 records and the last synced time on a launch %s', async (_, online, status) => {
  const progressList = buildContent()
    .questions.slice(0, 120)
    .map(({ id }) => buildSeenProgress({ itemId: id }));
  const firstLaunch = launchDevice({ records: buildProgressRecords(...progressList) });
  await waitUntilSynced(firstLaunch);
  const { lastSyncedAt } = selectSyncState(firstLaunch.getState());

  const device = await firstLaunch.relaunch({
    networkMonitor: createFakeMonitor(online),
    interceptClient: () => ({ pullChanges: rejectAsUnreachable }),
  });
  await waitForStatus(device, status);

  expect(device.getRecords().progress.size).toBe(120);
  expect(selectSyncState(device.getState()).lastSyncedAt).toBe(lastSyncedAt);
});

it('uploads after the network goes offline, unknown and online', async () => {
  const device = launchDevice();
  await waitUntilSynced(device);
  device.setOnline(false);
  device.dispatch(toggleBookmark('q1-003'));

  device.setOnline(null);
  await reconnectDevice(device);

  expect(await listServerDocuments(device.getUid(), 'progress')).toMatchObject([
    { bookmarked: true },
  ]);
});

it('uploads an edit that a kill left in the queue', async () => {
  const firstLaunch = launchDevice();
  await waitUntilSynced(firstLaunch);
  firstLaunch.dispatch(toggleBookmark('q1-003'));

  const device = await firstLaunch.relaunch();
  await waitUntilSynced(device);

  expect(await listServerDocuments(device.getUid(), 'progress')).toMatchObject([
    { bookmarked: true },
  ]);
});

it('retries a failed push with no network change', async () => {
  const pushRecord = jest.fn().mockImplementationOnce(rejectAsUnreachable);
  const device = launchDevice({
    interceptClient: (client) => ({ pushRecord: pushRecord.mockImplementation(client.pushRecord) }),
  });
  device.dispatch(toggleBookmark('q1-003'));
  await waitForStatus(device, 'failed');

  await waitUntilSynced(device);

  expect(await listServerDocuments(device.getUid(), 'progress')).toMatchObject([
    { bookmarked: true },
  ]);
});

it('exchanges the edits of a period with sync off once it is switched on', async () => {
  const [deviceA, deviceB] = await launchSyncedPair();
  deviceB.dispatch(setSyncEnabled(false));
  deviceB.dispatch(toggleBookmark('q1-002'));
  deviceA.dispatch(toggleBookmark('q1-001'));
  await waitUntilSynced(deviceA);
  const getProgressCounts = () =>
    [deviceA, deviceB].map((device) => device.getRecords().progress.size);
  expect(getProgressCounts()).toEqual([1, 1]);

  deviceB.dispatch(setSyncEnabled(true));

  await waitUntil(() => expect(getProgressCounts()).toEqual([2, 2]));
});

it('receives a change again after storage failed to hold it', async () => {
  const [deviceA, deviceB] = await launchSyncedPair();
  const setValue = simulateFullStorage(deviceB.services.keyValueStore);
  deviceA.dispatch(toggleBookmark('q1-003'));
  await waitForStatus(deviceB, 'failed');

  setValue.mockRestore();

  await waitUntil(() => expect(deviceB.getRecords().progress.get('q1-003').bookmarked).toBe(true));
});

describe('a record that the rules reject', () => {
  let device: Device;

  beforeEach(async () => {
    device = launchDevice({
      records: buildProgressRecords(
        buildProgress({ itemId: 'q1-001', updatedAt: -1 }),
        buildSeenProgress({ itemId: 'q1-002' }),
      ),
    });
    await waitForStatus(device, 'synced');
  });

  it('does not block the upload of the others', async () => {
    expect(await listServerDocuments(device.getUid(), 'progress')).toMatchObject([
      { itemId: 'q1-002' },
    ]);
  });

  it('does not block the changes of another device', async () => {
    const otherDevice = launchDevice({ syncKeyStore: device.services.syncKeyStore });

    otherDevice.dispatch(toggleBookmark('q1-003'));

    await waitUntil(() => expect(device.getRecords().progress.get('q1-003').bookmarked).toBe(true));
  });

  it('is reported once across sync runs', async () => {
    [false, true].forEach(device.setOnline);
    await waitForStatus(device, 'synced');

    expect(device.services.crashReporter.recordError.mock.calls).toEqual([
      [new Error('The rules rejected the record progress/q1-001 (1 in all)')],
    ]);
  });
});

describe('a document that precedes the cursor', () => {
  let device: Device;

  function waitForMastery(relaunchedDevice: Device) {
    return waitUntil(() =>
      expect(relaunchedDevice.getRecords().progress.get('q1-001').mastered).toBe(true),
    );
  }

  beforeEach(async () => {
    device = launchDevice({ records: buildProgressRecords(buildMasteredProgress()) });
    await waitUntilSynced(device);
    await device.killApp();
    device.dispatch(updateSyncState({ cursors: { progress: Date.now() + 60_000 } }));
  });

  it('is pulled again after its local record is quarantined', async () => {
    device.services.keyValueStore.set('progress/q1-001', '{"itemId":');

    await waitForMastery(await device.relaunch());
  });

  it('gains an answer given offline after its local record is quarantined', async () => {
    device.services.keyValueStore.set('progress/q1-001', '{"itemId":');
    const relaunchedDevice = await device.relaunch({ networkMonitor: createFakeMonitor(false) });
    // The launch reports the quarantine, and `reconnectDevice` expects no reported error.
    relaunchedDevice.services.crashReporter.recordError.mockClear();
    answerRecallQuestions(relaunchedDevice, ['q1-001']);

    await reconnectDevice(relaunchedDevice);

    expect(await listServerDocuments(relaunchedDevice.getUid(), 'progress')).toMatchObject([
      { totalAttempts: 4, srStage: 4, mastered: true },
    ]);
  });

  it('is pulled again by another app version', async () => {
    device.services.keyValueStore.remove('progress/q1-001');

    await waitForMastery(await device.relaunch({ appVersion: '1.3.0' }));
  });
});

it('reports a malformed document, and keeps the local record', async () => {
  const device = launchDevice({ records: buildProgressRecords(buildSeenProgress()) });
  await waitUntilSynced(device);

  await updateServerDocument(device.getUid(), 'progress/q1-001', { srStage: 'high' });

  await waitUntil(() =>
    expect(device.services.crashReporter.recordError).toHaveBeenCalledWith(
      new Error('Document progress/q1-001 does not match its schema'),
    ),
  );
  expect(device.getRecords().progress.get('q1-001')).toEqual(buildSeenProgress());
});
