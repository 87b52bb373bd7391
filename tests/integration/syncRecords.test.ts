import { millisecondsInHour, millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';

import { revealItem, submitAnswer, toggleBookmark } from '../../src/application/answerThunks';
import { gradeCard, undoCardGrade } from '../../src/application/flashcardThunks';
import {
  chooseMockAnswer,
  scoreExpiredMockExams,
  startMockExam,
} from '../../src/application/mockExamThunks';
import { selectStudySettings } from '../../src/application/selectors/records';
import { selectUnfinishedSessions } from '../../src/application/selectors/sessions';
import { selectNextStep } from '../../src/application/selectors/sessionSteps';
import { selectOverallTotals } from '../../src/application/selectors/statistics';
import { closeSession, recordStudyTime, startSession } from '../../src/application/sessionThunks';
import { updateStudySettings } from '../../src/application/settingsThunks';
import { NOW, PRO_RECORDS } from '../support/builders';
import { listServerDocuments } from '../support/emulatorServer';
import {
  answerRecallQuestions,
  launchDevice,
  launchSyncedPair,
  reconnectDevice,
  startReviewSession,
  waitUntil,
  waitUntilSynced,
  type Device,
} from '../support/syncDevice';

const ITEM_IDS = ['q1-001', 'q1-003', 'q1-005'];

function waitForAllDevices(devices: readonly Device[], assertCondition: (device: Device) => void) {
  return waitUntil(() => devices.forEach(assertCondition));
}

async function launchOfflinePair(options = {}) {
  const devices = await launchSyncedPair(options);
  devices.forEach((device) => device.setOnline(false));
  return devices;
}

function pauseAfterOneAnswer(device: Device) {
  const session = startReviewSession(device, ITEM_IDS);
  device.dispatch(submitAnswer(session.id, 'q1-001', true));
  device.dispatch(closeSession(session.id));
  return session;
}

function recordStudyMinutes(device: Device, minutes: number) {
  const itemIds = device.services.content.questions.slice(0, minutes).map(({ id }) => id);
  const session = startReviewSession(device, itemIds);
  for (const itemId of itemIds)
    device.dispatch(recordStudyTime(session.id, itemId, millisecondsInMinute));
}

describe('progress', () => {
  it.each([
    ['A', [0, 1]],
    ['B', [1, 0]],
  ])('keeps mastery from A and a bookmark from stale B when %s syncs first', async (_, order) => {
    const devices = await launchOfflinePair();
    for (let count = 0; count < 3; count += 1) answerRecallQuestions(devices[0], ['q1-003']);
    devices[1].dispatch(toggleBookmark('q1-003'));

    for (const index of order) await reconnectDevice(devices[index]);

    await waitForAllDevices(devices, (device) =>
      expect(device.getRecords().progress.get('q1-003')).toMatchObject({
        mastered: true,
        bookmarked: true,
        totalAttempts: 3,
      }),
    );
  });

  it('keeps the newer record after a stale push, and uploads the other records', async () => {
    const deviceA = launchDevice();
    await waitUntilSynced(deviceA);
    const deviceB = launchDevice({
      syncKeyStore: deviceA.services.syncKeyStore,
      clock: { now: () => Date.now() - millisecondsInWeek },
      // Without a subscription, B learns of the newer record only from the refusal.
      interceptClient: () => ({ subscribeToChanges: () => () => {} }),
    });
    await waitUntilSynced(deviceB);
    answerRecallQuestions(deviceA, ['q1-001']);
    await waitUntilSynced(deviceA);

    answerRecallQuestions(deviceB, ['q1-001', 'q1-003'], false);

    await waitForAllDevices([deviceA, deviceB], (device) =>
      expect(device.getRecords().progress.toObject()).toMatchObject({
        'q1-001': { lastWrong: false },
        'q1-003': { lastWrong: true },
      }),
    );
  });

  it('syncs the undo of a card grade that was already synced', async () => {
    const [deviceA, deviceB] = await launchSyncedPair();
    const session = deviceA.dispatch(
      startSession({
        kind: 'flashcard',
        source: { type: 'deck', deck: 'colorName' },
        itemIds: ['c1-001'],
      }),
    );
    deviceA.dispatch(revealItem('c1-001'));
    const grade = deviceA.dispatch(gradeCard(session.id, 0, true));
    await waitUntil(() =>
      expect(deviceB.getRecords().progress.get('c1-001').totalAttempts).toBe(1),
    );

    const revertedSession = deviceA.dispatch(undoCardGrade(session.id, grade));
    deviceA.dispatch(closeSession(revertedSession.id));

    await waitUntil(() =>
      expect(deviceB.getRecords().progress.get('c1-001').totalAttempts).toBe(0),
    );
  });
});

it('adds the study time of two offline devices', async () => {
  const devices = await launchSyncedPair();
  recordStudyMinutes(devices[0], 60);
  devices[0].services.foregroundMonitor.setStatus(false);
  await waitUntil(() => expect(selectOverallTotals(devices[1].getState()).studySeconds).toBe(3600));
  devices.forEach((device) => device.setOnline(false));
  recordStudyMinutes(devices[0], 20);
  recordStudyMinutes(devices[1], 10);

  await Promise.all(devices.map(reconnectDevice));

  await waitForAllDevices(devices, (device) =>
    expect(selectOverallTotals(device.getState()).studySeconds).toBe(5400),
  );
});

it('syncs the daily goal and the exam date', async () => {
  const [deviceA, deviceB] = await launchSyncedPair();

  deviceA.dispatch(updateStudySettings({ dailyGoal: 50, examDate: '2027-11-07' }));

  await waitUntil(() =>
    expect(selectStudySettings(deviceB.getState())).toMatchObject({
      dailyGoal: 50,
      examDate: '2027-11-07',
    }),
  );
});

describe('a practice session', () => {
  it('resumes on another device at the first unanswered question', async () => {
    const [deviceA, deviceB] = await launchSyncedPair();

    const session = pauseAfterOneAnswer(deviceA);

    await waitUntil(() =>
      expect(selectNextStep(deviceB.getState(), session.id)).toEqual({
        type: 'item',
        itemId: 'q1-003',
        index: 1,
      }),
    );
  });

  it('is not uploaded before its first answer', async () => {
    const device = launchDevice();

    startReviewSession(device, ITEM_IDS);
    await waitUntilSynced(device);

    expect(await listServerDocuments(device.getUid(), 'sessions')).toEqual([]);
  });

  it('is finished by a later one of its kind', async () => {
    let now = NOW;
    const devices = await launchOfflinePair({ clock: { now: () => now } });
    pauseAfterOneAnswer(devices[0]);
    now += millisecondsInMinute;
    const laterSession = pauseAfterOneAnswer(devices[1]);

    await Promise.all(devices.map(reconnectDevice));

    await waitForAllDevices(devices, (device) =>
      expect(selectUnfinishedSessions(device.getState())).toMatchObject([{ id: laterSession.id }]),
    );
  });
});

describe('a mock exam', () => {
  function chooseCorrectAnswers(device: Device, sessionId: string, itemIds: readonly string[]) {
    for (const itemId of itemIds) device.dispatch(chooseMockAnswer(sessionId, itemId, 1));
  }

  it.each([
    ['both devices score it', [0, 1]],
    ['only the device with fewer answers scores it', [1]],
  ])('has one result, from the fuller copy, when %s', async (_, scoringIndexes) => {
    let now = NOW;
    const devices = await launchOfflinePair({ clock: { now: () => now } });
    const [deviceA, deviceB] = devices;
    const { id, itemIds } = deviceA.dispatch(startMockExam());
    chooseCorrectAnswers(deviceA, id, itemIds.slice(0, 10));
    for (const device of devices) await reconnectDevice(device);
    devices.forEach((device) => device.setOnline(false));
    now += millisecondsInMinute;
    chooseCorrectAnswers(deviceA, id, itemIds.slice(10, 25));

    now += 3 * millisecondsInHour;
    for (const index of scoringIndexes)
      expect(devices[index].dispatch(scoreExpiredMockExams())).toEqual([id]);
    await reconnectDevice(deviceB);
    await reconnectDevice(deviceA);

    await waitForAllDevices(devices, (device) => {
      const { sessions, progress } = device.getRecords();
      expect([...sessions.values()]).toMatchObject([{ result: { score: 25 } }]);
      expect([...progress.values()].map(({ totalAttempts }) => totalAttempts)).toEqual(
        Array(25).fill(1),
      );
      expect(selectOverallTotals(device.getState()).answerCount).toBe(25);
    });
  });

  it('is scored when a later one supersedes it', async () => {
    let now = NOW;
    const devices = await launchOfflinePair({ clock: { now: () => now }, records: PRO_RECORDS });
    const { id, itemIds } = devices[0].dispatch(startMockExam());
    chooseCorrectAnswers(devices[0], id, itemIds.slice(0, 3));
    now += millisecondsInMinute;
    devices[1].dispatch(startMockExam());

    await Promise.all(devices.map(reconnectDevice));

    await waitForAllDevices(devices, (device) =>
      expect(device.getRecords().sessions.get(id).result.score).toBe(3),
    );
  });
});
