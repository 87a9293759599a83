import { createStore } from 'zustand/vanilla';

import { createMutex } from './mutex';
import type { Namespace } from './namespace';
import { openTable, type TableDefinition } from './table';

const RECORD_KEY = 'value';

export interface LocalStoreDefinition<TValue> extends TableDefinition<TValue> {
  initialValue: TValue;
}

/** A small value that is stored as one record and never sent to the server. */
export function createLocalStore<TValue>(
  namespace: Namespace,
  definition: LocalStoreDefinition<TValue>,
) {
  const table = openTable(namespace, definition);
  const state = createStore<TValue>(() => definition.initialValue);
  const runExclusive = createMutex();

  return {
    state,

    loadValue: () =>
      runExclusive(async () => {
        state.setState((await table.readRecord(RECORD_KEY)) ?? definition.initialValue, true);
      }),

    /** Persists the result of `getNextValue`, then publishes it. Rejects with StorageError. */
    updateValue: (getNextValue: (value: TValue) => TValue) =>
      runExclusive(async () => {
        const nextValue = definition.schema.parse(getNextValue(state.getState()));
        await table.writeRecord(RECORD_KEY, nextValue);
        state.setState(nextValue, true);
      }),
  };
}
