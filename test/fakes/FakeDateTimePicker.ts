import { createElement } from 'react';

import type { DateTimePickerProps } from '@/services/types';

/** Select a value with `fireEvent(screen.getByTestId('date-time-picker'), 'change', date)`. */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  return createElement('DateTimePicker', { ...props, testID: 'date-time-picker' });
}
