import { z } from 'zod';

import { INPUT_LIMITS } from '@/api/limits';
import { createTextSchema } from '@/components/forms/createTextSchema';
import { credentialsCopy as copy } from '@/copy/auth';
import { commonCopy } from '@/copy/common';

const { password, displayName } = INPUT_LIMITS.SignUpRequest;

// z.email() rejects internationalized addresses, which the server accepts.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, copy.emailRequired)
  .regex(EMAIL_PATTERN, copy.emailInvalid);

const passwordSchema = z
  .string()
  .max(password.maxLength, commonCopy.describeMaxLength(password.maxLength));

export const currentPasswordSchema = passwordSchema.min(1, copy.passwordRequired);

export const newPasswordSchema = passwordSchema.min(
  password.minLength,
  copy.formatTooShort(password.minLength),
);

export const displayNameSchema = createTextSchema(displayName).min(
  displayName.minLength,
  copy.displayNameRequired,
);
