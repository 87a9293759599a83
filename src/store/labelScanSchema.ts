import { z } from 'zod';

import { labelAnalysisSchema } from '@/api/recordSchemas';
import { errorCodeValues } from '@/api/schema';

const baseSchema = z.object({
  id: z.string(),
  scannedAt: z.string(),
  barcode: z.string().optional(),
  productId: z.string().optional(),
  productName: z.string().optional(),
  photoId: z.string().optional(),
});
const photoSchema = baseSchema.required({ photoId: true });
const textSchema = baseSchema.extend({ text: z.string(), isPartial: z.boolean() });

/**
 * A photo goes from `photoQueued` to `unreadable`, `failed` or `draft`. Text that the member has
 * typed or checked goes from `textQueued` to `analyzed`, or to `draft` if the server refuses it.
 */
export const labelScanSchema = z.discriminatedUnion('status', [
  photoSchema.extend({ status: z.literal('photoQueued') }),
  photoSchema.extend({ status: z.literal('unreadable'), outcome: z.enum(['blurred', 'no-list']) }),
  photoSchema.extend({ status: z.literal('failed'), errorCode: z.enum(errorCodeValues) }),
  textSchema.extend({ status: z.literal('draft') }),
  textSchema.extend({ status: z.literal('textQueued') }),
  textSchema.extend({ status: z.literal('analyzed'), label: labelAnalysisSchema }),
]);

export type LabelScan = z.infer<typeof labelScanSchema>;

export type LabelScanWithStatus<TStatus extends LabelScan['status']> = Extract<
  LabelScan,
  { status: TStatus }
>;

export type QueuedLabelScan = LabelScanWithStatus<'photoQueued' | 'textQueued'>;

export function isQueuedScan(scan: LabelScan): scan is QueuedLabelScan {
  return scan.status === 'photoQueued' || scan.status === 'textQueued';
}
