import { z } from 'zod';

import { createFakeKeyValueStorage } from '@test/fakes/fakeStorage';

import { openNamespace, StorageError } from './namespace';
import { openTable } from './table';

const WORDS = { name: 'words', version: 1, schema: z.string() };

function createTable() {
  const storage = createFakeKeyValueStorage();
  const namespace = openNamespace(storage, 'users/1');
  return { storage, namespace, table: openTable(namespace, WORDS) };
}

test.each([
  ['is not JSON', '{"version":1,"rec'],
  ['fails its schema', '{"version":1,"record":5}'],
  ['has another version', '{"version":2,"record":"coil"}'],
])('skips only the record that %s', async (_, value) => {
  const { storage, table } = createTable();
  await table.writeRecord('valid', 'curl');

  storage.entries.set('users/1/words/invalid', value);

  expect(await table.readAllRecords()).toEqual(['curl']);
  expect(await table.readRecord('invalid')).toBeUndefined();
});

test('does not read the records of another namespace', async () => {
  const { storage, table } = createTable();

  await openTable(openNamespace(storage, 'users/10'), WORDS).writeRecord('a', 'curl');

  expect(await table.readAllRecords()).toEqual([]);
});

test('evicts only evictable records to make room for a write', async () => {
  const { storage, namespace, table } = createTable();
  const evictableTable = openTable(namespace, { ...WORDS, name: 'products', isEvictable: true });
  await table.writeRecord('a', 'curl');
  await evictableTable.writeRecord('a', 'x'.repeat(100));
  storage.capacity = 160;

  await table.writeRecord('b', 'coil');

  expect(await table.readAllRecords()).toEqual(['curl', 'coil']);
  expect(await evictableTable.readAllRecords()).toEqual([]);
});

test('rejects with StorageError when a removal fails', async () => {
  const { storage, table } = createTable();
  jest.spyOn(storage, 'multiRemove').mockRejectedValue(new Error('Failed to write manifest file.'));

  await expect(table.removeRecords(['a'])).rejects.toThrow(StorageError);
});

test('clears a write that was requested just before the namespace closed', async () => {
  const { storage, namespace, table } = createTable();

  await Promise.all([table.writeRecord('a', 'curl'), namespace.close({ shouldClear: true })]);

  expect(storage.entries.size).toBe(0);
});

test('rejects a write after the namespace has closed', async () => {
  const { namespace, table } = createTable();

  await namespace.close({ shouldClear: false });

  await expect(table.writeRecord('a', 'curl')).rejects.toThrow(StorageError);
});
