import type { ProgressEntry } from '@/api/schema';
import { addMonths, type CalendarDate } from '@/domain/calendarDate';

export const TIME_RANGES = ['month', 'quarter', 'year', 'all'] as const;

export type TimeRange = (typeof TIME_RANGES)[number];

const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };

/** Has no upper bound, because a change of time zone can put an entry after `today`. */
export function filterEntriesByRange(
  entries: readonly ProgressEntry[],
  range: TimeRange,
  today: CalendarDate,
): readonly ProgressEntry[] {
  if (range === 'all') return entries;
  const startDate = addMonths(today, -MONTH_COUNTS[range]);
  return entries.filter(({ date }) => date >= startDate);
}

/** Returns a quarter, or the shortest longer range that has two dates to compare. */
export function chooseDefaultRange(
  entries: readonly ProgressEntry[],
  today: CalendarDate,
): TimeRange {
  for (const range of ['quarter', 'year'] as const) {
    const rangeEntries = filterEntriesByRange(entries, range, today);
    if (rangeEntries[0]?.date !== rangeEntries.at(-1)?.date) return range;
  }
  return 'all';
}
