import { createHash, randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { deleteApp, initializeApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import {
  connectEmulators,
  EMULATOR_APP_OPTIONS,
  EMULATOR_EMAIL_DOMAIN,
} from '../../dev/firebase/emulators';
import { emulators } from '../../firebase.dev.json';
import { submitAnswer } from '../../src/application/answerThunks';
import { startWatchers } from '../../src/application/launch';
import type { FirebaseAuth, FirebaseClient } from '../../src/application/services/sync';
import { startSession } from '../../src/application/sessionThunks';
import { selectUid } from '../../src/application/sync/syncSlice';
import { selectSyncStatus, type SyncStatus } from '../../src/application/sync/syncState';
import { listUnpushedPaths } from '../../src/application/sync/uploadQueue';
import { createFirebaseAuth } from '../../src/infrastructure/firebase/firebaseAuth';
import { initializeSdk } from '../../src/infrastructure/firebase/sdk';
import { enableEmailEnumerationProtection, serverFirestore } from './emulatorServer';
import { reopenStreams, reopenStreamsOnCorruption } from './emulatorStreams';
import { createFakePlatformAccount } from './fakePlatformAccount';
import { copyStorage } from './storage';
import { loadTestStore, type TestOptions } from './testServices';

const POLL_INTERVAL_MS = 25;
const MAX_POLL_COUNT = 1600;

/** An emulator stream can also stall with no error, so a wait of 10 s reopens the streams. */
const STALL_POLL_COUNT = 400;

type DeviceOptions = TestOptions & {
  /** Returns the methods to replace on each signed-in client, to observe or fail its calls. */
  interceptClient?(client: FirebaseClient): Partial<FirebaseClient>;
};

const killCallbacks = new Set<() => Promise<void>>();

beforeAll(reopenStreamsOnCorruption);
beforeAll(enableEmailEnumerationProtection);
afterEach(() => Promise.all([...killCallbacks].map((killApp) => killApp())));
afterAll(() => serverFirestore.terminate());

function interceptClients(
  auth: FirebaseAuth,
  interceptClient: DeviceOptions['interceptClient'],
): FirebaseAuth {
  const wrapClient = (client: FirebaseClient | null) =>
    client && { ...client, ...interceptClient?.(client) };
  return {
    ...auth,
    signInAnonymously: () => auth.signInAnonymously().then(wrapClient),
    signInWithKey: (syncKey) => auth.signInWithKey(syncKey).then(wrapClient),
  };
}

/** Launches the app's store and watchers, with the production Firebase adapter on the emulators. */
export function launchDevice({ interceptClient, ...options }: DeviceOptions = {}) {
  const app = initializeApp(EMULATOR_APP_OPTIONS, randomUUID());
  const sdk = initializeSdk(app, inMemoryPersistence);
  connectEmulators(sdk, emulators.firestore.host);
  const auth = createFirebaseAuth(sdk, {
    emailDomain: EMULATOR_EMAIL_DOMAIN,
    hashText: async (text) => createHash('sha256').update(text).digest('hex'),
  });
  const { services, store } = loadTestStore({
    deviceId: randomUUID(),
    syncKeyStore: createFakePlatformAccount(),
    ...options,
    loadFirebase: async () => interceptClients(auth, interceptClient),
  });
  const stopWatchers = store.dispatch(startWatchers());

  async function killApp() {
    if (!killCallbacks.delete(killApp)) return;
    stopWatchers();
    await deleteApp(app);
  }
  killCallbacks.add(killApp);

  return {
    services,
    killApp,
    dispatch: store.dispatch,
    getState: store.getState,
    getRecords: () => store.getState().records,
    getUid: () => selectUid(store.getState()),
    getStatus: () => selectSyncStatus(store.getState()),
    setOnline: services.networkMonitor.setStatus,
    /** Kills the app and launches it on a copy of its storage, without `interceptClient`. */
    async relaunch(overrides: DeviceOptions = {}) {
      const keyValueStore = copyStorage(services.keyValueStore);
      await killApp();
      return launchDevice({ ...services, keyValueStore, ...overrides });
    },
  };
}

export type Device = ReturnType<typeof launchDevice>;

/** Repeats `assertCondition` until it passes. It uses real timers, even under Jest's fake ones. */
export async function waitUntil(assertCondition: () => unknown) {
  for (let pollCount = 1; ; pollCount += 1) {
    try {
      return await assertCondition();
    } catch (error) {
      if (pollCount === MAX_POLL_COUNT) throw error;
      if (pollCount % STALL_POLL_COUNT === 0) reopenStreams();
      await delay(POLL_INTERVAL_MS);
    }
  }
}

export function waitForStatus(device: Device, status: SyncStatus) {
  return waitUntil(() => expect(device.getStatus()).toBe(status));
}

/** Waits until every device has pulled and has nothing left to upload. */
export function waitUntilSynced(...devices: Device[]) {
  return waitUntil(() => {
    for (const device of devices) {
      expect(device.services.crashReporter.recordError).not.toHaveBeenCalled();
      expect(device.getStatus()).toBe('synced');
      expect(listUnpushedPaths(device.getState()).length).toBe(0);
    }
  });
}

/** Launches two synced devices on one platform account. Only the first starts with `records`. */
export async function launchSyncedPair({ records, ...options }: DeviceOptions = {}) {
  const sharedOptions = { syncKeyStore: createFakePlatformAccount(), ...options };
  const deviceA = launchDevice({ ...sharedOptions, records });
  await waitUntilSynced(deviceA);
  const deviceB = launchDevice(sharedOptions);
  await waitUntilSynced(deviceB);
  return [deviceA, deviceB] as const;
}

export async function reconnectDevice(device: Device) {
  device.setOnline(true);
  await waitUntilSynced(device);
}

export function startReviewSession(device: Device, itemIds: string[]) {
  return device.dispatch(startSession({ kind: 'review', source: { type: 'allAreas' }, itemIds }));
}

/** Completes a session of recall questions, which have odd numbers. */
export function answerRecallQuestions(device: Device, itemIds: string[], correct = true) {
  const session = startReviewSession(device, itemIds);
  for (const itemId of itemIds) device.dispatch(submitAnswer(session.id, itemId, correct));
}
