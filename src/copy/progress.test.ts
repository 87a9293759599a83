import { describeGrowth, formatTickDate } from './progress';

test.each([
  [2.54, '1 in longer than on Mar 1.'],
  [-5.08, '2 in shorter than on Mar 1.'],
  [0.001, 'The same length as on Mar 1.'],
])('words a length change of %f cm', (totalCm, expected) => {
  const growth = { startDate: '2026-03-01', totalCm, monthlyCm: null };

  expect(describeGrowth(growth, 'in', '2026-06-01')).toBe(expected);
});

test.each([
  { dates: ['2026-03-01'], expected: ['Mar 1'] },
  { dates: ['2026-03-01', '2026-03-08'], expected: ['Mar 1', 'Mar 8'] },
  { dates: ['2026-12-01', '2027-01-01'], expected: ['Dec', 'Jan'] },
  { dates: ['2025-04-01', '2026-04-01'], expected: ['Apr ’25', 'Apr ’26'] },
  { dates: ['2025-01-01', '2026-01-01'], expected: ['2025', '2026'] },
])('labels the ticks $dates', ({ dates, expected }) => {
  expect(dates.map((date) => formatTickDate(date, dates))).toEqual(expected);
});
