import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/theme/layout';

const TILE_HEIGHT = 72;

export function ProgressSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={260} radius={radii.card} />
      <View style={styles.tiles}>
        <Skeleton height={TILE_HEIGHT} style={styles.tile} />
        <Skeleton height={TILE_HEIGHT} style={styles.tile} />
        <Skeleton height={TILE_HEIGHT} style={styles.tile} />
      </View>
      <Skeleton height={220} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1 },
});
