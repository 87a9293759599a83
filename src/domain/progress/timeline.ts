import type { ProgressEntry } from '@/api/schema';
import { getMonthStart, type CalendarDate } from '@/domain/calendarDate';

import { groupEntries } from './entries';

export type TimelineItem =
  | { type: 'month'; key: string; monthStart: CalendarDate; entryCount: number }
  | { type: 'entry'; key: string; entry: ProgressEntry };

/** Returns the rows of a flat list, newest first, with a header before each month. */
export function buildTimeline(entries: readonly ProgressEntry[]): TimelineItem[] {
  const entriesByMonth = groupEntries([...entries].reverse(), ({ date }) => getMonthStart(date));
  const items: TimelineItem[] = [];
  for (const [monthStart, monthEntries] of entriesByMonth) {
    items.push({ type: 'month', key: monthStart, monthStart, entryCount: monthEntries.length });
    for (const entry of monthEntries) items.push({ type: 'entry', key: entry.id, entry });
  }
  return items;
}
