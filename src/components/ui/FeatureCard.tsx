import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DarkBackground } from '@/components/art/DarkBackground';
import type { Action } from '@/components/ui/action';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { Title } from '@/components/ui/Title';
import { colors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';

interface FeatureCardProps {
  overline: string;
  title: string;
  emphasis?: string;
  action?: Action;
  children?: ReactNode;
}

export function FeatureCard({ overline, title, emphasis, action, children }: FeatureCardProps) {
  return (
    <View style={styles.card}>
      <DarkBackground />
      <View style={styles.heading}>
        <Text variant="overline" color="onDarkAccent">
          {overline}
        </Text>
        <Title variant="section" color="onDark" emphasis={emphasis}>
          {title}
        </Title>
      </View>
      {children}
      {action && (
        <Pressable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="small" color="onDarkSecondary" style={styles.actionLabel}>
            {action.label}
          </Text>
          <CaretRightIcon size={16} color={colors.onDarkSecondary} />
        </Pressable>
      )}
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
  heading: { gap: spacing.xs },
  action: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  actionLabel: { flex: 1 },
});
