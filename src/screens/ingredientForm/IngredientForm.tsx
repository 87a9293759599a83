import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { INPUT_LIMITS } from '@/api/limits';
import type { Ingredient, IngredientInput } from '@/api/schema';
import { useAppContext } from '@/AppProvider';
import { RequestNotice } from '@/components/account/RequestNotice';
import { useFormSubmission } from '@/components/forms/useFormSubmission';
import { TagField } from '@/components/submissions/TagField';
import { useChipErrorToast } from '@/components/submissions/useChipErrorToast';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ingredientFormCopy as copy } from '@/copy/dictionary';
import { editorCopy } from '@/copy/editor';
import { getErrorMessage } from '@/copy/errors';
import { useSaveIngredient } from '@/store/dictionary';

import { findNameError, getDefaultValues, ingredientFormSchema } from './formValues';
import { FunctionsField } from './FunctionsField';

interface IngredientFormProps {
  /** Undefined for a new entry. */
  ingredient: Ingredient | undefined;
  newName: string | undefined;
}

export function IngredientForm({ ingredient, newName }: IngredientFormProps) {
  const navigation = useNavigation();
  const { generateId } = useAppContext().services;
  const reportMissingFunctions = useChipErrorToast('functions', copy.functionsRequired);
  const [id] = useState(() => ingredient?.id ?? generateId());
  const { mutateAsync: saveIngredient } = useSaveIngredient(id);
  const form = useForm({
    resolver: zodResolver(ingredientFormSchema),
    defaultValues: getDefaultValues(ingredient, newName),
  });
  const { control, setError } = form;
  const { submitButtonProps, unsavedChangesSheet } = useFormSubmission(form, {
    saveValues: saveIngredient,
    savedMessage: copy.saved,
    onSaveError: showSaveError,
    onInvalid: reportMissingFunctions,
  });

  function showSaveError(error: unknown, input: IngredientInput) {
    const nameError = findNameError(error, input);
    if (nameError) setError(nameError.field, nameError, { shouldFocus: true });
    else setError('root', { message: getErrorMessage(error) });
  }

  return (
    <Screen
      headerLabel={copy.headerLabel}
      title={ingredient?.inciName ?? copy.newTitle}
      onClose={navigation.goBack}
      footer={
        <>
          <RequestNotice
            errorMessage={form.formState.errors.root?.message}
            offlineMessage={editorCopy.saveOffline}
          />
          <Button label={copy.save} {...submitButtonProps} />
        </>
      }
    >
      {ingredient && newName !== undefined && <Notice message={copy.describeNewAlias(newName)} />}
      <Card>
        <FormTextField
          control={control}
          name="inciName"
          label={copy.inciName}
          hint={copy.inciNameHint}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField control={control} name="commonName" label={copy.commonName} />
      </Card>
      <SectionHeader title={copy.roleTitle} />
      <Card>
        <Controller
          control={control}
          name="functions"
          render={({ field, fieldState }) => (
            <FunctionsField
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          control={control}
          name="explanation"
          label={copy.explanation}
          hint={copy.explanationHint}
          characterLimit={INPUT_LIMITS.IngredientInput.explanation.maxLength}
          multiline
        />
      </Card>
      <SectionHeader title={copy.namesTitle} />
      <Card>
        <TagField control={control} name="aliases" {...copy.aliases} />
        <TagField control={control} name="keywords" {...copy.keywords} />
      </Card>
      {unsavedChangesSheet}
    </Screen>
  );
}
