import {
  buildMasteredProgress,
  buildProgressRecords,
  NOW,
  parseTime,
} from '../../../tests/support/builders';
import { captureStorageSnapshots, simulateFullStorage } from '../../../tests/support/storage';
import { createTestServices } from '../../../tests/support/testServices';
import { submitAnswer } from '../answerThunks';
import { loadAppStore } from '../launch';
import { startSession } from '../sessionThunks';
import { discardSyncKey } from './identity';
import { mergeRemoteChanges } from './mergeRemoteChanges';
import { resetProgress } from './resetProgress';
import { prepareSyncForUser } from './uploadQueue';

const ITEM_ID = 'q1-001';
const SERVER_COPY = buildMasteredProgress({ itemId: ITEM_ID });

function createCorruptServices() {
  const services = createTestServices({
    clock: { now: () => NOW },
    records: buildProgressRecords(SERVER_COPY),
  });
  services.keyValueStore.set(`progress/${ITEM_ID}`, '{"itemId":');
  return services;
}

function answerCorrectly({ dispatch }) {
  const plan = { kind: 'review', source: { type: 'allAreas' }, itemIds: [ITEM_ID] } as const;
  dispatch(submitAnswer(dispatch(startSession(plan)).id, ITEM_ID, true));
}

function launchAndAnswer(services = createCorruptServices()) {
  const store = loadAppStore(services);
  answerCorrectly(store);
  return store;
}

function pullProgress({ dispatch }, documentById: object = { [ITEM_ID]: SERVER_COPY }) {
  dispatch(mergeRemoteChanges('progress', { documentById, cursor: 1 }));
}

function getProgress({ getState }) {
  return getState().records.progress.get(ITEM_ID);
}

/** Runs `action`, and returns the services as a kill after each storage write would leave them. */
function listServicesAfterEachWrite(services, action) {
  return captureStorageSnapshots(services.keyValueStore, action)
    .slice(1)
    .map((keyValueStore) => ({ ...services, keyValueStore }));
}

describe('an answer to an item whose record was quarantined', () => {
  it('is applied on top of the server copy', () => {
    const store = launchAndAnswer();

    pullProgress(store);

    expect(getProgress(store)).toMatchObject({ totalAttempts: 4, srStage: 4, mastered: true });
  });

  it('stays queued for upload', () => {
    const store = launchAndAnswer();

    pullProgress(store);

    expect(store.getState().records.unpushed.has('progress/q1-001')).toBe(true);
  });

  it('is applied after a relaunch', () => {
    const services = createCorruptServices();
    launchAndAnswer(services);
    const store = loadAppStore(services);

    pullProgress(store);

    expect(getProgress(store).totalAttempts).toBe(4);
  });

  it('is not applied again by the echo of its push', () => {
    const store = launchAndAnswer();
    pullProgress(store);

    pullProgress(store, { [ITEM_ID]: getProgress(store) });

    expect(getProgress(store).totalAttempts).toBe(4);
  });

  it('is counted once when the server has no copy', () => {
    const store = launchAndAnswer();
    pullProgress(store, {});

    pullProgress(store, { [ITEM_ID]: getProgress(store) });

    expect(getProgress(store).totalAttempts).toBe(1);
  });

  it('is applied to the copy of a new user', () => {
    const store = launchAndAnswer();
    store.dispatch(discardSyncKey('accountChanged'));
    store.dispatch(prepareSyncForUser('user-2'));

    pullProgress(store);

    expect(getProgress(store).totalAttempts).toBe(4);
  });

  it('does not restore the history that an earlier reset cleared', () => {
    const store = loadAppStore(createCorruptServices());
    store.dispatch(resetProgress());
    answerCorrectly(store);

    pullProgress(store);

    expect(getProgress(store)).toMatchObject({ totalAttempts: 1, srStage: 1, mastered: false });
  });

  it.each([
    ['before', '2027-05-10T11:00', 1],
    ['after', '2027-05-10T13:00', 0],
  ])('follows a reset made %s it on another device', (_, resetTime, expectedAttemptCount) => {
    const store = launchAndAnswer();
    const stats = { resetAt: parseTime(resetTime), totalsByDevice: {} };
    store.dispatch(mergeRemoteChanges('stats', { documentById: { main: stats }, cursor: 1 }));

    pullProgress(store);

    expect(getProgress(store).totalAttempts).toBe(expectedAttemptCount);
  });

  it('is applied when storage was full during the launch', () => {
    const services = createCorruptServices();
    const setValue = simulateFullStorage(services.keyValueStore);
    const store = loadAppStore(services);
    setValue.mockRestore();
    answerCorrectly(store);

    pullProgress(store);

    expect(getProgress(store).totalAttempts).toBe(4);
  });
});

describe('a kill after any single storage write', () => {
  function pullAndCountAttempts(store) {
    pullProgress(store);
    return getProgress(store).totalAttempts;
  }

  it('of the quarantine keeps the history', () => {
    const services = createCorruptServices();

    const snapshots = listServicesAfterEachWrite(services, () => loadAppStore(services));

    expect(new Set(snapshots.map(launchAndAnswer).map(pullAndCountAttempts))).toEqual(new Set([4]));
  });

  it('of a pull that precedes the answer keeps the history', () => {
    const services = createCorruptServices();
    const store = loadAppStore(services);

    const snapshots = listServicesAfterEachWrite(services, () => pullProgress(store));

    expect(new Set(snapshots.map(launchAndAnswer).map(pullAndCountAttempts))).toEqual(new Set([4]));
  });

  it('of a pull that follows the answer counts the answer once', () => {
    const services = createCorruptServices();
    const store = launchAndAnswer(services);

    const snapshots = listServicesAfterEachWrite(services, () => pullProgress(store));

    expect(new Set(snapshots.map(loadAppStore).map(pullAndCountAttempts))).toEqual(new Set([4]));
  });
});
