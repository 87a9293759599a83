import { FormProvider } from 'react-hook-form';

import { StepRow } from '@/components/routine/StepRow';
import { StepsCard } from '@/components/routine/StepsCard';
import { WashWeekdaysField } from '@/components/routine/WashWeekdaysField';
import { Button } from '@/components/ui/Button';
import { DividedList } from '@/components/ui/Divider';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/useToast';
import { newRoutineCopy as copy } from '@/copy/newRoutine';
import { routinesCopy } from '@/copy/routines';
import type { RootScreenProps } from '@/navigation/routes';
import { useProfile } from '@/store/profile';

import { TemplateGrid } from './TemplateGrid';
import { useNewRoutineForm } from './useNewRoutineForm';

export function NewRoutineScreen({ navigation, route }: RootScreenProps<'NewRoutine'>) {
  const { profile } = useProfile();
  const showToast = useToast();
  const { form, templateId, steps, ...editor } = useNewRoutineForm(route.params ?? {}, leaveScreen);
  const suitedPattern = templateId === 'blank' ? undefined : profile?.curlPattern;

  function leaveScreen({ id, name }: { id: string; name: string }) {
    if (route.params?.product) {
      navigation.goBack();
      showToast({ variant: 'success', message: routinesCopy.addProduct.formatAdded(name) });
    } else {
      navigation.popTo('Tabs', { screen: 'RoutineTab', params: { routineId: id } });
    }
  }

  return (
    <Screen
      onClose={navigation.goBack}
      headerLabel={routinesCopy.newRoutine}
      title={copy.title}
      emphasis={copy.emphasis}
      footer={<Button label={copy.submit} {...editor.submitButtonProps} />}
    >
      <TemplateGrid value={templateId} onChange={editor.selectTemplate} />
      <FormTextField
        control={form.control}
        name="name"
        label={routinesCopy.name.label}
        returnKeyType="done"
      />
      {editor.needsWashDays && (
        <FormProvider {...form}>
          <Text variant="smallStrong">{copy.washDaysQuestion}</Text>
          <WashWeekdaysField />
        </FormProvider>
      )}
      {steps.length > 0 && (
        <StepsCard heading={copy.formatPreviewHeading(suitedPattern)}>
          <DividedList>
            {steps.map((step) => (
              <StepRow key={step.id} step={step} />
            ))}
          </DividedList>
        </StepsCard>
      )}
      <Text variant="caption" color="secondary" align="center">
        {copy.previewHint}
      </Text>
      {editor.unsavedChangesSheet}
    </Screen>
  );
}
