import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { useErrorToast } from '@/components/ui/useErrorToast';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';

interface EditorFormOptions<TValues extends FieldValues, TResult> {
  schema: z.ZodType<TValues, TValues>;
  defaultValues: DefaultValues<TValues>;
  saveValues: (values: TValues) => Promise<TResult>;
  /** Must leave the screen. */
  onSaved: (result: TResult) => void;
}

/** The form of a screen that saves to a store and then closes. Render `unsavedChangesSheet`. */
export function useEditorForm<TValues extends FieldValues, TResult>({
  schema,
  defaultValues,
  saveValues,
  onSaved,
}: EditorFormOptions<TValues, TResult>) {
  const form = useForm<TValues>({ resolver: zodResolver(schema), defaultValues });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const guard = useUnsavedChangesGuard(isDirty);
  const showError = useErrorToast();

  async function saveAndLeave(values: TValues) {
    const result = await saveValues(values);
    guard.allowLeaving();
    onSaved(result);
  }

  return {
    form,
    ...guard,
    submitButtonProps: {
      // The button stays disabled during the exit transition, so that a double tap saves once.
      loading: isSubmitting || isSubmitSuccessful,
      onPress: () => form.handleSubmit(saveAndLeave)().catch(showError),
    },
  };
}
