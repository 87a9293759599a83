import { addMonths as addMonthsToTime } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A date without a time zone, as YYYY-MM-DD. String comparison is chronological. */
export type CalendarDate = string;

const DAY_DURATION_MS = 86_400_000;

/** Returns the date of `time` in the device's time zone. */
export function toCalendarDate(time: Date): CalendarDate {
  return formatISO(time, { representation: 'date' });
}

/** Returns local noon, because daylight saving skips midnight in some time zones. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(`${date}T12:00`);
}

/** Returns the days since 1970-01-01. Computed in UTC, so no time zone affects it. */
export function toEpochDay(date: CalendarDate): number {
  return Date.parse(date) / DAY_DURATION_MS;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date((toEpochDay(date) + dayCount) * DAY_DURATION_MS).toISOString().slice(0, 10);
}

/** Clamps the day to the length of the resulting month. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonthsToTime(parseCalendarDate(date), monthCount));
}

/** Is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return toEpochDay(endDate) - toEpochDay(startDate);
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

export function getYearStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 4)}-01-01`;
}

export function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}
