import { createStore } from 'zustand/vanilla';

import { createMutex } from './mutex';
import type { Namespace } from './namespace';
import { openTable, type TableDefinition } from './table';

export interface LocalTableDefinition<TRecord> extends TableDefinition<TRecord> {
  getKey: (record: TRecord) => string;
  /** Restores the order of the records when they are loaded. */
  compareRecords: (first: TRecord, second: TRecord) => number;
}

/** A device-only list with a storage key per record, for data that could outgrow one value. */
export function createLocalTable<TRecord>(
  namespace: Namespace,
  definition: LocalTableDefinition<TRecord>,
) {
  const { schema, getKey, compareRecords } = definition;
  const table = openTable(namespace, definition);
  const state = createStore<TRecord[]>(() => []);
  const runExclusive = createMutex();

  async function writeIfChanged(record: TRecord) {
    if (state.getState().includes(record)) return record;
    const parsedRecord = schema.parse(record);
    await table.writeRecord(getKey(parsedRecord), parsedRecord);
    return parsedRecord;
  }

  return {
    state,

    loadRecords: () =>
      runExclusive(async () => {
        state.setState((await table.readAllRecords()).sort(compareRecords), true);
      }),

    /** Persists the result of `getNextRecords`, then publishes it. Rejects with StorageError. */
    updateRecords: (getNextRecords: (records: TRecord[]) => TRecord[]) =>
      runExclusive(async () => {
        const records = state.getState();
        const nextRecords = await Promise.all(getNextRecords(records).map(writeIfChanged));
        const nextKeys = new Set(nextRecords.map(getKey));
        await table.removeRecords(records.map(getKey).filter((key) => !nextKeys.has(key)));
        state.setState(nextRecords, true);
      }),
  };
}
