import { useMemo } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';

import { unwrapData } from '@/api/client';
import { productReferenceSchema } from '@/api/recordSchemas';
import type { ProgressEntry } from '@/api/schema';
import { useStores } from '@/AppProvider';
import { progressEntryCopy } from '@/copy/progressEntry';
import { getMonthStart } from '@/domain/calendarDate';
import { sortEntries } from '@/domain/progress/entries';
import type { AccountScope } from '@/sync/accountScope';

const progressEntrySchema = z.object({
  id: z.string(),
  date: z.iso.date(),
  photoIds: z.array(z.string()),
  moisture: z.number(),
  definition: z.number(),
  frizz: z.number(),
  lengthCm: z.number().nullable(),
  note: z.string(),
  productIds: z.array(z.string()),
  products: z.array(productReferenceSchema),
  createdAt: z.string(),
}) satisfies z.ZodType<ProgressEntry>;

export function createProgressStore({ api, addCollection, photoSync }: AccountScope) {
  const collection = addCollection<ProgressEntry>({
    name: 'progress',
    version: 1,
    schema: progressEntrySchema,
    getId: ({ id }) => id,
    getPartitionKey: ({ date }) => getMonthStart(date),
    describeRecord: ({ date }) => progressEntryCopy.describeChange(date),
    photos: {
      purpose: 'progress',
      getIds: ({ photoIds }) => photoIds,
      replaceIds: (record, photoIds) => ({ ...record, photoIds }),
    },
    fetchRecords: () => unwrapData(api.GET('/progress')),
    sendSave: ({ products: _products, createdAt: _createdAt, ...body }) =>
      unwrapData(api.POST('/progress', { body })),
    sendDelete: ({ id }) =>
      api.DELETE('/progress/{entryId}', { params: { path: { entryId: id } } }),
  });

  return {
    ...collection,

    /** Resends the entry and any of its photos that the server refused. */
    async retryEntry({ id, photoIds }: ProgressEntry) {
      await collection.retryMutation(id);
      await Promise.all(photoIds.map(photoSync.uploadQueue.retryItem));
    },
  };
}

/** Returns every entry, oldest first. */
export function useProgressEntries(): ProgressEntry[] {
  const records = useStore(useStores().progress.state, (state) => state.records);
  return useMemo(() => sortEntries(records), [records]);
}

/** Returns the entry as `record` with its sync status, or undefined once it is deleted. */
export function useProgressEntry(entryId: string) {
  return useStore(useStores().progress.state, (state) => state.entries.get(entryId));
}

/** Until `isLoaded`, the account may have entries that this device lacks. */
export function useProgressFetchState() {
  const { state, refreshRecords } = useStores().progress;
  return {
    isLoaded: useStore(state, ({ isLoaded }) => isLoaded),
    fetchError: useStore(state, ({ fetchError }) => fetchError),
    retryFetch: () => void refreshRecords(),
  };
}
