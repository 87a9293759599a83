import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ChangeEvent } from 'react';

import type { DateTimePickerProps } from '@/services/types';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({
  mode,
  value,
  onChange,
  accessibilityLabel,
  accentColor,
  minimumDate,
  maximumDate,
}: DateTimePickerProps) {
  const inputFormat = INPUT_FORMATS[mode];

  function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    if (target.value) onChange(parse(target.value, inputFormat, value));
  }

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      data-testid="date-time-picker"
      defaultValue={format(value, inputFormat)}
      min={minimumDate && format(minimumDate, inputFormat)}
      max={maximumDate && format(maximumDate, inputFormat)}
      onChange={handleChange}
      style={{
        padding: 14,
        border: `1px solid ${accentColor}`,
        borderRadius: 14,
        font: '16px system-ui',
      }}
    />
  );
}
