import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { PressableCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

const THUMBNAIL_SIZE = 68;

interface SummaryCardProps {
  'aria-label': string;
  onPress: () => void;
  thumbnail: ReactNode;
  title: string;
  message: string;
  badges?: BadgeProps[];
  /** Spans the card under the summary. */
  children?: ReactNode;
}

export function SummaryCard({
  thumbnail,
  title,
  message,
  badges = [],
  children,
  ...props
}: SummaryCardProps) {
  return (
    <PressableCard {...props} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.thumbnail}>{thumbnail}</View>
        <View style={styles.text}>
          <Text variant="heading">{title}</Text>
          {message !== '' && (
            <Text variant="caption" color="secondary" numberOfLines={2}>
              {message}
            </Text>
          )}
          {badges.length > 0 && (
            <BadgeRow style={styles.badges}>
              {badges.map((badge) => (
                <Badge key={badge.label} {...badge} />
              ))}
            </BadgeRow>
          )}
        </View>
        <CaretRightIcon size={16} color={colors.controlBorder} />
      </View>
      {children}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.accentTint,
    overflow: 'hidden',
  },
  text: { flex: 1, gap: spacing.xxs, paddingLeft: spacing.md, paddingRight: spacing.xs },
  badges: { marginTop: spacing.xxs },
});
