import { createEntry } from '@test/factories/progressEntries';

import { calculateGrowth } from './growth';

test.each([
  ['no entry', []],
  [
    'one length',
    [createEntry({ date: '2026-01-01', lengthCm: 20 }), createEntry({ date: '2026-03-01' })],
  ],
  ['two lengths on one date', [createEntry({ lengthCm: 20 }), createEntry({ lengthCm: 21 })]],
])('has no growth with %s', (_description, entries) => {
  expect(calculateGrowth(entries)).toBeNull();
});

test('divides the growth by the months between the measurements', () => {
  const growth = calculateGrowth([
    createEntry({ date: '2024-06-01' }),
    createEntry({ date: '2025-01-01', lengthCm: 0 }),
    createEntry({ date: '2026-01-01', lengthCm: 15 }),
  ]);

  expect(growth).toEqual({ startDate: '2025-01-01', totalCm: 15, monthlyCm: expect.closeTo(1.25) });
});

test('does not extrapolate a monthly rate from a few days', () => {
  const growth = calculateGrowth([
    createEntry({ date: '2026-01-01', lengthCm: 20 }),
    createEntry({ date: '2026-01-03', lengthCm: 21 }),
  ]);

  expect(growth).toMatchObject({ totalCm: 1, monthlyCm: null });
});

test('reports a haircut as a negative change without a growth rate', () => {
  const growth = calculateGrowth([
    createEntry({ date: '2026-01-01', lengthCm: 30 }),
    createEntry({ date: '2026-04-01', lengthCm: 12 }),
  ]);

  expect(growth).toMatchObject({ totalCm: -18, monthlyCm: null });
});
