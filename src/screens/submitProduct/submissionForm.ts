import type { DefaultValues } from 'react-hook-form';
import { z } from 'zod';

import type { Submission } from '@/api/schema';
import { labelTextSchema } from '@/components/labels/fieldSchemas';
import { productIdentitySchema } from '@/components/submissions/productIdentitySchema';
import { formatBarcode } from '@/copy/barcode';
import type { RootStackParamList } from '@/navigation/routes';

export const submissionFormSchema = productIdentitySchema.extend({
  labelText: labelTextSchema,
  frontPhotoId: z.string().nullable(),
  panelPhotoId: z.string().nullable(),
});

export type SubmissionFormValues = z.infer<typeof submissionFormSchema>;

/** Returns the values of the submission under revision, else those that a scan carried over. */
export function getDefaultValues(
  submission: Submission | undefined,
  params: RootStackParamList['SubmitProduct'] = {},
): DefaultValues<SubmissionFormValues> {
  const product = submission?.product;
  return {
    barcode: formatBarcode(product?.barcode ?? params.barcode ?? ''),
    name: product?.name ?? params.name ?? '',
    brand: product?.brand ?? '',
    category: product?.category,
    labelText: submission?.labelText ?? params.labelText ?? '',
    frontPhotoId: submission?.frontPhotoId ?? null,
    panelPhotoId: submission?.panelPhotoId ?? params.panelPhotoId ?? null,
  };
}
