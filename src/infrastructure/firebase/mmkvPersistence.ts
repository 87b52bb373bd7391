import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';

import { createMmkvStore } from '../mmkvStore';

// The package's type declarations omit the exports of its React Native build.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function createMmkvPersistence(): Persistence {
  const storage = createMmkvStore('kasane-auth');
  return getReactNativePersistence({
    getItem: async (key) => storage.getString(key) ?? null,
    setItem: async (key, value) => storage.set(key, value),
    removeItem: async (key) => storage.remove(key),
  });
}
