import { z } from 'zod';

import { labelFieldCopy } from '@/copy/labels';

/** Returns the schema of a trimmed text field, given its entry in `INPUT_LIMITS`. */
export function createTextSchema({ maxLength }: { maxLength: number }) {
  return z.string().trim().max(maxLength, labelFieldCopy.describeMaxLength(maxLength));
}
