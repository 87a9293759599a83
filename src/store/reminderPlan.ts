import { set as setTimeFields } from 'date-fns/set';
import { z } from 'zod';

import { remindersCopy } from '@/copy/reminders';
import { parseCalendarDate, toCalendarDate, type CalendarDate } from '@/domain/calendarDate';
import { getWeekday, listUpcomingDates } from '@/domain/routines/recurrence';
import { getRoutineDay, type RoutineDay } from '@/domain/routines/routineDay';
import type { Timeline } from '@/domain/routines/timeline';
import type { Reminder } from '@/services/types';

const copy = remindersCopy.notifications;

const timeOfDaySchema = z.object({ hour: z.number(), minute: z.number() });

export const reminderSettingsSchema = z.object({
  isRoutineEnabled: z.boolean(),
  routineTime: timeOfDaySchema,
  isProgressEnabled: z.boolean(),
  progressWeekday: z.number(),
  progressTime: timeOfDaySchema,
});

export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

/** Returns the reminders that `settings` asks for after `now`, earliest first. */
export function planReminders(timeline: Timeline, settings: ReminderSettings, now: Date) {
  if (!isAnyReminderEnabled(settings)) return [];
  return listUpcomingDates(toCalendarDate(now))
    .map((date) => getRoutineDay(timeline, date))
    .flatMap((day) => [planRoutineReminder(day, settings), planProgressReminder(day, settings)])
    .filter((reminder) => reminder !== null)
    .filter(({ date }) => date > now)
    .sort((first, second) => first.date.getTime() - second.date.getTime());
}

export function isAnyReminderEnabled(settings: ReminderSettings): boolean {
  return settings.isRoutineEnabled || settings.isProgressEnabled;
}

function planRoutineReminder(day: RoutineDay, settings: ReminderSettings): Reminder | null {
  const incompleteSteps = day.dueSteps.filter(({ isCompleted }) => !isCompleted);
  if (!settings.isRoutineEnabled || incompleteSteps.length === 0) return null;
  const routineNames = new Set(incompleteSteps.map(({ routineName }) => routineName));
  const isWashDue = incompleteSteps.some(({ step }) => step.frequency === 'wash-day');
  return {
    date: toLocalTime(day.date, settings.routineTime),
    title: isWashDue ? copy.washDayTitle : copy.routineTitle,
    body: copy.formatRoutineBody([...routineNames]),
    target: 'routine',
  };
}

function planProgressReminder({ date }: RoutineDay, settings: ReminderSettings): Reminder | null {
  if (!settings.isProgressEnabled || getWeekday(date) !== settings.progressWeekday) return null;
  return {
    date: toLocalTime(date, settings.progressTime),
    title: copy.progressTitle,
    body: copy.progressBody,
    target: 'progress',
  };
}

function toLocalTime(date: CalendarDate, { hour, minute }: z.infer<typeof timeOfDaySchema>): Date {
  return setTimeFields(parseCalendarDate(date), { hours: hour, minutes: minute });
}
