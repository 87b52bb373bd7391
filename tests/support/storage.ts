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

/** Runs `action`, and returns a copy of `store` from before it and from after each of its writes. */
export function captureStorageSnapshots(store: KeyValueStore, action: () => void) {
  const snapshots = [copyStorage(store)];
  for (const method of ['set', 'remove']) {
    const writeValue = store[method];
    jest.spyOn(store, method).mockImplementation((...parameters) => {
      writeValue(...parameters);
      snapshots.push(copyStorage(store));
    });
  }
  action();
  return snapshots;
}
