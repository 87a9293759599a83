import type { KeyValueStorage } from '@/services/types';

import { createMutex } from './mutex';

/** Starts the keys, in any namespace, that may be deleted to make room for another write. */
export const EVICTABLE_PREFIX = 'evictable/';

/** A write to the device failed. The usual cause is a full store. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
}

/** The keys under `name/`. Arguments and results are relative to that prefix. */
export function openNamespace(storage: KeyValueStorage, name: string) {
  const root = `${name}/`;
  const runExclusive = createMutex();
  let isClosed = false;

  async function listKeys(isIncluded: (key: string) => boolean) {
    return (await storage.getAllKeys()).filter(isIncluded);
  }

  // AsyncStorage rejects an empty list of keys.
  async function removeKeys(keys: string[]) {
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  async function writeWithEviction(key: string, value: string) {
    try {
      await storage.setItem(key, value);
    } catch {
      await removeKeys(await listKeys((other) => other.includes(`/${EVICTABLE_PREFIX}`)));
      await storage.setItem(key, value);
    }
  }

  function runWrite(write: () => Promise<void>) {
    return runExclusive(async () => {
      if (isClosed) throw new StorageError('Cannot write to a closed namespace');
      await write().catch((cause: unknown) => {
        throw new StorageError('Failed to write to the key-value store', { cause });
      });
    });
  }

  return {
    readValue: (key: string) => storage.getItem(root + key),
    writeValue: (key: string, value: string) =>
      runWrite(() => writeWithEviction(root + key, value)),
    removeValues: (keys: string[]) => runWrite(() => removeKeys(keys.map((key) => root + key))),

    /** Reads, in one batch, the values whose keys start with `prefix`. */
    async readValues(prefix: string): Promise<string[]> {
      const keys = await listKeys((key) => key.startsWith(root + prefix));
      const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
      return entries.flatMap(([, value]) => value ?? []);
    },

    /** Finishes the writes already requested and rejects later ones. */
    close: ({ shouldClear }: { shouldClear: boolean }) =>
      runExclusive(async () => {
        isClosed = true;
        if (shouldClear) await removeKeys(await listKeys((key) => key.startsWith(root)));
      }),
  };
}

export type Namespace = ReturnType<typeof openNamespace>;

/** A rejection handler for writes whose data the server can send again. */
export function ignoreStorageError(error: unknown) {
  if (!(error instanceof StorageError)) throw error;
}
