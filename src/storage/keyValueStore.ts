/** Synchronous string storage. `set` throws when the device is out of space. */
export type KeyValueStore = Readonly<{
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}>;
