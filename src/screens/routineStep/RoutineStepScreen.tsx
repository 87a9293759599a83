import { zodResolver } from '@hookform/resolvers/zod';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import type { Routine } from '@/api/schema';
import { useAppContext, useStores } from '@/AppProvider';
import { useFormSubmission } from '@/components/forms/useFormSubmission';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { useToast } from '@/components/ui/useToast';
import { commonCopy } from '@/copy/common';
import { routineStepCopy as copy } from '@/copy/routineStep';
import { insertStep, removeStep, upsertStep } from '@/domain/routines/stepChanges';
import type { RootScreenProps } from '@/navigation/routes';
import { useTimeline } from '@/store/routines';
import { useToday } from '@/store/today';

import { ActionField } from './ActionField';
import { FrequencyFields } from './FrequencyFields';
import { ProductField } from './ProductField';
import { createNextStep, stepFormSchema, toFormValues, toStepDraft } from './stepForm';

export function RoutineStepScreen({ navigation, route }: RootScreenProps<'RoutineStep'>) {
  const { routineId, stepId } = route.params;
  const routine = useTimeline().routines.find(({ id }) => id === routineId);
  const closeScreen = () => navigation.goBack();

  if (routine) return <StepEditor routine={routine} stepId={stepId} onClose={closeScreen} />;
  return (
    <Screen onClose={closeScreen}>
      <EmptyState
        {...copy.routineMissing}
        action={{ label: commonCopy.back, onPress: closeScreen }}
      />
    </Screen>
  );
}

interface StepEditorProps {
  routine: Routine;
  stepId: string | undefined;
  onClose: () => void;
}

function StepEditor({ routine, stepId, onClose }: StepEditorProps) {
  const { generateId } = useAppContext().services;
  const { updateSteps } = useStores().routines;
  const showToast = useToast();
  const showError = useErrorToast();
  const today = useToday();
  const isNewStep = stepId === undefined;
  const stepIndex = routine.steps.findIndex(({ id }) => id === stepId);
  const [step] = useState(
    () => routine.steps[stepIndex] ?? createNextStep(routine.steps, generateId()),
  );
  const form = useForm({
    resolver: zodResolver(stepFormSchema),
    defaultValues: toFormValues(step, today),
  });
  const { submitButtonProps, unsavedChangesSheet, closeForm } = useFormSubmission(form, {
    saveValues: (values) =>
      updateSteps(routine.id, (steps) => upsertStep(steps, toStepDraft(values, step.id))),
  });

  async function deleteStep() {
    await updateSteps(routine.id, (steps) => removeStep(steps, step.id));
    closeForm();
    const restoreStep = () =>
      updateSteps(routine.id, (steps) => insertStep(steps, step, stepIndex)).catch(showError);
    showToast({ message: copy.deleted, action: { label: commonCopy.undo, onPress: restoreStep } });
  }

  return (
    <Screen
      onClose={onClose}
      headerTitle={routine.name}
      actions={
        stepIndex !== -1 && (
          <IconButton
            icon={TrashIcon}
            aria-label={copy.delete}
            haptic="warning"
            onPress={() => deleteStep().catch(showError)}
          />
        )
      }
      title={isNewStep ? copy.addTitle : copy.editTitle}
      emphasis={copy.emphasis}
      subtitle={isNewStep ? undefined : copy.historyHint}
      footer={<Button label={copy.save} {...submitButtonProps} />}
    >
      <FormProvider {...form}>
        <ActionField />
        <SectionHeader title={copy.content} />
        <ProductField isNewStep={isNewStep} />
        <FormTextField
          control={form.control}
          name="text"
          label={copy.text}
          placeholder={copy.textPlaceholder}
          returnKeyType="done"
        />
        <SectionHeader title={copy.frequency} />
        <FrequencyFields />
      </FormProvider>
      {unsavedChangesSheet}
    </Screen>
  );
}
