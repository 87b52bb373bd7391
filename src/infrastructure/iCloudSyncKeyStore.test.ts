import { CloudKVStorage, CloudStorage } from 'react-native-cloud-storage';

import { iCloudSyncKeyStore } from './iCloudSyncKeyStore';

const mockEntries = new Map<string, string>();

jest.mock('react-native-cloud-storage', () => ({
  CloudKVChangeReason: { AccountChange: 'account_change', InitialSync: 'initial_sync' },
  CloudStorage: { isCloudAvailable: jest.fn(async () => true) },
  CloudKVStorage: {
    getAllItems: async () => Object.fromEntries(mockEntries),
    setItem: async (name: string, value: string) => mockEntries.set(name, value),
    removeItem: async (name: string) => mockEntries.delete(name),
    subscribeToExternalChanges: jest.fn(),
  },
}));

const FIRST_KEY = 'a'.repeat(64);
const SECOND_KEY = 'b'.repeat(64);

beforeEach(() => mockEntries.clear());

it('publishes each key under its own entry', async () => {
  await iCloudSyncKeyStore.publishKey(FIRST_KEY);
  await iCloudSyncKeyStore.publishKey(SECOND_KEY);

  expect([...mockEntries.keys()]).toEqual(['syncKey.aaaaaaaaaaaaaaaa', 'syncKey.bbbbbbbbbbbbbbbb']);
});

it('lists only sync keys', async () => {
  mockEntries.set('otherEntry', 'value');
  await iCloudSyncKeyStore.publishKey(FIRST_KEY);

  expect(await iCloudSyncKeyStore.listKeys()).toEqual([FIRST_KEY]);
});

it('removes a key', async () => {
  await iCloudSyncKeyStore.publishKey(FIRST_KEY);

  await iCloudSyncKeyStore.removeKey(FIRST_KEY);

  expect(await iCloudSyncKeyStore.listKeys()).toEqual([]);
});

it('reports no account while iCloud is unavailable', async () => {
  jest.mocked(CloudStorage.isCloudAvailable).mockResolvedValueOnce(false);

  expect(await iCloudSyncKeyStore.listKeys()).toBeNull();
});

it.each([
  ['server_change', 'keysChanged'],
  ['initial_sync', 'initialDownload'],
  ['account_change', 'accountChanged'],
])('reports the reason %s as %s', (reason, expectedEvent) => {
  const listener = jest.fn();
  iCloudSyncKeyStore.subscribe(listener);
  const [emitChange] = jest.mocked(CloudKVStorage.subscribeToExternalChanges).mock.lastCall;

  emitChange({ reason, changedKeys: [] });

  expect(listener).toHaveBeenCalledWith(expectedEvent);
});
