// A `day` is an epoch day (see toEpochDay), so no time zone or daylight saving affects it.

import type { RoutineStep } from '@/api/schema';

import { addDays, toEpochDay, type CalendarDate } from '../calendarDate';
import { INTERVAL_LIMITS } from './limits';

export const WEEK_LENGTH = 7;
/** 0 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY = 4;

export type Interval = Pick<RoutineStep, 'everyNDays' | 'startDate'>;
export type StepRecurrence = Interval & Pick<RoutineStep, 'frequency' | 'weekday'>;

export function toWeekday(day: number): number {
  return (day + EPOCH_WEEKDAY) % WEEK_LENGTH;
}

export function getWeekday(date: CalendarDate): number {
  return toWeekday(toEpochDay(date));
}

/** Returns `today` and the longest interval after it, in which every started recurrence occurs. */
export function listUpcomingDates(today: CalendarDate): CalendarDate[] {
  return Array.from({ length: 1 + INTERVAL_LIMITS.maximum }, (_, offset) => addDays(today, offset));
}

export function isIntervalDay({ everyNDays, startDate }: Interval, day: number): boolean {
  if (everyNDays === null || startDate === null) return false;
  const elapsedDayCount = day - toEpochDay(startDate);
  return elapsedDayCount >= 0 && elapsedDayCount % everyNDays === 0;
}

export function isRecurrenceDay(recurrence: StepRecurrence, day: number, isWashDay: boolean) {
  switch (recurrence.frequency) {
    case 'daily':
      return true;
    case 'wash-day':
      return isWashDay;
    case 'weekly':
      return recurrence.weekday === toWeekday(day);
    case 'custom':
      return isIntervalDay(recurrence, day);
  }
}

/** Returns the recurrence of a frequency that has no parameters. */
export function createRecurrence(frequency: 'daily' | 'wash-day'): StepRecurrence {
  return { frequency, weekday: null, everyNDays: null, startDate: null };
}
