import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';

import { useAppContext } from '@/AppProvider';
import { formatTime } from '@/copy/dates';
import { colors } from '@/theme/colors';

import { PickerRow } from './PickerRow';

interface TimeOfDay {
  hour: number;
  minute: number;
}

interface TimePickerRowProps {
  label: string;
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
}

export function TimePickerRow({ label, value, onChange }: TimePickerRowProps) {
  const { DateTimePicker } = useAppContext().services;
  // A fixed date, because an hour of today is missing when daylight saving starts.
  const time = new Date(2001, 0, 1, value.hour, value.minute);

  return (
    <PickerRow
      label={label}
      icon={ClockIcon}
      valueText={formatTime(time)}
      renderPicker={(closePicker) => (
        <DateTimePicker
          mode="time"
          accessibilityLabel={label}
          accentColor={colors.accentFill}
          value={time}
          onChange={(picked) => onChange({ hour: picked.getHours(), minute: picked.getMinutes() })}
          onClose={closePicker}
        />
      )}
    />
  );
}
