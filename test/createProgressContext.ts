import type { ProgressEntry } from '@/api/schema';

import { createTestContext } from './createTestContext';
import { createEntry } from './factories/progressEntries';

/** Returns a member's context whose fake API stores `entries` and their photos. */
export async function createProgressContext(entries: ProgressEntry[] = []) {
  const entriesById = new Map<unknown, ProgressEntry>(entries.map((entry) => [entry.id, entry]));
  const context = await createTestContext({
    routes: {
      'GET /progress': () => [...entriesById.values()],
      'POST /progress': ({ body }) => {
        const entry = createEntry(body);
        entriesById.set(entry.id, entry);
        return entry;
      },
      'DELETE /progress/{entryId}': ({ params }) => void entriesById.delete(params.entryId),
    },
  });
  for (const photoId of entries.flatMap(({ photoIds }) => photoIds)) {
    context.fakeApi.mediaIds.add(photoId);
  }
  return { ...context, listServerEntries: () => [...entriesById.values()] };
}
