import { StyleSheet, View, type ViewProps } from 'react-native';

import { Pressable, type PressableProps } from '@/components/ui/Pressable';
import { colors } from '@/theme/colors';
import { radii, shadows, spacing } from '@/theme/layout';

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.card, style]} />;
}

export function PressableCard({ style, ...props }: PressableProps) {
  return <Pressable {...props} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
