import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/ui/action';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/layout';

interface SectionHeaderProps {
  title: string;
  /** `overline` is the small uppercase header of a group inside a card or form. */
  variant?: 'section' | 'overline';
  detail?: string;
  action?: Action;
}

export function SectionHeader({ title, variant = 'section', detail, action }: SectionHeaderProps) {
  const isSection = variant === 'section';
  return (
    <View style={[styles.header, isSection && styles.section]}>
      <Text
        role="heading"
        variant={variant}
        color={isSection ? 'primary' : 'secondary'}
        style={styles.title}
      >
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="secondary" align="right" style={styles.detail}>
          {detail}
        </Text>
      )}
      {action && <Button {...action} variant="link" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  section: { marginTop: spacing.sm },
  title: { flex: 1 },
  detail: { maxWidth: '45%' },
  // The touch target overhangs the row, so that a header is equally tall with and without it.
  action: { maxWidth: '50%', justifyContent: 'flex-end', marginVertical: -spacing.md },
});
