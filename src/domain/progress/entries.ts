import type { ProgressEntry } from '@/api/schema';

type EntryPosition = Pick<ProgressEntry, 'id' | 'date' | 'createdAt'>;

/** Returns the entries oldest first, the order that every function of this directory expects. */
export function sortEntries(entries: readonly ProgressEntry[]): ProgressEntry[] {
  return [...entries].sort(compareEntries);
}

/** Returns the other entries that precede `position`, which may be a draft's. */
export function listEarlierEntries(entries: readonly ProgressEntry[], position: EntryPosition) {
  return entries.filter((entry) => entry.id !== position.id && compareEntries(entry, position) < 0);
}

/** Groups the entries that share a key, and keeps their order. */
export function groupEntries<TEntry, TKey>(
  entries: readonly TEntry[],
  getKey: (entry: TEntry) => TKey,
): Map<TKey, TEntry[]> {
  const groups = new Map<TKey, TEntry[]>();
  for (const entry of entries) {
    const key = getKey(entry);
    const group = groups.get(key);
    if (group) group.push(entry);
    else groups.set(key, [entry]);
  }
  return groups;
}

function compareEntries(first: EntryPosition, second: EntryPosition): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  return Date.parse(first.createdAt) - Date.parse(second.createdAt);
}
