import { z } from 'zod';

import { INPUT_LIMITS } from '@/api/limits';
import { createTextSchema } from '@/components/forms/createTextSchema';
import { routinesCopy } from '@/copy/routines';
import { scheduleCopy } from '@/copy/routineSchedule';
import type { CalendarDate } from '@/domain/calendarDate';
import { INTERVAL_LIMITS } from '@/domain/routines/limits';
import type { Interval } from '@/domain/routines/recurrence';

const { minimum, maximum } = INTERVAL_LIMITS;

export const INTERVAL_ERROR = scheduleCopy.interval.formatRangeError(minimum, maximum);

export const routineNameSchema = createTextSchema(INPUT_LIMITS.RoutineInput.name).min(
  1,
  routinesCopy.name.required,
);

/** Accepts any text. A form calls `parseInterval` only while the interval is its chosen option. */
export const intervalInputSchema = z.object({ dayCountText: z.string(), startDate: z.string() });

export type IntervalInput = z.infer<typeof intervalInputSchema>;

const dayCountSchema = z.coerce.number().int().min(minimum).max(maximum);

/** Returns null for a day count that is not an integer within the limits. */
export function parseInterval({ dayCountText, startDate }: IntervalInput): Interval | null {
  const result = dayCountSchema.safeParse(dayCountText);
  return result.success ? { everyNDays: result.data, startDate } : null;
}

export function toIntervalInput(
  interval: Interval | undefined,
  defaults: { everyNDays: number; startDate: CalendarDate },
): IntervalInput {
  return {
    dayCountText: String(interval?.everyNDays ?? defaults.everyNDays),
    startDate: interval?.startDate ?? defaults.startDate,
  };
}
