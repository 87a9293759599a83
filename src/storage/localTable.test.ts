import { createFakeDeviceServices } from '@test/fakeDeviceServices';
import { z } from 'zod';

import { createLocalTable } from './localTable';
import { openNamespace } from './namespace';

function createWordTable() {
  const storage = createFakeDeviceServices().keyValueStorage;
  const table = createLocalTable(openNamespace(storage, 'test'), {
    name: 'words',
    version: 1,
    schema: z.string(),
    getKey: (word) => word,
    compareRecords: (first, second) => first.localeCompare(second),
  });
  return { storage, table };
}

test('sorts the records when it loads them', async () => {
  const { table } = createWordTable();
  await table.updateRecords(() => ['wave', 'coil']);

  await table.loadRecords();

  expect(table.state.getState()).toEqual(['coil', 'wave']);
});

test('writes only the records that changed', async () => {
  const { storage, table } = createWordTable();
  await table.updateRecords(() => ['coil']);
  const setItem = jest.spyOn(storage, 'setItem');

  await table.updateRecords((words) => [...words, 'wave']);

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['test/words/wave']);
});
