import type { KeyValueStorage } from '@/services/storage';

export type MemoryStorage = KeyValueStorage & {
  values: Map<string, string>;
  /** The number of single-key writes that still succeed. `multiSet` can fail halfway, as it can on iOS. */
  remainingWriteCount: number;
};

export function createMemoryStorage(values = new Map<string, string>()): MemoryStorage {
  function writeValue(key: string, value: string | null): void {
    if (storage.remainingWriteCount <= 0) {
      throw new Error(`Writing "${key}" failed: the disk is full`);
    }
    storage.remainingWriteCount -= 1;
    if (value === null) {
      values.delete(key);
    } else {
      values.set(key, value);
    }
  }

  const storage: MemoryStorage = {
    values,
    remainingWriteCount: Infinity,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => writeValue(key, value),
    removeItem: async (key) => writeValue(key, null),
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => writeValue(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => writeValue(key, null)),
    getAllKeys: async () => [...values.keys()],
  };
  return storage;
}
