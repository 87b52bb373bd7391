import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDocsFromServer,
  getFirestore,
  onSnapshot,
  setDoc,
} from 'firebase/firestore';

import { emulators } from '../../firebase.dev.json';
import type { SyncKeyStore } from '../../src/application/services/sync';
import { awaitResponse } from '../../src/infrastructure/firebase/request';
import { EMULATOR_APP_OPTIONS } from './emulators';

/**
 * Returns the key store of each named test account. The keys are in the Firestore emulator, so that
 * separate browsers and phones share an account as they would share iCloud.
 */
export function createEmulatorAccounts(host: string): (accountName: string) => SyncKeyStore {
  const firestore = getFirestore(initializeApp(EMULATOR_APP_OPTIONS, 'testAccounts'));
  // `owner` is the emulator's administrator token. The app's rules have no path for test accounts.
  connectFirestoreEmulator(firestore, host, emulators.firestore.port, { mockUserToken: 'owner' });

  return (accountName) => {
    const keys = collection(firestore, 'testAccounts', accountName, 'syncKeys');
    return {
      listKeys: async () => (await awaitResponse(getDocsFromServer(keys))).docs.map(({ id }) => id),
      publishKey: (syncKey) => awaitResponse(setDoc(doc(keys, syncKey), {})),
      removeKey: (syncKey) => awaitResponse(deleteDoc(doc(keys, syncKey))),
      subscribe: (listener) => onSnapshot(keys, () => listener('keysChanged')),
    };
  };
}
