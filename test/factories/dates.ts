import { addDays, toCalendarDate, type CalendarDate } from '@/domain/calendarDate';

export function getPastDate(daysAgo: number): CalendarDate {
  return addDays(toCalendarDate(new Date()), -daysAgo);
}
