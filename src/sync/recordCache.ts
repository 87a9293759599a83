import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';

import { ignoreStorageError, type Namespace } from '@/storage/namespace';
import { openTable } from '@/storage/table';

export interface RecordCacheDefinition<TRecord> {
  /** Unique in the app. */
  name: string;
  /** A change discards the cached records, which are fetched again. Queued mutations are kept. */
  version: number;
  /** Validates records and strips the fields that it does not declare. */
  schema: z.ZodType<TRecord>;
  getId: (record: TRecord) => string;
  /** Groups small records under one storage key, such as their month. Defaults to `getId`. */
  getPartitionKey?: (record: TRecord) => string;
}

/** The server's last known records of one collection. Changes apply in memory synchronously. */
export function createRecordCache<TRecord>(
  namespace: Namespace,
  { name, version, schema, getId, getPartitionKey = getId }: RecordCacheDefinition<TRecord>,
) {
  const partitionTable = openTable(namespace, { name, version, schema: z.array(schema) });
  const completionTable = openTable(namespace, { name: 'fetched', version, schema: z.boolean() });
  const recordsById = new Map<string, TRecord>();
  const failedPartitionKeys = new Set<string>();
  let isComplete = false;

  async function writePartition(key: string, records: TRecord[]) {
    try {
      if (records.length > 0) await partitionTable.writeRecord(key, records);
      else await partitionTable.removeRecords([key]);
      failedPartitionKeys.delete(key);
    } catch (error) {
      failedPartitionKeys.add(key);
      throw error;
    }
  }

  /** Writes the partitions of `changedRecords`, and those whose last write failed. */
  async function writePartitions(changedRecords: TRecord[]) {
    const keys = [...failedPartitionKeys, ...changedRecords.map(getPartitionKey)];
    const partitions = new Map(keys.map((key): [string, TRecord[]] => [key, []]));
    for (const record of recordsById.values()) {
      partitions.get(getPartitionKey(record))?.push(record);
    }
    await Promise.all(Array.from(partitions, ([key, records]) => writePartition(key, records)));
  }

  /** Sets each id to its record, or deletes it for `undefined`. Equal records are not rewritten. */
  function applyChanges(changes: Map<string, TRecord | undefined>): Promise<void> {
    const changedRecords: (TRecord | undefined)[] = [];
    for (const [id, value] of changes) {
      const previousRecord = recordsById.get(id);
      const record = replaceEqualDeep(previousRecord, value);
      if (record === previousRecord) continue;
      if (record === undefined) recordsById.delete(id);
      else recordsById.set(id, record);
      changedRecords.push(previousRecord, record);
    }
    return writePartitions(changedRecords.filter((record) => record !== undefined));
  }

  return {
    getRecordsById: (): ReadonlyMap<string, TRecord> => recordsById,

    /** Returns whether the whole collection has been fetched, in this run or an earlier one. */
    isComplete: () => isComplete,

    async loadRecords() {
      const partitions = await partitionTable.readAllRecords();
      for (const record of partitions.flat()) recordsById.set(getId(record), record);
      isComplete = (await completionTable.readRecord(name)) ?? false;
    },

    setRecord: (id: string, record: TRecord | undefined) =>
      applyChanges(new Map([[id, record]])).catch(ignoreStorageError),

    /** Replaces the contents with `records`, except for the ids in `preservedIds`. */
    replaceRecords(records: TRecord[], preservedIds: ReadonlySet<string>): Promise<void> {
      const changes = new Map<string, TRecord | undefined>();
      for (const id of recordsById.keys()) changes.set(id, undefined);
      for (const record of records) changes.set(getId(record), record);
      for (const id of preservedIds) changes.delete(id);
      isComplete = true;
      return applyChanges(changes)
        .then(() => completionTable.writeRecord(name, true))
        .catch(ignoreStorageError);
    },
  };
}
