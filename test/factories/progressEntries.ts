import { randomUUID } from 'node:crypto';

import type { ProgressEntry, ProgressEntryInput } from '@/api/schema';
import { addDays } from '@/domain/calendarDate';

export function createEntryInput(overrides: Partial<ProgressEntryInput> = {}): ProgressEntryInput {
  return {
    id: randomUUID(),
    date: '2025-03-10',
    photoIds: [],
    moisture: 3,
    definition: 3,
    frizz: 3,
    lengthCm: null,
    note: '',
    productIds: [],
    ...overrides,
  };
}

export function createEntry({
  products = [],
  createdAt = '2025-03-10T12:00:00Z',
  ...overrides
}: Partial<ProgressEntry> = {}): ProgressEntry {
  const productIds = products.map(({ id }) => id);
  return { ...createEntryInput({ productIds, ...overrides }), products, createdAt };
}

/** Returns one entry a day from 2025-01-01. */
export function createDailyEntries(
  count: number,
  getOverrides: (index: number) => Partial<ProgressEntry> = () => ({}),
): ProgressEntry[] {
  return Array.from({ length: count }, (_, index) =>
    createEntry({ date: addDays('2025-01-01', index), ...getOverrides(index) }),
  );
}
