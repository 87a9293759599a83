import { z } from 'zod';

import { INPUT_LIMITS } from '@/api/limits';
import { createTextSchema } from '@/components/forms/createTextSchema';
import { describeBarcodeError } from '@/copy/barcode';
import { labelFieldCopy } from '@/copy/labels';
import { parseBarcode } from '@/domain/barcode';

export const MAX_LABEL_LENGTH = INPUT_LIMITS.LabelAnalysisRequest.text.maxLength;

export const labelTextSchema = createTextSchema({ maxLength: MAX_LABEL_LENGTH }).min(
  1,
  labelFieldCopy.required,
);

/** Accepts a barcode as people type it, and outputs its canonical form. */
export const barcodeSchema = z.string().transform((text, context) => {
  const result = parseBarcode(text);
  if (result.isValid) return result.barcode;
  context.addIssue(describeBarcodeError(result.error, result.digitCount));
  return z.NEVER;
});
