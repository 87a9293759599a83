import { z } from 'zod';

import { INPUT_LIMITS } from '@/api/limits';
import type { EditorProduct, Submission, SubmissionEdit, SubmissionKind } from '@/api/schema';
import { labelTextSchema } from '@/components/labels/fieldSchemas';
import { productIdentitySchema } from '@/components/submissions/productIdentitySchema';
import { createTagsSchema } from '@/components/submissions/TagField';
import { formatBarcode } from '@/copy/barcode';

const productSchema = productIdentitySchema.extend({
  claims: createTagsSchema(INPUT_LIMITS.ProductDetails.claims),
  priceTier: z.number().nullable(),
  labelText: labelTextSchema,
});

export type EditFormValues = z.input<typeof productSchema>;
export type EditFormOutput = Omit<SubmissionEdit, 'revisionId'>;

/** A correction edits only the text, so the product's other fields are not validated. */
export const EDIT_FORM_SCHEMAS: Record<
  SubmissionKind,
  z.ZodType<EditFormOutput, EditFormValues>
> = {
  product: productSchema.transform(({ labelText, ...details }) => ({ labelText, details })),
  correction: z
    .custom<EditFormValues>()
    .transform(({ labelText }) => ({ labelText, details: null }))
    .pipe(z.object({ labelText: labelTextSchema, details: z.null() })),
};

export function getDefaultValues(submission: Submission, product: EditorProduct): EditFormValues {
  return {
    barcode: formatBarcode(product.barcode ?? ''),
    name: product.name,
    brand: product.brand,
    category: product.category,
    claims: { tags: product.claims, draft: '' },
    priceTier: product.priceTier,
    labelText: submission.labelText,
  };
}
