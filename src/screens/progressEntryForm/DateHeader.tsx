import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { DatePicker } from '@/components/dates/DatePicker';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { joinLabels } from '@/components/ui/joinLabels';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { formatRelativeDate } from '@/copy/dates';
import { progressEntryFormCopy as copy } from '@/copy/progressEntryForm';
import type { CalendarDate } from '@/domain/calendarDate';

import type { EntryFormControl } from './entryFormSchema';

interface DateHeaderProps {
  control: EntryFormControl;
  today: CalendarDate;
  maxDate: CalendarDate;
}

/** The form's title, with the date field beside it. */
export function DateHeader({ control, today, maxDate }: DateHeaderProps) {
  const { field, fieldState } = useController({ control, name: 'date' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = formatRelativeDate(field.value, today);

  function togglePicker() {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  function selectDate(date: CalendarDate) {
    field.onChange(date);
    // A picker has no blur event, which is what starts the validation of a field.
    field.onBlur();
  }

  return (
    <>
      <ScreenTitle
        title={copy.title}
        titleAccessory={
          <Chip
            aria-label={joinLabels(copy.date, dateText)}
            icon={CalendarBlankIcon}
            label={dateText}
            selected={isPickerOpen}
            onPress={togglePicker}
          />
        }
      />
      {isPickerOpen && (
        <DatePicker
          label={copy.date}
          value={field.value}
          maxDate={maxDate}
          onChange={selectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
