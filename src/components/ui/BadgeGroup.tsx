import { StyleSheet, View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/theme/layout';

interface BadgeGroupProps extends Pick<BadgeProps, 'tone' | 'icon'> {
  title: string;
  labels: readonly string[];
}

/** Badges under a title. Renders nothing without `labels`. */
export function BadgeGroup({ title, labels, ...badgeProps }: BadgeGroupProps) {
  if (labels.length === 0) return null;
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <SectionHeader variant="overline" title={title} />
      <BadgeRow>
        {labels.map((label) => (
          <Badge key={label} {...badgeProps} label={label} />
        ))}
      </BadgeRow>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
