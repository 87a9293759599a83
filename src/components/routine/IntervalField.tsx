import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { DatePickerRow } from '@/components/dates/DatePickerRow';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/TextField';
import { scheduleCopy } from '@/copy/routineSchedule';
import { spacing } from '@/theme/layout';

import type { IntervalInput } from './fieldSchemas';

const copy = scheduleCopy.interval;

/** Edits the `interval` value of the surrounding FormProvider. */
export function IntervalField() {
  const { control } = useFormContext<{ interval: IntervalInput }>();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'interval' });

  return (
    <Card style={styles.card}>
      <TextField
        ref={ref}
        label={copy.label}
        suffix={copy.suffix}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        value={value.dayCountText}
        error={error?.message}
        onChangeText={(dayCountText) => onChange({ ...value, dayCountText })}
      />
      <DatePickerRow
        label={copy.startDate}
        value={value.startDate}
        onChange={(startDate) => onChange({ ...value, startDate })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
});
