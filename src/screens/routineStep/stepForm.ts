import { z } from 'zod';

import { INPUT_LIMITS } from '@/api/limits';
import { productReferenceSchema } from '@/api/recordSchemas';
import { stepActionValues, stepFrequencyValues } from '@/api/schema';
import { createTextSchema } from '@/components/forms/createTextSchema';
import {
  INTERVAL_ERROR,
  intervalInputSchema,
  parseInterval,
  toIntervalInput,
} from '@/components/routine/fieldSchemas';
import { routineStepCopy as copy } from '@/copy/routineStep';
import type { CalendarDate } from '@/domain/calendarDate';
import { createRecurrence, getWeekday } from '@/domain/routines/recurrence';
import type { StepDraft } from '@/domain/routines/stepChanges';

const DEFAULT_INTERVAL_DAYS = 3;

export const stepFormSchema = z
  .object({
    action: z.enum(stepActionValues),
    product: productReferenceSchema.nullable(),
    text: createTextSchema(INPUT_LIMITS.RoutineStepInput.text),
    frequency: z.enum(stepFrequencyValues),
    weekday: z.number(),
    interval: intervalInputSchema,
  })
  .refine(({ product, text }) => product !== null || text !== '', {
    path: ['text'],
    message: copy.contentRequired,
  })
  .refine(({ frequency, interval }) => frequency !== 'custom' || parseInterval(interval), {
    path: ['interval'],
    message: INTERVAL_ERROR,
  });

export type StepFormValues = z.infer<typeof stepFormSchema>;

/** Returns an empty step that has the first unused action and recurs like the last of `steps`. */
export function createNextStep(steps: readonly StepDraft[], id: string): StepDraft {
  const unusedAction = stepActionValues.find((value) =>
    steps.every(({ action }) => action !== value),
  );
  return {
    ...(steps.at(-1) ?? createRecurrence('daily')),
    id,
    action: unusedAction ?? 'style',
    product: null,
    productId: null,
    text: '',
  };
}

export function toFormValues(step: StepDraft, today: CalendarDate): StepFormValues {
  const { action, product, text, frequency } = step;
  return {
    action,
    product,
    text,
    frequency,
    weekday: step.weekday ?? getWeekday(today),
    interval: toIntervalInput(step, { everyNDays: DEFAULT_INTERVAL_DAYS, startDate: today }),
  };
}

/** Drops the values that belong to the frequencies that are not chosen. */
export function toStepDraft(
  { weekday, interval, ...values }: StepFormValues,
  id: string,
): StepDraft {
  return {
    ...values,
    id,
    productId: values.product?.id ?? null,
    weekday: values.frequency === 'weekly' ? weekday : null,
    everyNDays: null,
    startDate: null,
    ...(values.frequency === 'custom' && parseInterval(interval)),
  };
}
