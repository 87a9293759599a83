import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CurlPatternArt } from '@/components/art/CurlPatternArt';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import type { IconComponent } from '@/components/ui/iconComponent';
import { Text } from '@/components/ui/Text';
import { Title } from '@/components/ui/Title';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

interface PromptCardProps {
  title: string;
  emphasis?: string;
  message: string;
  /** Replaces the drawn strands. */
  icon?: IconComponent;
  /** The card's buttons. */
  children: ReactNode;
}

export function PromptCard({ title, emphasis, message, icon: Icon, children }: PromptCardProps) {
  const isNarrow = useIsNarrow();
  return (
    <Card>
      <View style={styles.row}>
        {!isNarrow && (
          <View style={styles.art}>
            {Icon ? (
              <Icon size={34} color={colors.accentFill} weight="duotone" />
            ) : (
              <CurlPatternArt pattern="3B" size={48} color={colors.accentFill} />
            )}
          </View>
        )}
        <View style={styles.text}>
          <Title variant="section" emphasis={emphasis}>
            {title}
          </Title>
          <Text variant="small" color="secondary">
            {message}
          </Text>
        </View>
      </View>
      <ButtonRow>{children}</ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  art: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1, gap: spacing.xxs },
});
