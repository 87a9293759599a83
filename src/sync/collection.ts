import type { QueryKey } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { restartQueries } from '@/api/queryClient';
import type { MediaPurpose } from '@/api/schema';

import {
  buildEntries,
  listRecords,
  type CollectionEntries,
  type SyncStatus,
} from './collectionEntries';
import { requireUserId, type SyncEnvironment } from './environment';
import type { Mutation, MutationQueue } from './mutationQueue';
import type { PhotoSync } from './photoSync';
import type { QueueItem } from './queue';
import { createRecordCache, type RecordCacheDefinition } from './recordCache';
import { createRetryingTask } from './retryingTask';

export interface CollectionDefinition<TRecord> extends RecordCacheDefinition<TRecord> {
  /** Returns all of the member's records. */
  fetchRecords: () => Promise<TRecord[]>;
  /** Idempotently creates or replaces the record, and returns it as the server now has it. */
  sendSave: (record: TRecord) => Promise<TRecord>;
  /** Must succeed for a record that the server does not have. */
  sendDelete?: (record: TRecord) => Promise<unknown>;
  /** Names the record for the member, in the list of unsent changes. */
  describeRecord: (record: TRecord) => string;
  photos?: {
    purpose: MediaPurpose;
    getIds: (record: TRecord) => readonly string[];
    /** Returns `record` with only `photoIds`. Without it, a discarded upload keeps its id. */
    replaceIds?: (record: TRecord, photoIds: string[]) => TRecord;
  };
  /** Returns the key prefixes of the queries to refetch once the server has accepted a change. */
  getAffectedQueryKeys?: (record: TRecord) => QueryKey[];
}

export interface CollectionState<TRecord> {
  /** The server's records with the queued mutations applied, in no particular order. */
  records: readonly TRecord[];
  /** The same records by id, with their sync status. */
  entries: CollectionEntries<TRecord>;
  /** False until this device has fetched the collection once. Always true for a guest. */
  isLoaded: boolean;
  /** The error of the latest fetch, or null. */
  fetchError: unknown;
}

/** A member's records of one type: cached on the device, and edited through the mutation queue. */
export function createCollection<TRecord>(
  environment: SyncEnvironment & { mutationQueue: MutationQueue; photoSync: PhotoSync },
  definition: CollectionDefinition<TRecord>,
) {
  const { userId, mutationQueue, photoSync, queryClient } = environment;
  const { name, schema, getId, photos } = definition;
  const cache = createRecordCache(environment.namespace, definition);
  const state = createStore<CollectionState<TRecord>>(() => ({
    records: [],
    entries: new Map(),
    isLoaded: userId === null,
    fetchError: null,
  }));
  let mutations: QueueItem<Mutation<TRecord>>[] = [];
  let latestFetch = { acknowledgedIds: new Set<string>() };
  let isRefreshed = false;

  const getMutationKey = (id: string) => `${name}/${id}`;
  const getPhotoIds = (record: TRecord) => photos?.getIds(record) ?? [];

  function publishState() {
    const previous = state.getState();
    const entries = buildEntries({
      serverRecords: cache.getRecordsById(),
      mutations,
      previousEntries: previous.entries,
      getId,
      getPhotoStatus: (record) => photoSync.getUploadStatus(getPhotoIds(record)),
    });
    const isLoaded = previous.isLoaded || cache.isComplete();
    state.setState({ entries, records: listRecords(entries, previous.records), isLoaded });
  }

  async function fetchIntoCache() {
    if (userId === null) return;
    const currentFetch = { acknowledgedIds: new Set<string>() };
    latestFetch = currentFetch;
    const records = await definition.fetchRecords().catch((fetchError: unknown) => {
      if (currentFetch === latestFetch) state.setState({ fetchError });
      throw fetchError;
    });
    if (currentFetch !== latestFetch) return;

    // The response can predate a mutation that was acknowledged while it was in flight.
    const write = cache.replaceRecords(records, currentFetch.acknowledgedIds);
    isRefreshed = true;
    publishState();
    state.setState({ fetchError: null });
    await write;
  }

  async function sendMutation({ operation, record }: Mutation<TRecord>) {
    const savedRecord = operation === 'save' ? await definition.sendSave(record) : undefined;
    if (operation === 'delete') await definition.sendDelete?.(record);
    latestFetch.acknowledgedIds.add(getId(record));
    await cache.setRecord(getId(record), savedRecord);
    publishState();
    for (const queryKey of definition.getAffectedQueryKeys?.(record) ?? []) {
      void restartQueries(queryClient, queryKey);
    }
  }

  async function enqueueMutation(operation: Mutation['operation'], record: TRecord) {
    requireUserId(environment);
    const mutation = { collectionName: name, operation, record: schema.parse(record) };
    await mutationQueue.enqueueItem(getMutationKey(getId(record)), mutation);
  }

  async function detachPhoto(photoId: string) {
    const { records } = state.getState();
    const record = records.find((candidate) => getPhotoIds(candidate).includes(photoId));
    if (!record || !photos?.replaceIds) return;
    const remainingIds = getPhotoIds(record).filter((id) => id !== photoId);
    await enqueueMutation('save', photos.replaceIds(record, remainingIds));
  }

  mutationQueue.registerHandler(name, { ...definition, sendMutation });
  mutationQueue.state.subscribe(({ items }) => {
    const ownItems = items.filter(
      (item): item is QueueItem<Mutation<TRecord>> => item.payload.collectionName === name,
    );
    if (shallow(ownItems, mutations)) return;
    mutations = ownItems;
    publishState();
  });

  if (photos) {
    photoSync.uploadQueue.state.subscribe(publishState);
    photoSync.registerOwner({
      subscribe: state.subscribe,
      detachPhoto,
      getPhotoIds: () => state.getState().records.flatMap(getPhotoIds),
      getServerPhotos: () =>
        Array.from(cache.getRecordsById().values())
          .flatMap(getPhotoIds)
          .map((id) => ({ id, purpose: photos.purpose })),
    });
  }

  return {
    state,
    /** Never rejects: a failure is published as `fetchError`. */
    refreshRecords: createRetryingTask(environment, fetchIntoCache).runTask,
    /** Returns whether a fetch has succeeded since the account was opened. */
    isRefreshed: () => isRefreshed,
    getRecord: (id: string) => state.getState().entries.get(id)?.record,

    /** Unlike an entry's status, covers a deletion that is waiting. */
    getSyncStatus(id: string): SyncStatus {
      const mutation = mutations.find(({ key }) => key === getMutationKey(id));
      if (!mutation) return 'synced';
      return mutation.error ? 'failed' : 'pending';
    },

    async loadRecords() {
      await cache.loadRecords();
      publishState();
    },

    /** Resolves once the edit is persisted and visible. Rejects with StorageError if it is not. */
    saveRecord: (record: TRecord) => enqueueMutation('save', record),

    async deleteRecord(id: string) {
      const entry = state.getState().entries.get(id);
      if (entry) await enqueueMutation('delete', entry.record);
    },

    retryMutation: (id: string) => mutationQueue.retryItem(getMutationKey(id)),

    /** Reverts the record to the server's value. */
    discardMutation: (id: string) => mutationQueue.removeItem(getMutationKey(id)),
  };
}
