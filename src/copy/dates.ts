import { format } from 'date-fns/format';

import {
  countDaysBetween,
  getYearStart,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
} from '@/domain/calendarDate';

const DATE_PATTERNS = {
  short: { thisYear: 'MMM d', otherYear: 'MMM d, yyyy' },
  shortWithoutYear: { thisYear: 'MMM d', otherYear: 'MMM d' },
  long: { thisYear: 'MMMM d', otherYear: 'MMMM d, yyyy' },
  shortWeekday: { thisYear: 'EEE, MMM d', otherYear: 'EEE, MMM d, yyyy' },
  longWeekday: { thisYear: 'EEEE, MMMM d', otherYear: 'EEEE, MMMM d, yyyy' },
  month: { thisYear: 'MMMM', otherYear: 'MMMM yyyy' },
};

const LABELS_BY_DAY_OFFSET = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

type DateStyle = keyof typeof DATE_PATTERNS;

/** Includes the year only when it is not the year of `today`. */
export function formatDate(date: CalendarDate, today: CalendarDate, style: DateStyle = 'short') {
  const { thisYear, otherYear } = DATE_PATTERNS[style];
  return formatDatePattern(date, getYearStart(date) === getYearStart(today) ? thisYear : otherYear);
}

/** Like `formatDate`, but "Today", "Yesterday" or "Tomorrow" where one applies. */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate, style?: DateStyle) {
  return LABELS_BY_DAY_OFFSET.get(countDaysBetween(today, date)) ?? formatDate(date, today, style);
}

/** Formats the local date of the ISO 8601 `timestamp`, as `formatRelativeDate` does. */
export function formatTimestamp(timestamp: string, today: CalendarDate): string {
  return formatRelativeDate(toCalendarDate(new Date(timestamp)), today);
}

/** `pattern` is a date-fns format string. */
export function formatDatePattern(date: CalendarDate, pattern: string): string {
  return format(parseCalendarDate(date), pattern);
}

/** Returns "6:30 PM". */
export function formatTime(time: Date): string {
  return format(time, 'h:mm a');
}
