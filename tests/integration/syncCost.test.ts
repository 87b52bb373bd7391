import { range } from 'es-toolkit';

import { revealItem, submitAnswer } from '../../src/application/answerThunks';
import type { FirebaseClient, RemoteChanges } from '../../src/application/services/sync';
import { advanceSession, recordStudyTime } from '../../src/application/sessionThunks';
import { selectCursor } from '../../src/application/sync/syncState';
import { CURSOR_OVERLAP_MS } from '../../src/infrastructure/firebase/changeQueries';
import { BATCH_KEY } from '../../src/storage/batch';
import { buildProgressRecords, buildSeenProgress } from '../support/builders';
import { serverFirestore } from '../support/emulatorServer';
import {
  launchDevice,
  startReviewSession,
  waitForStatus,
  waitUntil,
  waitUntilSynced,
  type Device,
} from '../support/syncDevice';

const HISTORY = range(1400).map((index) => buildSeenProgress({ itemId: `q-${index}` }));
const UPLOAD_TEST_TIMEOUT_MS = 120_000;

/** Returns a stopped device whose user holds `HISTORY`, synced at intervals of one minute. */
async function seedServerHistory() {
  const device = launchDevice();
  await waitUntilSynced(device);
  await device.killApp();
  const batch = serverFirestore.batch();
  HISTORY.forEach((progress, index) =>
    batch.set(serverFirestore.doc(`users/${device.getUid()}/progress/${progress.itemId}`), {
      ...progress,
      syncedAt: new Date(Date.now() - (index + 1) * 60_000),
    }),
  );
  await batch.commit();
  return device;
}

/** Relaunches `device`, and returns the documents that its pulls and subscriptions deliver. */
async function listReadsOfRelaunch(device: Device) {
  const documents = { pull: [], subscription: [] };
  function recordReads(source: keyof typeof documents, changes: RemoteChanges) {
    documents[source].push(...Object.values(changes.documentById));
    return changes;
  }
  const interceptClient = (client: FirebaseClient): Partial<FirebaseClient> => ({
    pullChanges: async (collection, cursor) =>
      recordReads('pull', await client.pullChanges(collection, cursor)),
    subscribeToChanges: (collection, cursor, onChanges, onError) =>
      client.subscribeToChanges(
        collection,
        cursor,
        (changes) => onChanges(recordReads('subscription', changes)),
        onError,
      ),
  });
  await waitUntilSynced(await device.relaunch({ interceptClient }));
  await waitUntil(() => expect(documents.subscription.length).toBeGreaterThan(0));
  return [...documents.pull, ...documents.subscription];
}

describe('1,400 records', () => {
  it('are merged from a full pull in one storage batch', async () => {
    const device = await (await seedServerHistory()).relaunch();
    const setValue = jest.spyOn(device.services.keyValueStore, 'set');

    await waitUntilSynced(device);

    const progressBatches = setValue.mock.calls.filter(
      ([key, value]) => key === BATCH_KEY && value.includes('"progress/'),
    );
    expect(device.getRecords().progress.size).toBe(1400);
    expect(progressBatches.length).toBe(1);
  });

  it('that were pulled cost a relaunch at most 20 reads', async () => {
    const device = await (await seedServerHistory()).relaunch();
    await waitUntilSynced(device);

    const reads = await listReadsOfRelaunch(device);

    expect(reads.length).toBeLessThanOrEqual(20);
  });

  it(
    'that were pushed cost a relaunch no read outside the cursor overlap',
    async () => {
      const device = launchDevice({ records: buildProgressRecords(...HISTORY) });
      await waitUntilSynced(device);
      await waitUntil(() => expect(selectCursor(device.getState(), 'progress')).toBeGreaterThan(0));

      const readTimes = (await listReadsOfRelaunch(device)).map(({ syncedAt }) =>
        syncedAt.toMillis(),
      );

      const overlapStart = Math.max(...readTimes) - CURSOR_OVERLAP_MS;
      expect(readTimes.filter((time) => time < overlapStart).length).toBe(0);
    },
    UPLOAD_TEST_TIMEOUT_MS,
  );
});

describe('a session of ten recall questions at 15 s an answer', () => {
  // Only the app's timeouts are faked. They also advance in real time, which the SDK needs.
  beforeEach(() =>
    jest.useFakeTimers({
      advanceTimers: true,
      doNotFake: [
        'Date',
        'hrtime',
        'nextTick',
        'performance',
        'queueMicrotask',
        'setImmediate',
        'clearImmediate',
      ],
    }),
  );
  afterAll(() => jest.useRealTimers());

  /** Lets a sign-in or push finish before the next second, so that no request times out. */
  async function advanceSeconds(device: Device, seconds: number) {
    const auth = await device.services.loadFirebase();
    for (let second = 0; second < seconds; second += 1) {
      await jest.advanceTimersByTimeAsync(1000);
      await auth.runExclusively(async () => {});
      await jest.advanceTimersByTimeAsync(0);
      await waitForStatus(device, 'synced');
    }
  }

  it('writes at most 45 documents', async () => {
    const pushRecord = jest.fn();
    const device = launchDevice({
      interceptClient: (client) => ({
        pushRecord: pushRecord.mockImplementation(client.pushRecord),
      }),
    });
    await waitUntilSynced(device);
    const itemIds = range(11, 31, 2).map((number) => `q1-0${number}`);
    const { id } = startReviewSession(device, itemIds);

    for (const itemId of itemIds) {
      await advanceSeconds(device, 10);
      device.dispatch(revealItem(itemId));
      await advanceSeconds(device, 5);
      device.dispatch(recordStudyTime(id, itemId, 15_000));
      device.dispatch(submitAnswer(id, itemId, true));
      device.dispatch(advanceSession(id));
    }
    await waitUntilSynced(device);

    expect(device.getRecords().sessions.get(id).state).toBe('finished');
    expect(pushRecord.mock.calls.length).toBeLessThanOrEqual(45);
  });
});
