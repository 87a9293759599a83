import { createEntry } from '@test/factories/progressEntries';

import { chooseDefaultRange, filterEntriesByRange } from './ranges';

const TODAY = '2026-06-15';

const createEntries = (dates: string[]) => dates.map((date) => createEntry({ date }));

test('starts a range on the same day of its first month', () => {
  const entries = createEntries(['2026-05-14', '2026-05-15']);

  expect(filterEntriesByRange(entries, 'month', TODAY)).toMatchObject([{ date: '2026-05-15' }]);
});

test('keeps an entry that is dated after today', () => {
  expect(filterEntriesByRange(createEntries(['2026-06-16']), 'month', TODAY)).toHaveLength(1);
});

test.each([
  { dates: ['2026-06-01', '2026-06-08'], expected: 'quarter' },
  { dates: ['2026-01-01', '2026-06-08', '2026-06-08'], expected: 'year' },
  { dates: ['2024-01-01', '2024-02-01'], expected: 'all' },
])('opens on $expected for entries on $dates', ({ dates, expected }) => {
  expect(chooseDefaultRange(createEntries(dates), TODAY)).toBe(expected);
});
