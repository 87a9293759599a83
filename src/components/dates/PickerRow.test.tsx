import { fireEvent, screen } from '@testing-library/react-native';

import { createTestContext } from '@test/createTestContext';
import { renderWithApp } from '@test/renderWithApp';

import { DatePickerRow } from './DatePickerRow';
import { TimePickerRow } from './TimePickerRow';

test('reports the local date of a late-evening selection', async () => {
  const onChange = jest.fn();
  const row = <DatePickerRow label="Starts" value="2025-03-10" onChange={onChange} />;
  await renderWithApp(row, await createTestContext());

  await fireEvent.press(screen.getByRole('button', { name: 'Starts, Mon, Mar 10, 2025' }));
  await fireEvent(screen.getByTestId('date-time-picker'), 'change', new Date(2025, 2, 12, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2025-03-12');
});

test('reports the hour and minute of a selected time', async () => {
  const onChange = jest.fn();
  const row = <TimePickerRow label="Time" value={{ hour: 18, minute: 5 }} onChange={onChange} />;
  await renderWithApp(row, await createTestContext());

  await fireEvent.press(screen.getByRole('button', { name: 'Time, 6:05 PM' }));
  await fireEvent(screen.getByTestId('date-time-picker'), 'change', new Date(2025, 2, 12, 7, 30));

  expect(onChange).toHaveBeenCalledWith({ hour: 7, minute: 30 });
});
