import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { radii, sizes, spacing } from '@/theme/layout';

import { STEP_IMAGE_SIZE } from './StepRow';

const SKELETON_ROW_COUNT = 3;

interface StepsCardProps {
  heading: string;
  /** A badge or a link, at the end of the heading. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function StepsCard({ heading, accessory, children }: StepsCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="overline" color="secondary" style={styles.text}>
          {heading}
        </Text>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

export function StepsCardSkeleton() {
  return (
    <Card>
      <SkeletonGroup>
        <Skeleton width="40%" />
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.skeletonRow}>
            <Skeleton width={STEP_IMAGE_SIZE} height={STEP_IMAGE_SIZE} radius={radii.field} />
            <View style={styles.text}>
              <Skeleton width="35%" />
              <Skeleton width="75%" height={10} />
            </View>
          </View>
        ))}
      </SkeletonGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 6 },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: -spacing.xs,
  },
  text: { flex: 1, gap: spacing.sm },
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
