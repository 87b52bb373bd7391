import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { createMMKV } from 'react-native-mmkv';

// The package's type declarations omit the exports of its React Native build.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function createMmkvPersistence(): Persistence {
  const storage = createMMKV({ id: 'kasane-auth', recoveryStrategy: 'recover-on-error' });
  return getReactNativePersistence({
    getItem: async (key) => storage.getString(key) ?? null,
    setItem: async (key, value) => storage.set(key, value),
    async removeItem(key) {
      storage.remove(key);
    },
  });
}
