import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { EMULATOR_PROJECT_ID } from '../../dev/emulatorProject';
import { createFakeMonitor } from '../../dev/fakes/fakeMonitor';
import { signedOutKeyStore } from '../../dev/fakes/signedOutKeyStore';
import { queueReport, waitForDelivery } from '../../src/application/reports';
import { ServerUnreachableError } from '../../src/application/services/sync';
import { setSyncEnabled } from '../../src/application/sync/syncState';
import { NOW } from '../support/builders';
import { listServerDocuments } from '../support/emulatorServer';
import { launchDevice, waitUntil, type Device } from '../support/syncDevice';

const DRAFT = { category: 'typo', comment: '色彩' } as const;

function waitUntilSent(device: Device, reportId: string) {
  return waitUntil(() => expect(device.getRecords().reports.get(reportId).sent).toBe(true));
}

it('sends a report from a device with no platform account', async () => {
  const device = launchDevice({ syncKeyStore: signedOutKeyStore, clock: { now: () => NOW } });

  const id = device.dispatch(queueReport('q1-002', DRAFT));
  await waitUntilSent(device, id);

  expect(await listServerDocuments(device.getUid(), 'reports')).toEqual([
    {
      id,
      questionId: 'q1-002',
      category: 'typo',
      comment: '色彩',
      contentVersion: 1,
      appVersion: '1.2.3',
      createdAt: NOW,
    },
  ]);
});

it('sends a report with sync switched off', async () => {
  const device = launchDevice();
  device.dispatch(setSyncEnabled(false));

  await waitUntilSent(device, device.dispatch(queueReport('q1-002', DRAFT)));

  expect(await listServerDocuments(device.getUid(), 'reports')).toHaveLength(1);
});

it('stores one document for an offline report after a kill and a network that goes offline, unknown and online', async () => {
  const firstLaunch = launchDevice({ networkMonitor: createFakeMonitor(false) });
  const reportId = firstLaunch.dispatch(queueReport('q1-002', DRAFT));
  expect(await firstLaunch.dispatch(waitForDelivery(reportId))).toBe('queued');
  const failDelivery = jest.fn().mockRejectedValue(new ServerUnreachableError());
  const interceptClient = jest.fn(() => ({ sendReport: failDelivery }));
  const device = await firstLaunch.relaunch({ interceptClient });

  device.setOnline(true);
  await waitUntil(() => expect(failDelivery).toHaveBeenCalled());
  failDelivery.mockClear();
  [false, null].forEach(device.setOnline);
  await waitUntil(() => expect(failDelivery).toHaveBeenCalled());
  interceptClient.mockReset();
  device.setOnline(true);
  await waitUntilSent(device, reportId);

  expect(await listServerDocuments(device.getUid(), 'reports')).toHaveLength(1);
});

it('stores one document when the reply to the first attempt is lost', async () => {
  const receiveReply = jest.fn().mockRejectedValueOnce(new ServerUnreachableError());
  const device = launchDevice({
    interceptClient: (client) => ({
      sendReport: (report) => client.sendReport(report).then(receiveReply),
    }),
  });

  await waitUntilSent(device, device.dispatch(queueReport('q1-002', DRAFT)));

  expect(receiveReply).toHaveBeenCalledTimes(2);
  expect(await listServerDocuments(device.getUid(), 'reports')).toHaveLength(1);
});

it('exports a sent report through the npm script', async () => {
  const device = launchDevice();
  const comment = `=${randomUUID()}`;
  await waitUntilSent(device, device.dispatch(queueReport('q1-002', { category: null, comment })));
  const outputDirectory = await mkdtemp(join(tmpdir(), 'kasane-reports-'));
  const outputPath = join(outputDirectory, 'reports.csv');

  await promisify(execFile)(
    'npm',
    ['run', 'reports:export', '--', '--project', EMULATOR_PROJECT_ID, '--output', outputPath],
    { env: process.env },
  );

  expect(await readFile(outputPath, 'utf8')).toContain(`"other","'${comment}"`);
  await rm(outputDirectory, { recursive: true });
});
