import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Title } from '@/components/ui/Title';
import { spacing } from '@/theme/layout';

export interface ScreenTitleProps {
  title: string;
  emphasis?: string;
  overline?: string;
  subtitle?: string;
  /** A control at the end of the title's row. */
  titleAccessory?: ReactNode;
}

export function ScreenTitle({
  title,
  emphasis,
  overline,
  subtitle,
  titleAccessory,
}: ScreenTitleProps) {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.titleColumn}>
          {overline !== undefined && (
            <Text variant="overline" color="secondary">
              {overline}
            </Text>
          )}
          <Title emphasis={emphasis}>{title}</Title>
        </View>
        {titleAccessory}
      </View>
      {subtitle !== undefined && <Text color="secondary">{subtitle}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // A wide accessory wraps below the title instead of breaking its words.
  titleColumn: { flexGrow: 1, flexBasis: '42%' },
});
