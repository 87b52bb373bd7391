import { randomBytes, randomUUID } from 'node:crypto';

import { createFakeMonitor } from '../../dev/fakes/fakeMonitor';
import { createFakeReminderScheduler } from '../../dev/fakes/fakeReminderScheduler';
import { createMemoryStore } from '../../dev/fakes/memoryStore';
import { createSeededRandom } from '../../dev/fakes/seededRandom';
import { signedOutKeyStore } from '../../dev/fakes/signedOutKeyStore';
import { loadAppStore } from '../../src/application/launch';
import type { Services } from '../../src/application/services';
import { DEFAULT_PREFERENCES } from '../../src/domain/settings';
import type { RecordChanges } from '../../src/storage/collections';
import { writeRecords } from '../../src/storage/recordStorage';
import { buildContent } from './testContent';

/** `records` is written to storage before the launch. The first-launch screen is skipped. */
export type TestOptions = Partial<Services> & { records?: RecordChanges };

export function createTestServices({ records, ...overrides }: TestOptions = {}) {
  const services = {
    content: buildContent(),
    keyValueStore: createMemoryStore(),
    clock: { now: () => Date.now() },
    networkMonitor: createFakeMonitor<boolean | null>(true),
    foregroundMonitor: createFakeMonitor(true),
    crashReporter: { recordError: jest.fn() },
    reminderScheduler: createFakeReminderScheduler(),
    loadFirebase: null,
    syncKeyStore: signedOutKeyStore,
    createSyncKey: () => randomBytes(32).toString('hex'),
    random: createSeededRandom(2027),
    createId: () => randomUUID(),
    getDeviceLanguage: () => 'en' as const,
    deviceId: 'device-a',
    appVersion: '1.2.3',
    ...overrides,
  };
  const preferences = { main: { ...DEFAULT_PREFERENCES, onboardingCompleted: true } };
  writeRecords(
    services.keyValueStore,
    { preferences, ...records },
    services.crashReporter.recordError,
  );
  return services;
}

export function loadTestStore(options?: TestOptions) {
  const services = createTestServices(options);
  return { services, store: loadAppStore(services) };
}
