import type { ProgressEntry } from '@/api/schema';
import { countDaysBetween, type CalendarDate } from '@/domain/calendarDate';

const DAYS_PER_MONTH = 365.25 / 12;
/** Over a shorter time, the measuring error exceeds the growth. */
const MIN_RATE_DAY_COUNT = 14;

export type MeasuredEntry = ProgressEntry & { lengthCm: number };

export interface Growth {
  startDate: CalendarDate;
  /** The net change, which a trim can make negative. */
  totalCm: number;
  /** Null for a net loss, or for measurements under MIN_RATE_DAY_COUNT days apart. */
  monthlyCm: number | null;
}

export function listMeasuredEntries(entries: readonly ProgressEntry[]): MeasuredEntry[] {
  return entries.filter((entry): entry is MeasuredEntry => entry.lengthCm !== null);
}

/** Compares the first and last lengths. Returns null without lengths on two dates. */
export function calculateGrowth(entries: readonly ProgressEntry[]): Growth | null {
  const measuredEntries = listMeasuredEntries(entries);
  const firstEntry = measuredEntries[0];
  const lastEntry = measuredEntries.at(-1);
  if (!firstEntry || !lastEntry || firstEntry.date === lastEntry.date) return null;

  const totalCm = lastEntry.lengthCm - firstEntry.lengthCm;
  const dayCount = countDaysBetween(firstEntry.date, lastEntry.date);
  const hasRate = totalCm >= 0 && dayCount >= MIN_RATE_DAY_COUNT;
  const monthlyCm = hasRate ? (totalCm / dayCount) * DAYS_PER_MONTH : null;
  return { startDate: firstEntry.date, totalCm, monthlyCm };
}
