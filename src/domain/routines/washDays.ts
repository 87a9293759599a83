import type { WashScheduleInput } from '@/api/schema';

import { toEpochDay, type CalendarDate } from '../calendarDate';
import { isIntervalDay, listUpcomingDates, toWeekday, type StepRecurrence } from './recurrence';
import type { Timeline } from './timeline';

export type WashRecurrence = Omit<WashScheduleInput, 'isPaused'>;

const EMPTY_SCHEDULE: WashScheduleInput = {
  weekdays: [],
  everyNDays: null,
  startDate: null,
  isPaused: false,
};

/** Returns the version of the schedule that applies on the epoch day `day`. */
export function getWashSchedule(timeline: Timeline, day: number): WashScheduleInput {
  const version = timeline.scheduleVersions.find(({ startDay }) => startDay <= day);
  return version?.schedule ?? EMPTY_SCHEDULE;
}

export function getLatestWashSchedule(timeline: Timeline): WashScheduleInput {
  return getWashSchedule(timeline, Infinity);
}

function hasWashDays({ weekdays, everyNDays }: WashScheduleInput): boolean {
  return weekdays.length > 0 || everyNDays !== null;
}

export function hasWashDayStep(steps: readonly StepRecurrence[]): boolean {
  return steps.some(({ frequency }) => frequency === 'wash-day');
}

/** Returns whether some of `steps` can never come due under `schedule`. */
export function lacksWashDays(schedule: WashScheduleInput, steps: readonly StepRecurrence[]) {
  return hasWashDayStep(steps) && !hasWashDays(schedule);
}

/** Ignores pauses and overrides. */
export function isScheduledWashDay(schedule: WashRecurrence, day: number): boolean {
  return schedule.weekdays.includes(toWeekday(day)) || isIntervalDay(schedule, day);
}

/** Ignores pauses and overrides. */
export function listUpcomingWashDates(schedule: WashRecurrence, today: CalendarDate) {
  return listUpcomingDates(today).filter((date) => isScheduledWashDay(schedule, toEpochDay(date)));
}
