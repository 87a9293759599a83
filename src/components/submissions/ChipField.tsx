import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/ui/ChipRow';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/layout';

interface ChipFieldProps {
  label: string;
  role?: 'group' | 'radiogroup';
  error?: string;
  children: ReactNode;
}

/** Chips with the label and the error of a form field. */
export function ChipField({ label, role = 'group', error, children }: ChipFieldProps) {
  return (
    <View role={role} aria-label={label} style={styles.field}>
      <Text variant="smallStrong">{label}</Text>
      <ChipRow wrap>{children}</ChipRow>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
