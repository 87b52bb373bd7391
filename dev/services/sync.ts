import type { SyncKeyEvent, SyncKeyStore, SyncServices } from '../../src/application/services/sync';
import { createSyncKey } from '../../src/infrastructure/syncCrypto';
import type { KeyValueStore } from '../../src/storage/keyValueStore';
import type { DevControl, DevServices } from '../devControl';
import { signedOutKeyStore } from '../fakes/signedOutKeyStore';

const CONTROL_NAME = 'account';
const SIGNED_OUT = 'signedOut';

/** The production Firebase adapter on the emulators, with a switchable platform account. */
export function createDevSyncServices(devStorage: KeyValueStore): DevServices<SyncServices> {
  const listeners = new Set<(event: SyncKeyEvent) => void>();
  const emitEvent = (event: SyncKeyEvent): void => listeners.forEach((listener) => listener(event));
  const getAccountName = (): string => devStorage.getString(CONTROL_NAME) ?? SIGNED_OUT;

  async function loadKeyStore(): Promise<SyncKeyStore> {
    const accountName = getAccountName();
    if (accountName === SIGNED_OUT) return signedOutKeyStore;
    return (await import('../firebase')).getAccountKeyStore(accountName);
  }

  let subscription = loadKeyStore().then((keyStore) => keyStore.subscribe(emitEvent));

  // The URL accepts any name besides these options, so that each browser test has its own account.
  const accountControl: DevControl = {
    name: CONTROL_NAME,
    options: [SIGNED_OUT, 'alice', 'bob'],
    getSelectedOption: getAccountName,
    selectOption(accountName) {
      if (accountName === getAccountName()) return;
      devStorage.set(CONTROL_NAME, accountName);
      void subscription.then((unsubscribe) => unsubscribe());
      subscription = loadKeyStore().then((keyStore) => keyStore.subscribe(emitEvent));
      emitEvent('accountChanged');
    },
  };

  const syncKeyStore: SyncKeyStore = {
    listKeys: async () => (await loadKeyStore()).listKeys(),
    publishKey: async (syncKey) => (await loadKeyStore()).publishKey(syncKey),
    removeKey: async (syncKey) => (await loadKeyStore()).removeKey(syncKey),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return {
    services: {
      loadFirebase: async () => (await import('../firebase')).firebaseAuth,
      syncKeyStore,
      createSyncKey,
    },
    controls: [accountControl],
  };
}
