import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { DarkBackground } from '@/components/art/DarkBackground';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

export function DarkCard({ style, children, ...props }: ViewProps) {
  return (
    <View {...props} style={[styles.card, style]}>
      <DarkBackground />
      {children}
    </View>
  );
}

/** A label and a caret. The caller makes it, or the whole card, pressable. */
export function DarkCardLink({ label }: { label: string }) {
  return (
    <View style={styles.link}>
      <Text variant="small" color="onDarkSecondary" style={styles.linkLabel}>
        {label}
      </Text>
      <CaretRightIcon size={16} color={colors.onDarkSecondary} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.dark,
    overflow: 'hidden',
  },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  linkLabel: { flex: 1 },
});
