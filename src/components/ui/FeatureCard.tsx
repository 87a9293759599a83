import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/ui/action';
import { DarkCard, DarkCardLink } from '@/components/ui/DarkCard';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { Title } from '@/components/ui/Title';
import { sizes, spacing } from '@/theme/layout';

interface FeatureCardProps {
  overline: string;
  title: string;
  emphasis?: string;
  action?: Action;
  children?: ReactNode;
}

export function FeatureCard({ overline, title, emphasis, action, children }: FeatureCardProps) {
  return (
    <DarkCard>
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
          <DarkCardLink label={action.label} />
        </Pressable>
      )}
    </DarkCard>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  action: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
});
