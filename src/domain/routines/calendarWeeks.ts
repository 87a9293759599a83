import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonthStart,
  type CalendarDate,
} from '../calendarDate';
import { getWeekday, WEEK_LENGTH, WEEKDAYS } from './recurrence';

/** Seven cells, from Sunday. A null cell belongs to another month. */
export type CalendarWeek = (CalendarDate | null)[];

/** Returns the week of `date` and the week before it. */
export function listTwoWeeks(date: CalendarDate): CalendarWeek[] {
  return [listWeekDates(addDays(date, -WEEK_LENGTH)), listWeekDates(date)];
}

export function listMonthWeeks(monthStart: CalendarDate): CalendarWeek[] {
  const dayCount = countDaysBetween(monthStart, addMonths(monthStart, 1));
  const weekCount = Math.ceil((getWeekday(monthStart) + dayCount) / WEEK_LENGTH);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    listWeekDates(addDays(monthStart, weekIndex * WEEK_LENGTH)).map((date) =>
      getMonthStart(date) === monthStart ? date : null,
    ),
  );
}

function listWeekDates(date: CalendarDate): CalendarDate[] {
  return WEEKDAYS.map((weekday) => addDays(date, weekday - getWeekday(date)));
}
