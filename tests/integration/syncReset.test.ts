import { toggleBookmark } from '../../src/application/answerThunks';
import { selectRemainingAllowance } from '../../src/application/selectors/records';
import { selectTodayAnswerCount } from '../../src/application/selectors/statistics';
import { resetProgress } from '../../src/application/sync/resetProgress';
import { isNew } from '../../src/domain/progress';
import {
  buildProgressRecords,
  buildSeenProgress,
  buildUsageRecords,
  NOW,
  parseTime,
} from '../support/builders';
import {
  answerRecallQuestions,
  launchDevice,
  launchSyncedPair,
  reconnectDevice,
  waitUntil,
  waitUntilSynced,
  type Device,
} from '../support/syncDevice';
import { buildContent } from '../support/testContent';

const NEW_IDS = ['q8-001', 'q8-003', 'q8-005', 'q8-007', 'q8-009'];

function listSeenIds(device: Device) {
  return [...device.getRecords().progress.filterNot(isNew).keys()].sort();
}

it('keeps the answers that an offline device gave after a reset, and the used allowance', async () => {
  let now = NOW;
  const seenProgress = buildContent()
    .questions.slice(0, 200)
    .map(({ id }) => buildSeenProgress({ itemId: id }));
  const [deviceA, deviceB] = await launchSyncedPair({
    clock: { now: () => now },
    records: {
      ...buildProgressRecords(...seenProgress),
      ...buildUsageRecords({ newQuestions: 20 }),
    },
  });
  deviceB.setOnline(false);
  deviceA.dispatch(resetProgress());
  await waitUntilSynced(deviceA);
  now = parseTime('2027-05-10T12:30');
  answerRecallQuestions(deviceB, NEW_IDS);

  await reconnectDevice(deviceB);

  await waitUntil(() => {
    for (const device of [deviceA, deviceB]) {
      expect(listSeenIds(device)).toEqual(NEW_IDS);
      expect(selectRemainingAllowance(device.getState(), 'question')).toBe(5);
    }
  });
});

it('keeps a synced bookmark cleared when its question is answered after a reset', async () => {
  const [deviceA, deviceB] = await launchSyncedPair();
  deviceA.dispatch(toggleBookmark('q1-003'));
  await waitUntil(() => expect(deviceB.getRecords().progress.get('q1-003').bookmarked).toBe(true));

  deviceA.dispatch(resetProgress());
  answerRecallQuestions(deviceA, ['q1-003']);

  await waitUntil(() => {
    for (const device of [deviceA, deviceB]) {
      expect(device.getRecords().progress.get('q1-003')).toMatchObject({
        totalAttempts: 1,
        bookmarked: false,
      });
    }
  });
});

it('syncs a bookmark on an unanswered question after a reset', async () => {
  const [deviceA, deviceB] = await launchSyncedPair();

  deviceA.dispatch(resetProgress());
  deviceA.dispatch(toggleBookmark('q1-003'));

  await waitUntilSynced(deviceA, deviceB);
  await waitUntil(() => expect(deviceB.getRecords().progress.get('q1-003').bookmarked).toBe(true));
});

it('gives a device that joins after a reset none of the earlier study data', async () => {
  const deviceA = launchDevice();
  answerRecallQuestions(deviceA, NEW_IDS);
  await waitUntilSynced(deviceA);
  deviceA.dispatch(resetProgress());
  await waitUntilSynced(deviceA);

  const deviceB = launchDevice({ syncKeyStore: deviceA.services.syncKeyStore });
  await waitUntilSynced(deviceB);

  expect(listSeenIds(deviceB)).toEqual([]);
  expect(deviceB.getRecords().sessions.size).toBe(0);
});

it('restarts the answer count of the day on both devices', async () => {
  const devices = await launchSyncedPair({
    clock: { now: () => NOW },
    records: buildUsageRecords({ answerCount: 19, updatedAt: NOW }),
  });

  devices[0].dispatch(resetProgress());
  answerRecallQuestions(devices[0], ['q1-001']);

  await waitUntil(() =>
    expect(devices.map((device) => selectTodayAnswerCount(device.getState()))).toEqual([1, 1]),
  );
});
