import { StyleSheet, View } from 'react-native';

import { EmptyStateArt } from '@/components/art/EmptyStateArt';
import type { Action } from '@/components/ui/action';
import { Button } from '@/components/ui/Button';
import { FadeIn } from '@/components/ui/FadeIn';
import type { IconComponent } from '@/components/ui/iconComponent';
import { Text } from '@/components/ui/Text';
import { Title } from '@/components/ui/Title';
import { useIsShort } from '@/components/ui/useIsShort';
import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/layout';

interface EmptyStateProps {
  title: string;
  message: string;
  emphasis?: string;
  icon?: IconComponent;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
}

/** Centers itself in the free height of its parent. */
export function EmptyState({
  title,
  message,
  emphasis,
  icon,
  tone,
  action,
  secondaryAction,
}: EmptyStateProps) {
  const isShort = useIsShort();
  return (
    <FadeIn style={[styles.container, isShort && styles.compact]}>
      <EmptyStateArt icon={icon} tone={tone} size={isShort ? 104 : 148} />
      <View style={styles.column}>
        <Title variant="headline" align="center" emphasis={emphasis}>
          {title}
        </Title>
        <Text color="secondary" align="center">
          {message}
        </Text>
        {action && <Button {...action} style={styles.action} />}
        {secondaryAction && <Button {...secondaryAction} variant="link" />}
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    paddingVertical: spacing.xl,
  },
  compact: { gap: spacing.md, paddingVertical: spacing.sm },
  column: { width: '100%', maxWidth: 310, gap: spacing.sm },
  action: {
    minWidth: 220,
    maxWidth: '100%',
    alignSelf: 'center',
    marginTop: spacing.md,
    paddingHorizontal: spacing.xl,
  },
});
