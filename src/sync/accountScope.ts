import { createLocalStore, type LocalStoreDefinition } from '@/storage/localStore';
import { createLocalTable, type LocalTableDefinition } from '@/storage/localTable';
import { openNamespace, type Namespace } from '@/storage/namespace';

import { createCollection, type CollectionDefinition } from './collection';
import { reportSyncError, type SyncEnvironment } from './environment';
import { createMutationQueue } from './mutationQueue';
import { createPhotoSync } from './photoSync';
import { createRetryingTask } from './retryingTask';
import { createUnsentChanges } from './unsentChanges';

export type AccountDependencies = Omit<SyncEnvironment, 'userId' | 'namespace' | 'signal'> & {
  /** Holds what belongs to no account. */
  sharedNamespace: Namespace;
};

/**
 * The storage, queues and photos of one member, or of the guest when `userId` is null. Feature
 * stores are built on a scope and discarded with it, so no state can outlive its account.
 */
export function createAccountScope(dependencies: AccountDependencies, userId: string | null) {
  const { services, sharedNamespace } = dependencies;
  const controller = new AbortController();
  const namespace = openNamespace(services.keyValueStorage, userId ? `users/${userId}` : 'guest');
  const environment = { ...dependencies, userId, namespace, signal: controller.signal };
  const mutationQueue = createMutationQueue(environment);
  const photoSync = createPhotoSync(environment);
  const loadTasks = [mutationQueue.loadItems, photoSync.uploadQueue.loadItems];
  const syncTasks = [mutationQueue.flushItems, photoSync.uploadQueue.flushItems];
  const photoOwnerChecks: (() => boolean)[] = [];
  let hasLoadFailed = false;

  const reportError = (error: unknown) => reportSyncError(services.crashReporter, error);

  function handleLoadError(error: unknown) {
    hasLoadFailed = true;
    reportError(error);
  }

  return {
    ...environment,
    photoSync,
    unsentChanges: createUnsentChanges(mutationQueue, photoSync),

    /** Declares records that are stored on the server and editable offline. */
    addCollection<TRecord>(definition: CollectionDefinition<TRecord>) {
      const collection = createCollection({ ...environment, mutationQueue, photoSync }, definition);
      loadTasks.push(collection.loadRecords);
      syncTasks.push(collection.refreshRecords);
      if (definition.photos) photoOwnerChecks.push(collection.isRefreshed);
      return collection;
    },

    /** Declares a value that stays on the device. With `isShared`, it survives a sign-out. */
    addLocalStore<TValue>(definition: LocalStoreDefinition<TValue> & { isShared?: boolean }) {
      const store = createLocalStore(definition.isShared ? sharedNamespace : namespace, definition);
      loadTasks.push(store.loadValue);
      return store;
    },

    /** Declares a list that stays on the device, with a storage key per record. */
    addLocalTable<TRecord>(definition: LocalTableDefinition<TRecord>) {
      const table = createLocalTable(namespace, definition);
      loadTasks.push(table.loadRecords);
      return table;
    },

    /** Runs `task` at launch, on foreground and on reconnect, and retries it with backoff. */
    addSyncTask(task: () => Promise<void>) {
      const retryingTask = createRetryingTask(environment, task);
      syncTasks.push(retryingTask.runTask);
      return retryingTask;
    },

    async loadData() {
      await Promise.all(loadTasks.map((task) => task().catch(handleLoadError)));
    },

    /** Sends what is queued and refreshes every collection. Never rejects. */
    async synchronizeData() {
      await Promise.all(syncTasks.map((task) => task()));
      // A photo is unused only if every record is known: the stored ones and the server's.
      if (!hasLoadFailed && photoOwnerChecks.every((isRefreshed) => isRefreshed())) {
        await photoSync.deleteOrphanedPhotos().catch(reportError);
      }
    },

    /** Stops all work. With `shouldClear`, also deletes the account's records, queues and photos. */
    async close({ shouldClear }: { shouldClear: boolean }) {
      controller.abort();
      await namespace.close({ shouldClear });
      if (shouldClear && userId !== null) await services.photoStore.clearPhotos(userId);
    },
  };
}

export type AccountScope = ReturnType<typeof createAccountScope>;
