import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../storage/keyValueStore';

export function createMmkvStore(id: string): KeyValueStore {
  // The default recovery strategy discards the whole file when one part of it is corrupt.
  return createMMKV({ id, recoveryStrategy: 'recover-on-error' });
}
