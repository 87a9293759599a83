// The label, keyboard and autofill hint of each account field.

import { INPUT_LIMITS } from '@/api/limits';
import type { TextFieldProps } from '@/components/ui/TextField';
import { credentialsCopy as copy } from '@/copy/auth';

const { minLength, maxLength } = INPUT_LIMITS.SignUpRequest.password;

export const EMAIL_FIELD_PROPS = {
  label: copy.email,
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'email',
  // iOS pairs a saved password only with a field of this type.
  textContentType: 'username',
} satisfies TextFieldProps;

export const DISPLAY_NAME_FIELD_PROPS = {
  label: copy.displayName,
  hint: copy.displayNameHint,
  autoCapitalize: 'words',
  autoCorrect: false,
  autoComplete: 'given-name',
} satisfies TextFieldProps;

export const CURRENT_PASSWORD_FIELD_PROPS = {
  label: copy.password,
  secureTextEntry: true,
  autoComplete: 'current-password',
} satisfies TextFieldProps;

export const NEW_PASSWORD_FIELD_PROPS = {
  label: copy.newPassword,
  hint: copy.formatPasswordHint(minLength),
  secureTextEntry: true,
  autoComplete: 'new-password',
  passwordRules: `minlength: ${minLength}; maxlength: ${maxLength};`,
} satisfies TextFieldProps;
