import { shallow } from 'zustand/vanilla/shallow';

import type { ApiError } from '@/api/errors';

import type { Mutation } from './mutationQueue';
import type { QueueItem } from './queue';

export type SyncStatus = 'synced' | 'pending' | 'failed';

export interface CollectionEntry<TRecord> {
  /** The member's latest value, even if the server refused it. */
  record: TRecord;
  status: SyncStatus;
  /** Why the server refused the save or the deletion. */
  error: ApiError | null;
  /** The least advanced status of the record's photos. `pending` is the "photo pending" marker. */
  photoStatus: SyncStatus;
}

export type CollectionEntries<TRecord> = ReadonlyMap<string, CollectionEntry<TRecord>>;

interface EntrySources<TRecord> {
  serverRecords: ReadonlyMap<string, TRecord>;
  mutations: QueueItem<Mutation<TRecord>>[];
  previousEntries: CollectionEntries<TRecord>;
  getId: (record: TRecord) => string;
  getPhotoStatus: (record: TRecord) => SyncStatus;
}

/** Applies `mutations` to `serverRecords`. An unchanged entry keeps its identity. */
export function buildEntries<TRecord>(sources: EntrySources<TRecord>): CollectionEntries<TRecord> {
  const { serverRecords, mutations, previousEntries, getId, getPhotoStatus } = sources;
  const entries = new Map<string, CollectionEntry<TRecord>>();

  function setEntry(record: TRecord, status: SyncStatus, error: ApiError | null) {
    const id = getId(record);
    const entry = { record, status, error, photoStatus: getPhotoStatus(record) };
    const previousEntry = previousEntries.get(id);
    entries.set(id, previousEntry && isSameEntry(previousEntry, entry) ? previousEntry : entry);
  }

  for (const record of serverRecords.values()) setEntry(record, 'synced', null);
  for (const { payload, error } of mutations) {
    // A refused deletion shows its record again, so that the failure is visible.
    if (error) setEntry(payload.record, 'failed', error);
    else if (payload.operation === 'save') setEntry(payload.record, 'pending', null);
    else entries.delete(getId(payload.record));
  }
  return entries;
}

/** Returns the records of `entries`, or `previousRecords` if those are the same. */
export function listRecords<TRecord>(
  entries: CollectionEntries<TRecord>,
  previousRecords: readonly TRecord[],
): readonly TRecord[] {
  const records = Array.from(entries.values(), (entry) => entry.record);
  return shallow(records, previousRecords) ? previousRecords : records;
}

function isSameEntry<TRecord>(first: CollectionEntry<TRecord>, second: CollectionEntry<TRecord>) {
  return (
    first.record === second.record &&
    first.status === second.status &&
    first.error === second.error &&
    first.photoStatus === second.photoStatus
  );
}
