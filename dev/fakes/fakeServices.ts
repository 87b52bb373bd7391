import { randomBytes, randomUUID } from 'node:crypto';

import type { Services } from '../../src/application/services';
import type { ContentBundle } from '../../src/content/types';
import { createFakeBilling } from './fakeBilling';
import { createFakeMonitor } from './fakeMonitor';
import { createFakeReminderScheduler } from './fakeReminderScheduler';
import { createMemoryStore } from './memoryStore';
import { createSeededRandom } from './seededRandom';
import { signedOutKeyStore } from './signedOutKeyStore';

/** In-memory services with no Firebase, for the tests and the benchmark in Node. */
export function createFakeServices(content: ContentBundle): Services {
  return {
    content,
    keyValueStore: createMemoryStore(),
    clock: { now: () => Date.now() },
    networkMonitor: createFakeMonitor<boolean | null>(true),
    foregroundMonitor: createFakeMonitor(true),
    crashReporter: { recordError: console.error },
    reminderScheduler: createFakeReminderScheduler(),
    billing: createFakeBilling(createMemoryStore()),
    trackingPermission: { request: async () => 'denied' },
    AdSlot: () => null,
    loadFirebase: null,
    syncKeyStore: signedOutKeyStore,
    createSyncKey: () => randomBytes(32).toString('hex'),
    random: createSeededRandom(2027),
    createId: () => randomUUID(),
    getDeviceLanguage: () => 'en',
    deviceId: 'device-a',
    appVersion: '1.2.3',
    privacyPolicyUrl: null,
  };
}
