import { useAppContext } from '@/AppProvider';
import { parseCalendarDate, toCalendarDate, type CalendarDate } from '@/domain/calendarDate';
import { colors } from '@/theme/colors';

export interface DatePickerProps {
  label: string;
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
}

/** The system's date picker, open while it is mounted. Only Android's dialog calls `onClose`. */
export function DatePicker({
  label,
  value,
  onChange,
  onClose,
  minDate,
  maxDate,
}: DatePickerProps & { onClose: () => void }) {
  const { DateTimePicker } = useAppContext().services;
  return (
    <DateTimePicker
      mode="date"
      accessibilityLabel={label}
      accentColor={colors.accentFill}
      value={parseCalendarDate(value)}
      minimumDate={minDate ? parseCalendarDate(minDate) : undefined}
      maximumDate={maxDate ? parseCalendarDate(maxDate) : undefined}
      onChange={(time) => onChange(toCalendarDate(time))}
      onClose={onClose}
    />
  );
}
