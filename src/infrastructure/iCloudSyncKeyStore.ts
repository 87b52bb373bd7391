import {
  CloudKVChangeReason,
  CloudKVStorage,
  CloudStorage,
  type CloudKVExternalChangeEvent,
} from 'react-native-cloud-storage';

import type { SyncKeyEvent, SyncKeyStore } from '../application/services/sync';

const ENTRY_PREFIX = 'syncKey.';

/** iCloud limits an entry's name to 64 bytes. */
const ENTRY_SUFFIX_LENGTH = 16;

/** Each key has its own entry, so that two first launches do not overwrite each other. */
function getEntryName(syncKey: string): string {
  return ENTRY_PREFIX + syncKey.slice(0, ENTRY_SUFFIX_LENGTH);
}

function getSyncKeyEvent({ reason }: CloudKVExternalChangeEvent): SyncKeyEvent {
  if (reason === CloudKVChangeReason.AccountChange) return 'accountChanged';
  return reason === CloudKVChangeReason.InitialSync ? 'initialDownload' : 'keysChanged';
}

export const iCloudSyncKeyStore: SyncKeyStore = {
  async listKeys() {
    if (!(await CloudStorage.isCloudAvailable())) return null;
    return Object.entries(await CloudKVStorage.getAllItems())
      .filter(([entryName]) => entryName.startsWith(ENTRY_PREFIX))
      .map(([, syncKey]) => syncKey);
  },
  publishKey: (syncKey) => CloudKVStorage.setItem(getEntryName(syncKey), syncKey),
  removeKey: (syncKey) => CloudKVStorage.removeItem(getEntryName(syncKey)),
  subscribe(listener) {
    const handleChange = (event: CloudKVExternalChangeEvent): void =>
      listener(getSyncKeyEvent(event));
    CloudKVStorage.subscribeToExternalChanges(handleChange);
    return () => CloudKVStorage.unsubscribeFromExternalChanges(handleChange);
  },
};
