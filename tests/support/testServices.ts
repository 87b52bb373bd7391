import { createFakeServices } from '../../dev/fakes/fakeServices';
import { loadAppStore } from '../../src/application/launch';
import type { Services } from '../../src/application/services';
import type { FirebaseClient } from '../../src/application/services/sync';
import { DEFAULT_PREFERENCES } from '../../src/domain/settings';
import type { RecordChanges } from '../../src/storage/collections';
import { writeRecords } from '../../src/storage/recordStorage';
import { buildContent } from './testContent';

/** `records` is written to storage before the launch. The first-launch screen is skipped. */
export type TestOptions = Partial<Services> & { records?: RecordChanges };

export function createTestServices({ records, ...overrides }: TestOptions = {}) {
  const services = {
    ...createFakeServices(buildContent()),
    crashReporter: { recordError: jest.fn() },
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

/** Returns a `loadFirebase` that signs in one anonymous user, whose client has only `methods`. */
export function stubFirebase(methods: Partial<FirebaseClient>) {
  const auth = {
    runExclusively: (task) => task(),
    signInAnonymously: async () => ({ uid: 'user-1', ...methods }),
  };
  return async () => auth;
}
