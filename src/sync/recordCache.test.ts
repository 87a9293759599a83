import { z } from 'zod';

import { openNamespace } from '@/storage/namespace';
import { createFakeKeyValueStorage } from '@test/fakes/fakeStorage';

import { createRecordCache } from './recordCache';

function createDateCache(storage = createFakeKeyValueStorage()) {
  const cache = createRecordCache(openNamespace(storage, 'user'), {
    name: 'dates',
    version: 1,
    schema: z.string(),
    getId: (date) => date,
    getPartitionKey: (date) => date.slice(0, 7),
  });
  const listPartitionKeys = () =>
    [...storage.entries.keys()].filter((key) => key.startsWith('user/dates/'));
  return { cache, storage, listPartitionKeys };
}

test('stores the records of a partition under one key', async () => {
  const { cache, listPartitionKeys } = createDateCache();

  await cache.replaceRecords(['2026-10-30', '2026-10-31', '2026-11-01'], new Set());

  expect(listPartitionKeys()).toEqual(['user/dates/2026-10', 'user/dates/2026-11']);
});

test('removes the key of a partition that becomes empty', async () => {
  const { cache, listPartitionKeys } = createDateCache();
  await cache.replaceRecords(['2026-10-31', '2026-11-01'], new Set());

  await cache.replaceRecords(['2026-11-01'], new Set());

  expect(listPartitionKeys()).toEqual(['user/dates/2026-11']);
});

test('does not rewrite an unchanged partition', async () => {
  const { cache, storage } = createDateCache();
  await cache.replaceRecords(['2026-10-31'], new Set());
  const setItem = jest.spyOn(storage, 'setItem');

  await cache.replaceRecords(['2026-10-31', '2026-11-01'], new Set());

  expect(setItem).not.toHaveBeenCalledWith('user/dates/2026-10', expect.anything());
});

test('loads 1,000 partitions in one batch', async () => {
  const { cache, storage } = createDateCache();
  const dates = Array.from({ length: 1000 }, (_, index) => `${2000 + index}-01-01`);
  await cache.replaceRecords(dates, new Set());
  const multiGet = jest.spyOn(storage, 'multiGet');

  const { cache: reloadedCache } = createDateCache(storage);
  await reloadedCache.loadRecords();

  expect(reloadedCache.getRecordsById().size).toBe(1000);
  expect(multiGet).toHaveBeenCalledTimes(1);
});

test('keeps fetched records in memory when the store is full', async () => {
  const { cache, storage } = createDateCache();
  storage.capacity = 0;

  await cache.replaceRecords(['2026-10-31'], new Set());

  expect([...cache.getRecordsById().values()]).toEqual(['2026-10-31']);
});

test('writes a record that found the store full at the next fetch', async () => {
  const { cache, storage, listPartitionKeys } = createDateCache();
  storage.capacity = 0;
  await cache.setRecord('2026-10-31', '2026-10-31');

  storage.capacity = Infinity;
  await cache.replaceRecords(['2026-10-31'], new Set());

  expect(listPartitionKeys()).toEqual(['user/dates/2026-10']);
});
