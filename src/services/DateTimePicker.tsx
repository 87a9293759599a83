import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from './types';

export const DateTimePicker = Platform.OS === 'android' ? DialogPicker : InlinePicker;

/** Never calls `onClose`: iOS also reports a change while a wheel or the month is being turned. */
function InlinePicker({ onChange, onClose: _onClose, ...pickerProps }: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      {...pickerProps}
      display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.inlinePicker}
    />
  );
}

/** Uses the imperative API: the library's component reopens the dialog when a callback changes. */
function DialogPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => {
        onChange(date);
        onClose();
      },
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
