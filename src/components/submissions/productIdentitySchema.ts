import { z } from 'zod';

import { INPUT_LIMITS } from '@/api/limits';
import { productCategoryValues } from '@/api/schema';
import { createTextSchema } from '@/components/forms/createTextSchema';
import { barcodeSchema } from '@/components/labels/fieldSchemas';
import { productFieldsCopy as copy } from '@/copy/submissions';

const LIMITS = INPUT_LIMITS.ProductSubmissionInput;

export const productIdentitySchema = z.object({
  barcode: barcodeSchema,
  name: createTextSchema(LIMITS.name).min(1, copy.nameRequired),
  brand: createTextSchema(LIMITS.brand).min(1, copy.brandRequired),
  category: z.enum(productCategoryValues, copy.categoryRequired),
});

export type ProductIdentityValues = z.input<typeof productIdentitySchema>;
