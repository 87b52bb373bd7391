import { createMemoryStore } from '../../dev/fakes/memoryStore';
import type { KeyValueStore } from '../../src/storage/keyValueStore';

/** Makes every write to `store` throw, until `mockRestore` is called on the returned spy. */
export function simulateFullStorage(store: KeyValueStore) {
  return jest.spyOn(store, 'set').mockImplementation(() => {
    throw new Error('storage is full');
  });
}

export function copyStorage(store: KeyValueStore) {
  return createMemoryStore(new Map(store.getAllKeys().map((key) => [key, store.getString(key)])));
}
