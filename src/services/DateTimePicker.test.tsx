import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';
import type { DateTimePickerProps } from './types';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const SELECTED_DATE = new Date(2027, 0, 5);
const CHANGE_EVENT = { nativeEvent: { timestamp: SELECTED_DATE.getTime(), utcOffset: 0 } };

function createProps(): DateTimePickerProps {
  return {
    mode: 'date',
    value: new Date(2027, 0, 9),
    onChange: jest.fn(),
    onClose: jest.fn(),
    accessibilityLabel: 'Date',
    accentColor: 'blue',
  };
}

if (Platform.OS === 'ios') {
  test('reports the date selected in the inline picker', async () => {
    const props = createProps();
    await render(<DateTimePicker {...props} />);

    await fireEvent(screen.getByLabelText('Date'), 'valueChange', CHANGE_EVENT, SELECTED_DATE);

    expect(props.onChange).toHaveBeenCalledWith(SELECTED_DATE);
  });
}

if (Platform.OS === 'android') {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);

  test('reports the date selected in the dialog, and closes', async () => {
    const props = createProps();
    await render(<DateTimePicker {...props} />);

    openDialog.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, SELECTED_DATE);

    expect(props.onChange).toHaveBeenCalledWith(SELECTED_DATE);
    expect(props.onClose).toHaveBeenCalled();
  });

  test('closes without a change when the dialog is dismissed', async () => {
    const props = createProps();
    await render(<DateTimePicker {...props} />);

    openDialog.mock.lastCall?.[0].onDismiss?.();

    expect(props.onChange).not.toHaveBeenCalled();
    expect(props.onClose).toHaveBeenCalled();
  });

  test('does not reopen the dialog when its parent renders again', async () => {
    await render(<DateTimePicker {...createProps()} />);

    await screen.rerender(<DateTimePicker {...createProps()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });
}
