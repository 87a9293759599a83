import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { INPUT_LIMITS } from '@/api/limits';
import { productReferenceSchema } from '@/api/recordSchemas';
import { createTextSchema } from '@/components/forms/createTextSchema';
import { getErrorCodeMessage } from '@/copy/errors';
import { getLengthErrorMessage } from '@/copy/length';
import { progressEntryFormCopy as copy } from '@/copy/progressEntryForm';
import type { CalendarDate } from '@/domain/calendarDate';
import { convertLength, parseLength, type LengthUnit } from '@/domain/progress/length';
import type { RatingName } from '@/domain/progress/ratings';

export const ENTRY_LIMITS = INPUT_LIMITS.ProgressEntryInput;

interface EntryFormSchemaOptions {
  maxDate: CalendarDate;
  lengthUnit: LengthUnit;
  storedLengthCm: number | null;
}

export function createEntryFormSchema({
  maxDate,
  lengthUnit,
  storedLengthCm,
}: EntryFormSchemaOptions) {
  return z.object({
    date: z.string().refine((date) => date <= maxDate, getErrorCodeMessage('future-date')),
    photoIds: z.array(z.string()),
    moisture: createRatingSchema('moisture'),
    definition: createRatingSchema('definition'),
    frizz: createRatingSchema('frizz'),
    hairLength: createLengthSchema(lengthUnit, storedLengthCm),
    note: createTextSchema(ENTRY_LIMITS.note),
    products: z.array(productReferenceSchema),
  });
}

type EntryFormSchema = ReturnType<typeof createEntryFormSchema>;
export type EntryFormInput = z.input<EntryFormSchema>;
export type EntryFormOutput = z.output<EntryFormSchema>;
export type EntryFormControl = Control<EntryFormInput, unknown, EntryFormOutput>;

export function formatLengthInput(lengthCm: number | null, unit: LengthUnit): string {
  return lengthCm === null ? '' : String(convertLength(lengthCm, unit));
}

function createRatingSchema(name: RatingName) {
  return z
    .number()
    .nullable()
    .pipe(z.number(copy.describeMissingRating(name)));
}

/** Converts typed text to centimeters. */
function createLengthSchema(unit: LengthUnit, storedLengthCm: number | null) {
  return z.string().transform((text, context) => {
    // The initial text is rounded, so converting it back would change the stored value.
    if (text.trim() === formatLengthInput(storedLengthCm, unit)) return storedLengthCm;

    const result = parseLength(text, unit);
    if (result.isValid) return result.lengthCm;
    context.addIssue({ code: 'custom', message: getLengthErrorMessage(result.error, unit) });
    return z.NEVER;
  });
}
