import { createEntry } from '@test/factories/progressEntries';

import { listEarlierEntries, sortEntries } from './entries';

test('sorts a backdated entry by its date', () => {
  const entry = createEntry({ date: '2026-03-02', createdAt: '2026-03-02T10:00:00Z' });
  const backdatedEntry = createEntry({ date: '2026-02-01', createdAt: '2026-03-05T10:00:00Z' });

  expect(sortEntries([entry, backdatedEntry])).toEqual([backdatedEntry, entry]);
});

test('sorts the entries of one date by creation time, whatever its offset', () => {
  const firstEntry = createEntry({ createdAt: '2026-03-02T11:00:00+02:00' });
  const secondEntry = createEntry({ createdAt: '2026-03-02T10:00:00Z' });

  expect(sortEntries([secondEntry, firstEntry])).toEqual([firstEntry, secondEntry]);
});

test('does not list an entry that moves to a later date as earlier than itself', () => {
  const entry = createEntry({ date: '2026-03-01' });
  const otherEntry = createEntry({ date: '2026-03-02' });

  expect(listEarlierEntries([entry, otherEntry], { ...entry, date: '2026-03-09' })).toEqual([
    otherEntry,
  ]);
});
