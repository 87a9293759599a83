import { z } from 'zod';

import { commonCopy } from '@/copy/common';

/** Returns the schema of a trimmed text field, given its entry in `INPUT_LIMITS`. */
export function createTextSchema({ maxLength }: { maxLength: number }) {
  return z.string().trim().max(maxLength, commonCopy.describeMaxLength(maxLength));
}
