import { setTimeout as delay } from 'node:timers/promises';

import { millisecondsInHour } from 'date-fns/constants';
import { range } from 'es-toolkit';

import { createFakeMonitor } from '../../dev/fakes/fakeMonitor';
import { createSeededRandom } from '../../dev/fakes/seededRandom';
import { revealItem, submitAnswer, toggleBookmark } from '../../src/application/answerThunks';
import { selectUnfinishedSession } from '../../src/application/selectors/sessions';
import { selectOverallTotals } from '../../src/application/selectors/statistics';
import { advanceSession, closeSession, recordStudyTime } from '../../src/application/sessionThunks';
import { resetProgress } from '../../src/application/sync/resetProgress';
import { shuffleItems } from '../../src/domain/random';
import { SYNCED_COLLECTIONS } from '../../src/storage/collections';
import { NOW } from '../support/builders';
import { createFakePlatformAccount } from '../support/fakePlatformAccount';
import {
  launchDevice,
  reconnectDevice,
  startReviewSession,
  waitUntil,
  waitUntilSynced,
  type Device,
} from '../support/syncDevice';

const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 4);
const STEP_COUNT = 100;
const MAX_STEP_DELAY_MS = 100;
const SECONDS_PER_ANSWER = 7;
const RECALL_IDS = ['q1-001', 'q1-003', 'q1-005', 'q1-007', 'q1-009', 'q1-011'];

/** No device removes these bookmarks, so one that is missing at the end was lost. */
const PERMANENT_BOOKMARK_IDS = RECALL_IDS.slice(0, 4);

function getSyncedRecords(device: Device) {
  return SYNCED_COLLECTIONS.map((collection) => device.getRecords()[collection].toObject());
}

/** Runs random steps on three devices. `seed` fixes the steps, but not the network's timing. */
async function runSimulation(seed: number, { withResets }: { withResets: boolean }) {
  const random = createSeededRandom(seed * 7919);
  const pickItem = <Item>(items: readonly Item[]) => items[Math.floor(random() * items.length)];
  const expected = { bookmarkedIds: new Set<string>(), studySeconds: 0 };
  const syncKeyStore = createFakePlatformAccount();
  let now = NOW;

  const devices = range(3).map(() => {
    const clockSkewMs = Math.round((random() - 0.5) * 2 * millisecondsInHour);
    return launchDevice({
      syncKeyStore,
      clock: { now: () => now + clockSkewMs },
      // In the background every edit is pushed at once, which maximizes the races.
      foregroundMonitor: createFakeMonitor(false),
    });
  });

  function answerQuestion(device: Device) {
    const { id } =
      selectUnfinishedSession(device.getState(), 'review') ??
      startReviewSession(device, shuffleItems(RECALL_IDS, random).slice(0, 3));
    const step = device.dispatch(advanceSession(id));
    if (step.type !== 'item') return;
    device.dispatch(recordStudyTime(id, step.itemId, SECONDS_PER_ANSWER * 1000));
    device.dispatch(submitAnswer(id, step.itemId, random() < 0.7));
    device.dispatch(closeSession(id));
    expected.studySeconds += SECONDS_PER_ANSWER;
  }

  function changeBookmark(device: Device) {
    const itemId = pickItem(RECALL_IDS);
    const isPermanent = PERMANENT_BOOKMARK_IDS.includes(itemId);
    if (isPermanent) expected.bookmarkedIds.add(itemId);
    if (isPermanent && device.getRecords().progress.get(itemId)?.bookmarked) return;
    device.dispatch(toggleBookmark(itemId));
  }

  const operations: ((device: Device) => void)[] = [
    ...Array(14).fill(answerQuestion),
    ...Array(7).fill(changeBookmark),
    ...Array(2).fill((device: Device) => device.dispatch(revealItem(pickItem(RECALL_IDS)))),
    ...Array(5).fill((device: Device) => device.setOnline(random() < 0.6)),
    ...(withResets ? [(device: Device) => device.dispatch(resetProgress())] : []),
  ];

  await waitUntilSynced(...devices);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    now += Math.floor(random() * 3) * 60_000;
    pickItem(operations)(pickItem(devices));
    await delay(random() * MAX_STEP_DELAY_MS);
  }
  await Promise.all(devices.map(reconnectDevice));
  return { devices, expected };
}

/** A device that joins afterward shows that the server holds the same state. */
async function expectConvergence(devices: Device[]) {
  const newDevice = launchDevice({
    syncKeyStore: devices[0].services.syncKeyStore,
    clock: devices[0].services.clock,
  });
  await waitUntilSynced(newDevice, ...devices);
  await waitUntil(() => {
    for (const device of devices)
      expect(getSyncedRecords(device)).toEqual(getSyncedRecords(newDevice));
  });
}

describe.each(range(1, RUN_COUNT + 1))('three devices with seed %i', (seed) => {
  it('converge and lose no bookmark or study time', async () => {
    const { devices, expected } = await runSimulation(seed, { withResets: false });

    await expectConvergence(devices);

    const { progress } = devices[0].getRecords();
    expect(
      [...expected.bookmarkedIds].filter((itemId) => !progress.get(itemId).bookmarked),
    ).toEqual([]);
    expect(selectOverallTotals(devices[0].getState()).studySeconds).toBe(expected.studySeconds);
  });

  it('converge with resets', async () => {
    const { devices } = await runSimulation(seed, { withResets: true });

    await expectConvergence(devices);
  });
});
