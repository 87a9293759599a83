import { createDailyEntries, createEntry } from '@test/factories/progressEntries';

import { calculateRatingTrend, findLargestImprovement, RATING_NAMES } from './ratings';

test.each([
  ['no entry', []],
  ['one entry', [createEntry()]],
  ['two entries on one date', [createEntry({ moisture: 1 }), createEntry({ moisture: 5 })]],
])('has no trend with %s', (_description, entries) => {
  expect(calculateRatingTrend(entries, RATING_NAMES)).toBeNull();
});

test('reports the ratings that differ between the first and last dates', () => {
  const entries = [
    createEntry({ date: '2026-01-01', moisture: 2, frizz: 5 }),
    createEntry({ date: '2026-02-01', definition: 5 }),
    createEntry({ date: '2026-03-01', moisture: 5, frizz: 1 }),
  ];

  expect(calculateRatingTrend(entries, RATING_NAMES)).toEqual([
    { name: 'moisture', delta: 3 },
    { name: 'frizz', delta: -4 },
  ]);
});

test('does not report one dry day after a year of entries as a trend', () => {
  const entries = createDailyEntries(365, (index) => ({ moisture: index === 364 ? 1 : 4 }));

  expect(calculateRatingTrend(entries, RATING_NAMES)).toEqual([]);
});

test('counts less frizz as an improvement', () => {
  const improvement = findLargestImprovement(createEntry(), createEntry({ moisture: 4, frizz: 1 }));

  expect(improvement).toEqual({ name: 'frizz', delta: -2 });
});

test('finds no improvement in more frizz and less moisture', () => {
  expect(
    findLargestImprovement(createEntry(), createEntry({ moisture: 1, frizz: 5 })),
  ).toBeUndefined();
});
