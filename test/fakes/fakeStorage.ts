import type { AuthTokens, KeyValueStorage, TokenStore } from '@/services/types';

export interface FakeKeyValueStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** `setItem` rejects when the total length of the values would exceed this. */
  capacity: number;
}

export function createFakeKeyValueStorage(
  initialEntries: Iterable<[string, string]> = [],
): FakeKeyValueStorage {
  const entries = new Map(initialEntries);

  const storage: FakeKeyValueStorage = {
    entries,
    capacity: Infinity,
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => {
      const storedLength = [...entries.values()].reduce((sum, stored) => sum + stored.length, 0);
      const replacedLength = entries.get(key)?.length ?? 0;
      if (storedLength - replacedLength + value.length > storage.capacity) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      entries.set(key, value);
    },
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, entries.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
  return storage;
}

export function createFakeTokenStore(initialTokens: AuthTokens | null = null): TokenStore {
  let storedTokens = initialTokens;

  return {
    loadTokens: async () => storedTokens,
    saveTokens: async ({ accessToken, refreshToken }) => {
      storedTokens = { accessToken, refreshToken };
    },
    clearTokens: async () => {
      storedTokens = null;
    },
  };
}
