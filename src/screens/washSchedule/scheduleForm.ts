import { z } from 'zod';

import {
  INTERVAL_ERROR,
  intervalInputSchema,
  parseInterval,
  toIntervalInput,
} from '@/components/routine/fieldSchemas';
import { scheduleCopy } from '@/copy/routineSchedule';
import type { CalendarDate } from '@/domain/calendarDate';
import type { WashRecurrence } from '@/domain/routines/washDays';

const DEFAULT_INTERVAL_DAYS = 5;

export const scheduleFormSchema = z
  .object({
    mode: z.enum(['weekdays', 'interval']),
    weekdays: z.array(z.number()),
    interval: intervalInputSchema,
  })
  .refine(({ mode, weekdays }) => mode !== 'weekdays' || weekdays.length > 0, {
    path: ['weekdays'],
    message: scheduleCopy.form.weekdaysRequired,
  })
  .refine(({ mode, interval }) => mode !== 'interval' || parseInterval(interval), {
    path: ['interval'],
    message: INTERVAL_ERROR,
  });

type ScheduleFormValues = z.infer<typeof scheduleFormSchema>;

export function toFormValues(recurrence: WashRecurrence, today: CalendarDate): ScheduleFormValues {
  return {
    mode: recurrence.everyNDays === null ? 'weekdays' : 'interval',
    weekdays: recurrence.weekdays,
    interval: toIntervalInput(recurrence, { everyNDays: DEFAULT_INTERVAL_DAYS, startDate: today }),
  };
}

/** An invalid interval gives a recurrence without wash days. */
export function toWashRecurrence({ mode, weekdays, interval }: ScheduleFormValues): WashRecurrence {
  return {
    weekdays: mode === 'weekdays' ? weekdays : [],
    everyNDays: null,
    startDate: null,
    ...(mode === 'interval' && parseInterval(interval)),
  };
}
