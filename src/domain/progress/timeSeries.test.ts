import { toEpochDay } from '@/domain/calendarDate';
import { createDailyEntries, createEntry } from '@test/factories/progressEntries';

import {
  buildTimeSeries,
  chooseAveragingPeriod,
  findNearestIndex,
  splitAtLongGaps,
} from './timeSeries';

test('averages two entries on one date into one point', () => {
  const entries = [2, 5].map((moisture) => createEntry({ date: '2026-03-01', moisture }));

  expect(buildTimeSeries(entries, ({ moisture }) => moisture)).toEqual([
    { epochDay: toEpochDay('2026-03-01'), value: 3.5 },
  ]);
});

test.each([
  [32, 'day'],
  [90, 'week'],
  [365, 'month'],
])('averages %i daily entries by %s', (entryCount, expected) => {
  expect(chooseAveragingPeriod(createDailyEntries(entryCount))).toBe(expected);
});

test('splits a series only where more than two months are missing', () => {
  const points = [0, 61, 200].map((epochDay) => ({ epochDay, value: 3 }));

  expect(splitAtLongGaps(points)).toEqual([points.slice(0, 2), points.slice(2)]);
});

test.each([
  { dayOffset: -500, expected: 0 },
  { dayOffset: -0.4, expected: 1 },
  { dayOffset: 0.4, expected: 2 },
  { dayOffset: 500, expected: 3 },
])(
  'selects index $expected at $dayOffset days from two entries on one date',
  ({ dayOffset, expected }) => {
    const entries = ['2026-03-01', '2026-03-10', '2026-03-10', '2026-09-01'].map((date) => ({
      date,
    }));

    expect(findNearestIndex(entries, toEpochDay('2026-03-10') + dayOffset)).toBe(expected);
  },
);
