import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { ApiError, errorResponseSchema, isRetryableError } from '@/api/errors';
import { createMutex } from '@/storage/mutex';
import { ignoreStorageError } from '@/storage/namespace';
import { openTable } from '@/storage/table';

import { reportSyncError, type SyncEnvironment } from './environment';
import { createRetryingTask } from './retryingTask';

const MAX_SERVER_ERROR_COUNT = 5;

// JSON.stringify writes these own properties of an ApiError.
const storedErrorSchema = z
  .object({ route: z.string(), status: z.number(), body: errorResponseSchema })
  .transform(({ route, status, body }) => new ApiError(route, status, body));

export interface QueueItem<TPayload> {
  /** The queue holds at most one item per key. */
  key: string;
  sequenceNumber: number;
  payload: TPayload;
  serverErrorCount: number;
  /** Set on a failed item, which is not sent again until it is retried or replaced. */
  error: ApiError | null;
}

interface QueueDefinition<TPayload> {
  name: string;
  payloadSchema: z.ZodType<TPayload>;
  /** Must be idempotent: it runs again after a lost response or a restart. */
  sendPayload: (payload: TPayload) => Promise<void>;
  isReady?: (payload: TPayload) => boolean;
}

/** A persistent queue that sends one item at a time, in order, until each succeeds or fails. */
export function createQueue<TPayload>(
  environment: SyncEnvironment,
  { name, payloadSchema, sendPayload, isReady = () => true }: QueueDefinition<TPayload>,
) {
  type Item = QueueItem<TPayload>;

  const { namespace, signal, services } = environment;
  const table = openTable<Item>(namespace, {
    name,
    version: 1,
    schema: z.object({
      key: z.string(),
      sequenceNumber: z.number(),
      payload: payloadSchema,
      serverErrorCount: z.number(),
      error: storedErrorSchema.nullable(),
    }),
  });
  const state = createStore<{ items: Item[] }>(() => ({ items: [] }));
  const runExclusive = createMutex();
  const sendTask = createRetryingTask(environment, sendItems, () => true);
  let isSending = false;

  const findItem = (key: string) => state.getState().items.find((item) => item.key === key);
  const getOtherItems = (key: string) => state.getState().items.filter((item) => item.key !== key);
  const findNextItem = () =>
    state.getState().items.find((item) => !item.error && isReady(item.payload));

  function publishItems(items: Item[]) {
    items.sort((first, second) => first.sequenceNumber - second.sequenceNumber);
    state.setState({ items });
  }

  async function writeItem(item: Item) {
    await table.writeRecord(item.key, item);
    publishItems([...getOtherItems(item.key), item]);
  }

  /** Publishes `item` even if the store is full. Otherwise it would block the queue indefinitely. */
  async function recordFailure(item: Item) {
    await table.writeRecord(item.key, item).catch(ignoreStorageError);
    publishItems([...getOtherItems(item.key), item]);
  }

  async function deleteItem(key: string) {
    await table.removeRecords([key]);
    publishItems(getOtherItems(key));
  }

  /** Runs `update` unless `item` was replaced or removed while its request was in flight. */
  function updateIfCurrent(item: Item, update: () => Promise<void>) {
    return runExclusive(async () => {
      if (findItem(item.key) === item) await update();
    });
  }

  /** Rejects if the item must be sent again before the items behind it. */
  async function sendItem(item: Item) {
    try {
      await sendPayload(item.payload);
      await updateIfCurrent(item, () => deleteItem(item.key));
    } catch (error) {
      if (!isItemError(error)) throw error;
      const serverErrorCount = item.serverErrorCount + (error.status === 500 ? 1 : 0);
      const hasFailed = error.status !== 500 || serverErrorCount >= MAX_SERVER_ERROR_COUNT;
      const updatedItem = { ...item, serverErrorCount, error: hasFailed ? error : null };
      await updateIfCurrent(item, () => recordFailure(updatedItem));
      if (!hasFailed) throw error;
      reportSyncError(services.crashReporter, error);
    }
  }

  async function sendItems() {
    if (isSending) return;
    isSending = true;
    try {
      for (let item = findNextItem(); item && !signal.aborted; item = findNextItem()) {
        await sendItem(item);
        sendTask.resetBackoff();
      }
    } finally {
      isSending = false;
    }
  }

  /** Starts sending without waiting for the backoff. Never rejects. */
  async function flushItems() {
    if (!isSending) await sendTask.runTask();
  }

  /** Resolves once the item is persisted. It replaces any item that has the same `key`. */
  async function enqueueItem(key: string, payload: TPayload) {
    await runExclusive(() => {
      // A waiting item keeps its position, since later items can depend on the record it creates.
      const replacedItem = findItem(key);
      const lastNumber = state.getState().items.at(-1)?.sequenceNumber ?? 0;
      const sequenceNumber =
        replacedItem && !replacedItem.error ? replacedItem.sequenceNumber : lastNumber + 1;
      return writeItem({ key, sequenceNumber, payload, serverErrorCount: 0, error: null });
    });
    void flushItems();
  }

  async function retryItem(key: string) {
    const item = findItem(key);
    if (item?.error) {
      await updateIfCurrent(item, () => writeItem({ ...item, serverErrorCount: 0, error: null }));
    }
    void flushItems();
  }

  return {
    state,
    enqueueItem,
    retryItem,
    flushItems,
    removeItem: (key: string) => runExclusive(() => deleteItem(key)),
    loadItems: () => runExclusive(async () => publishItems(await table.readAllRecords())),
  };
}

/** Returns whether `error` counts against the item, as opposed to the session or the server. */
function isItemError(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === 401) return false;
  return error.status === 500 || !isRetryableError(error);
}
