import { noop, range } from 'es-toolkit';

import { toggleBookmark } from '../../src/application/answerThunks';
import { ServerUnreachableError } from '../../src/application/services/sync';
import { selectSyncFailureCount } from '../../src/application/sync/syncSlice';
import { buildProgressRecords, buildSeenProgress } from '../support/builders';
import { listServerDocuments, updateServerDocument } from '../support/emulatorServer';
import { launchDevice, waitForStatus, waitUntil, waitUntilSynced } from '../support/syncDevice';

describe('an upload of 150 records in which three pushes time out', () => {
  const PUSHES_PER_TIMEOUT = 50;

  /** A push that times out still reaches the server, as a write that is pending in the SDK does. */
  async function uploadWithTimeouts() {
    const pushes: { id: string; failureCount: number }[] = [];
    const responses = [];
    const device = launchDevice({
      records: buildProgressRecords(
        ...range(150).map((index) => buildSeenProgress({ itemId: `q-${index}` })),
      ),
      interceptClient: (client) => ({
        async pushRecord(collection, id, record) {
          pushes.push({ id, failureCount: selectSyncFailureCount(device.getState()) });
          const response = client.pushRecord(collection, id, record);
          responses.push(response);
          if (responses.length % PUSHES_PER_TIMEOUT !== 0) return response;
          await response;
          // The other pushes of the group finish before the timeout.
          await Promise.all(responses);
          throw new ServerUnreachableError();
        },
      }),
    });
    await waitUntilSynced(device);
    return pushes;
  }

  it('is retried each time with the shortest backoff', async () => {
    const pushes = await uploadWithTimeouts();

    expect(Math.max(...pushes.map(({ failureCount }) => failureCount))).toBe(1);
  });

  it('empties the queue with one push a record', async () => {
    expect(await uploadWithTimeouts()).toHaveLength(150);
  });
});

it('does not repeat an accepted push while its echo is late', async () => {
  const pushRecord = jest.fn();
  const listPushedIds = () => pushRecord.mock.calls.map(([, id]) => id);
  const device = launchDevice({
    records: buildProgressRecords(buildSeenProgress({ itemId: 'q1-001' })),
    interceptClient: (client) => ({
      pushRecord: pushRecord.mockImplementation(client.pushRecord),
      subscribeToChanges: () => noop,
    }),
  });
  await waitForStatus(device, 'synced');

  device.dispatch(toggleBookmark('q1-003'));
  await waitUntil(() => expect(listPushedIds()).toContain('q1-003'));

  expect(listPushedIds()).toEqual(['q1-001', 'q1-003']);
});

it('repeats an accepted push that another device overwrites', async () => {
  const totalsByDevice = { 'device-a': { studySeconds: 60, answerCount: 2, correctCount: 1 } };
  const device = launchDevice({ records: { stats: { main: { resetAt: 0, totalsByDevice } } } });
  await waitUntilSynced(device);

  await updateServerDocument(device.getUid(), 'stats/main', { totalsByDevice: {} });

  await waitUntil(async () =>
    expect(await listServerDocuments(device.getUid(), 'stats')).toMatchObject([{ totalsByDevice }]),
  );
});
