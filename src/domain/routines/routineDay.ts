import type { ProductReference, Routine } from '@/api/schema';

import { toEpochDay, type CalendarDate } from '../calendarDate';
import { isRecurrenceDay, listUpcomingDates } from './recurrence';
import type { StepVersion, Timeline } from './timeline';
import { getWashSchedule, isScheduledWashDay } from './washDays';

/** `due` is today or a later day, with steps and none of them completed. */
export type DayStatus = 'done' | 'partial' | 'missed' | 'due' | 'rest' | 'paused';

export interface DueStep extends Pick<StepVersion, 'step' | 'routineId' | 'routineName'> {
  isCompleted: boolean;
}

export interface RoutineDay {
  date: CalendarDate;
  isPaused: boolean;
  isWashDay: boolean;
  dueSteps: DueStep[];
}

/** Evaluates the step and schedule versions that apply on the epoch day `day`. */
export function evaluateDay(timeline: Timeline, day: number): Omit<RoutineDay, 'date'> {
  const schedule = getWashSchedule(timeline, day);
  const { isPaused } = schedule;
  const isWashDay =
    !isPaused && (timeline.overridesByDay.get(day) ?? isScheduledWashDay(schedule, day));
  const completedStepIds = timeline.completedStepIdsByDay.get(day);

  const dueSteps: DueStep[] = [];
  for (const version of timeline.stepVersions) {
    const hasEnded = day >= version.endDay;
    if (day < version.startDay || (hasEnded && !timeline.deletedStepVersions.has(version)))
      continue;
    const { step, routineId, routineName } = version;
    const isCompleted = completedStepIds?.has(step.id) ?? false;
    // A completed step stays on its day, even if a pause, a skip or its deletion follows.
    if (isCompleted || (!hasEnded && !isPaused && isRecurrenceDay(step, day, isWashDay))) {
      dueSteps.push({ step, routineId, routineName, isCompleted });
    }
  }
  return { isPaused, isWashDay, dueSteps };
}

export function getRoutineDay(timeline: Timeline, date: CalendarDate): RoutineDay {
  return { date, ...evaluateDay(timeline, toEpochDay(date)) };
}

/** Returns the first upcoming date after `today` that `isMatch` accepts. */
export function findNextDate(
  timeline: Timeline,
  today: CalendarDate,
  isMatch: (day: RoutineDay) => boolean,
): CalendarDate | undefined {
  return listUpcomingDates(today).find(
    (date) => date > today && isMatch(getRoutineDay(timeline, date)),
  );
}

/** Returns the due steps that `routine` still has. */
export function listRoutineSteps(day: RoutineDay, { steps }: Routine): DueStep[] {
  return day.dueSteps.filter(({ step }) => steps.some(({ id }) => id === step.id));
}

export function countCompletedSteps(dueSteps: readonly DueStep[]): number {
  return dueSteps.filter(({ isCompleted }) => isCompleted).length;
}

/** Is false for an empty list. */
export function areStepsCompleted(dueSteps: readonly DueStep[]): boolean {
  return dueSteps.length > 0 && dueSteps.every(({ isCompleted }) => isCompleted);
}

export function getDayStatus(day: RoutineDay, today: CalendarDate): DayStatus {
  if (day.dueSteps.length === 0) return day.isPaused ? 'paused' : 'rest';
  if (areStepsCompleted(day.dueSteps)) return 'done';
  if (countCompletedSteps(day.dueSteps) > 0) return 'partial';
  return day.date < today ? 'missed' : 'due';
}

/** Steps of other frequencies, such as those for the night, may still be incomplete. */
export function isWashCompleted({ dueSteps }: RoutineDay): boolean {
  return areStepsCompleted(dueSteps.filter(({ step }) => step.frequency === 'wash-day'));
}

/** Returns the distinct products of the completed steps. */
export function listUsedProducts({ dueSteps }: RoutineDay): ProductReference[] {
  const productsById = new Map<string, ProductReference>();
  for (const { step, isCompleted } of dueSteps) {
    if (isCompleted && step.product) productsById.set(step.product.id, step.product);
  }
  return [...productsById.values()];
}
