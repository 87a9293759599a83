import { useController, useFormContext } from 'react-hook-form';

import { FieldError } from '@/components/ui/FieldError';
import { scheduleCopy } from '@/copy/routineSchedule';
import { toggleItem } from '@/domain/toggleItem';

import { WeekdayPicker } from './WeekdayPicker';

/** Edits the `weekdays` value of the surrounding FormProvider. */
export function WashWeekdaysField() {
  const { control } = useFormContext<{ weekdays: number[] }>();
  const { field, fieldState } = useController({ control, name: 'weekdays' });
  return (
    <>
      <WeekdayPicker
        aria-label={scheduleCopy.washDays}
        role="checkbox"
        selectedWeekdays={field.value}
        onPress={(weekday) => field.onChange(toggleItem(field.value, weekday))}
      />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
