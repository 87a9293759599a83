import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useController, useForm, useWatch } from 'react-hook-form';

import { useStores } from '@/AppProvider';
import { useFormSubmission } from '@/components/forms/useFormSubmission';
import { IntervalField } from '@/components/routine/IntervalField';
import { WashWeekdaysField } from '@/components/routine/WashWeekdaysField';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { scheduleCopy } from '@/copy/routineSchedule';
import { getLatestWashSchedule } from '@/domain/routines/washDays';
import type { RootScreenProps } from '@/navigation/routes';
import { useTimeline } from '@/store/routines';
import { useToday } from '@/store/today';

import { scheduleFormSchema, toFormValues, toWashRecurrence } from './scheduleForm';
import { UpcomingWashDays } from './UpcomingWashDays';

const copy = scheduleCopy.form;

const MODE_OPTIONS = [
  { value: 'weekdays', label: copy.byWeekday },
  { value: 'interval', label: copy.byInterval },
] as const;

export function WashScheduleScreen({ navigation }: RootScreenProps<'WashSchedule'>) {
  const { updateWashSchedule } = useStores().routines;
  const schedule = getLatestWashSchedule(useTimeline());
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(scheduleFormSchema),
    defaultValues: toFormValues(schedule, today),
  });
  const { submitButtonProps, unsavedChangesSheet } = useFormSubmission(form, {
    saveValues: (values) => updateWashSchedule(toWashRecurrence(values)),
  });
  const mode = useController({ control: form.control, name: 'mode' }).field;
  const recurrence = useWatch({ control: form.control, compute: toWashRecurrence });

  return (
    <Screen
      onBack={navigation.goBack}
      headerLabel={scheduleCopy.washDays}
      title={copy.title}
      emphasis={copy.emphasis}
      subtitle={copy.subtitle}
      footer={<Button label={copy.save} {...submitButtonProps} />}
    >
      <SegmentedControl
        aria-label={copy.mode}
        options={MODE_OPTIONS}
        value={mode.value}
        onChange={mode.onChange}
      />
      <FormProvider {...form}>
        {mode.value === 'weekdays' ? <WashWeekdaysField /> : <IntervalField />}
      </FormProvider>
      <UpcomingWashDays recurrence={recurrence} today={today} />
      {unsavedChangesSheet}
    </Screen>
  );
}
