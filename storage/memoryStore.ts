import type { KeyValueStore } from '@/types/storage.types';

/** AsyncStorage in memory, for the seed script, the benchmark and tests. */
export function createMemoryStore(entries: Map<string, string> = new Map()): KeyValueStore {
  return {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
  };
}
