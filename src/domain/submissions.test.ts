import type { ProductStatus } from '@/api/schema';
import { createSubmission } from '@test/factories/submissions';

import { sortSubmissions } from './submissions';

function createEntry(status: ProductStatus, submittedAt: string) {
  return { status: 'synced', record: createSubmission({ status, submittedAt }) } as const;
}

test('sorts unpublished submissions first, newest first', () => {
  const rejected = createEntry('rejected', '2026-01-01T00:00:00Z');
  const pending = createEntry('pending', '2026-01-02T00:00:00Z');
  const published = createEntry('published', '2026-01-03T00:00:00Z');

  expect(sortSubmissions([published, rejected, pending])).toEqual([pending, rejected, published]);
});
