import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';

import { formatRelativeDate } from '@/copy/dates';
import { useToday } from '@/store/today';

import { DatePicker, type DatePickerProps } from './DatePicker';
import { PickerRow } from './PickerRow';

export function DatePickerRow(props: DatePickerProps) {
  const today = useToday();
  return (
    <PickerRow
      label={props.label}
      icon={CalendarBlankIcon}
      valueText={formatRelativeDate(props.value, today, 'shortWeekday')}
      renderPicker={(closePicker) => <DatePicker {...props} onClose={closePicker} />}
    />
  );
}
