import { createEntry } from '@test/factories/progressEntries';

import { buildTimeline } from './timeline';

test('lists entries newest first under the month of their own year', () => {
  const entries = ['2025-03-20', '2026-03-01', '2026-03-31'].map((date) => createEntry({ date }));

  expect(buildTimeline(entries)).toMatchObject([
    { monthStart: '2026-03-01', entryCount: 2 },
    { entry: { date: '2026-03-31' } },
    { entry: { date: '2026-03-01' } },
    { monthStart: '2025-03-01', entryCount: 1 },
    { entry: { date: '2025-03-20' } },
  ]);
});
