import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { FieldErrors, FieldValues, UseFormReturn } from 'react-hook-form';

import { useErrorToast } from '@/components/ui/useErrorToast';
import { useToast } from '@/components/ui/useToast';
import { useUnsavedChangesGuard } from '@/components/ui/useUnsavedChangesGuard';

interface FormSubmissionOptions<TInput extends FieldValues, TOutput, TResult> {
  saveValues: (values: TOutput) => Promise<TResult>;
  /** Shown in a toast after the save. */
  savedMessage?: string;
  /** Must leave the screen. Defaults to going back. */
  onSaved?: (result: TResult) => void;
  /** Defaults to a toast with the cause. */
  onSaveError?: (error: unknown, values: TOutput) => void;
  onInvalid?: (errors: FieldErrors<TInput>) => void;
  /** Saving or leaving during an import would lose the photos. */
  isImportingPhotos?: boolean;
}

/** Saves the form of a screen and leaves it. Render `unsavedChangesSheet`. */
export function useFormSubmission<TInput extends FieldValues, TOutput, TResult>(
  form: UseFormReturn<TInput, unknown, TOutput>,
  options: FormSubmissionOptions<TInput, TOutput, TResult>,
) {
  const navigation = useNavigation();
  const showToast = useToast();
  const showError = useErrorToast();
  const {
    savedMessage,
    onSaved = goBack,
    onSaveError = showError,
    isImportingPhotos = false,
  } = options;
  const { isDirty, isSubmitting } = form.formState;
  const { unsavedChangesSheet, allowLeaving } = useUnsavedChangesGuard(
    isDirty || isImportingPhotos,
  );
  const [isSaved, setIsSaved] = useState(false);

  function goBack() {
    if (navigation.isFocused()) navigation.goBack();
  }

  async function saveAndLeave(values: TOutput) {
    try {
      const result = await options.saveValues(values);
      setIsSaved(true);
      if (savedMessage) showToast({ variant: 'success', message: savedMessage });
      allowLeaving();
      onSaved(result);
    } catch (error) {
      onSaveError(error, values);
    }
  }

  return {
    unsavedChangesSheet,
    /** Goes back without asking about unsaved changes, as after a deletion. */
    closeForm() {
      allowLeaving();
      goBack();
    },
    submitButtonProps: {
      // The button stays disabled during the exit transition, so that a double tap saves once.
      loading: isSubmitting || isSaved,
      disabled: isImportingPhotos,
      onPress: () => form.handleSubmit(saveAndLeave, options.onInvalid)(),
    },
  };
}
