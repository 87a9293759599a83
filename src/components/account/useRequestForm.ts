import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import { ApiError } from '@/api/errors';
import type { ErrorCode } from '@/api/schema';
import { credentialsCopy } from '@/copy/auth';
import { getErrorMessage } from '@/copy/errors';

const FIELD_NAMES_BY_ERROR_CODE: Partial<Record<ErrorCode, string>> = {
  'email-taken': 'email',
  'invalid-reset-code': 'code',
  'wrong-password': 'currentPassword',
};

interface RequestFormOptions<TValues extends FieldValues> {
  schema: z.ZodType<TValues, TValues>;
  defaultValues: DefaultValues<TValues>;
  sendRequest: (values: TValues) => Promise<unknown>;
}

/** A form that needs a connection. Its fields are named as in the request body. */
export function useRequestForm<TValues extends FieldValues>({
  schema,
  defaultValues,
  sendRequest,
}: RequestFormOptions<TValues>) {
  const form = useForm<TValues>({ resolver: zodResolver(schema), defaultValues });
  const { errors, isSubmitting } = form.formState;

  function showRequestError(error: unknown) {
    const fieldError = error instanceof ApiError ? findFieldError(error) : null;
    if (fieldError && fieldError.name in defaultValues) {
      const { name, message } = fieldError;
      form.setError(name as Path<TValues>, { message }, { shouldFocus: true });
    } else {
      form.setError('root', { message: getErrorMessage(error) });
    }
  }

  function submitForm() {
    if (isSubmitting) return;
    void form.handleSubmit((values) => {
      Keyboard.dismiss();
      return sendRequest(values).catch(showRequestError);
    })();
  }

  return {
    control: form.control,
    getValues: form.getValues,
    isSubmitting,
    /** The message of a failure that belongs to no field. */
    requestError: errors.root?.message,
    submitForm,
    /** Makes a field's return key submit the form. */
    submitKeyProps: { returnKeyType: 'go', onSubmitEditing: submitForm } as const,
    /** Makes a field's return key focus the field `nextName`. */
    getNextKeyProps: (nextName: Path<TValues>) =>
      ({
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      }) as const,
  };
}

function findFieldError(error: ApiError): { name: string; message: string } | null {
  const invalidName = error.body.fields[0]?.field;
  if (invalidName === 'email') return { name: 'email', message: credentialsCopy.emailInvalid };
  const name = FIELD_NAMES_BY_ERROR_CODE[error.body.code] ?? invalidName;
  return name ? { name, message: getErrorMessage(error) } : null;
}
