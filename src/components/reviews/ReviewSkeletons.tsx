import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/theme/layout';

export function ReviewListSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <View style={styles.row}>
            <Skeleton width={40} height={40} radius={radii.capsule} />
            <Skeleton width="45%" />
          </View>
          <Skeleton width="30%" />
          <Skeleton />
          <Skeleton width="70%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function RatingSummarySkeleton() {
  return (
    <SkeletonGroup>
      <Card>
        <View style={styles.row}>
          <Skeleton width={92} height={92} />
          <View style={styles.bars}>
            {Array.from({ length: 5 }, (_, index) => (
              <Skeleton key={index} height={7} />
            ))}
          </View>
        </View>
        <Skeleton width="55%" height={20} style={styles.rebuyShare} />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bars: { flex: 1, gap: spacing.md },
  rebuyShare: { marginTop: spacing.md },
});
