import { z } from 'zod';

import { INPUT_LIMITS } from '@/api/limits';
import { credentialsCopy as copy } from '@/copy/auth';

const { password, displayName } = INPUT_LIMITS.SignUpRequest;

// z.email() rejects internationalized addresses, which the server accepts.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, copy.emailRequired)
  .regex(EMAIL_PATTERN, copy.emailInvalid);

const passwordSchema = z.string().max(password.maxLength, copy.formatTooLong(password.maxLength));

export const currentPasswordSchema = passwordSchema.min(1, copy.passwordRequired);

export const newPasswordSchema = passwordSchema.min(
  password.minLength,
  copy.formatTooShort(password.minLength),
);

export const displayNameSchema = z
  .string()
  .trim()
  .min(displayName.minLength, copy.displayNameRequired)
  .max(displayName.maxLength, copy.formatTooLong(displayName.maxLength));
