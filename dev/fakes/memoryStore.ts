import type { KeyValueStore } from '../../src/storage/keyValueStore';

/** A `KeyValueStore` over `values`, which the caller can inspect or copy. */
export function createMemoryStore(values = new Map<string, string>()): KeyValueStore {
  return {
    getString: (key) => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: (key) => values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}
