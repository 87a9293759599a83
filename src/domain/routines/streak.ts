import { toEpochDay, type CalendarDate } from '../calendarDate';
import { areStepsCompleted, evaluateDay } from './routineDay';
import type { Timeline } from './timeline';

export interface Streak {
  current: number;
  best: number;
}

/**
 * Counts consecutive scheduled days on which every due step was completed. A day without due steps
 * neither extends nor resets the count, and only a day before `today` can reset it.
 */
export function calculateStreak(timeline: Timeline, today: CalendarDate): Streak {
  const currentDay = toEpochDay(today);
  const completionDays = [...timeline.completedStepIdsByDay.keys()];
  // After a westward time zone change, the latest completion can be dated after `today`.
  const lastDay = Math.max(currentDay, ...completionDays);

  let current = 0;
  let best = 0;
  for (let day = Math.min(...completionDays); day <= lastDay; day += 1) {
    const { dueSteps } = evaluateDay(timeline, day);
    if (areStepsCompleted(dueSteps)) current += 1;
    else if (dueSteps.length > 0 && day < currentDay) current = 0;
    best = Math.max(best, current);
  }
  return { current, best };
}
