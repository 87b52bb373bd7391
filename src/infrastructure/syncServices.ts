import { once } from 'es-toolkit/function/once';
import { Platform } from 'react-native';

import type { SyncServices } from '../application/services/sync';
import { createBackupSyncKeyStore } from './backupSyncKeyStore';
import { iCloudSyncKeyStore } from './iCloudSyncKeyStore';
import { createMmkvStore } from './mmkvStore';
import { createSyncKey } from './syncCrypto';

function createFirebaseLoader(): SyncServices['loadFirebase'] {
  // Expo inlines a variable only where its name is written out in full.
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const appId = process.env.EXPO_PUBLIC_FIREBASE_APP_ID;
  const emailDomain = process.env.EXPO_PUBLIC_SYNC_EMAIL_DOMAIN;
  if (!apiKey || !projectId || !appId || !emailDomain) return null;

  return once(async () => {
    const { connectFirebase } = await import('./firebase/connectFirebase');
    return connectFirebase({ apiKey, projectId, appId, emailDomain });
  });
}

export function createSyncServices(): SyncServices {
  const syncKeyStore =
    Platform.OS === 'ios'
      ? iCloudSyncKeyStore
      : createBackupSyncKeyStore(createMmkvStore('kasane-sync-keys'));
  return { loadFirebase: createFirebaseLoader(), syncKeyStore, createSyncKey };
}
