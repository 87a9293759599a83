import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

import { useHeroLayout } from './useHeroLayout';

const REASON_WIDTHS = ['70%', '55%', '62%'] as const;

export function ProductSkeleton({ onBack }: { onBack: () => void }) {
  const { heroHeight, topInset } = useHeroLayout();
  return (
    <View style={styles.screen}>
      <View style={[styles.hero, { height: heroHeight, paddingTop: topInset }]}>
        <ScreenHeader onBack={onBack} />
      </View>
      <SkeletonGroup style={styles.content}>
        <Skeleton width="45%" height={10} />
        <Skeleton width="80%" height={28} />
        <Skeleton width="35%" height={12} />
        <Card style={styles.card}>
          <View style={styles.row}>
            <Skeleton width={112} height={112} radius={radii.capsule} />
            <View style={styles.summary}>
              <Skeleton width="70%" height={10} />
              <Skeleton height={20} />
              <Skeleton width="60%" height={20} />
            </View>
          </View>
          {REASON_WIDTHS.map((width) => (
            <View key={width} style={styles.row}>
              <Skeleton width={46} height={30} radius={10} />
              <Skeleton width={width} />
            </View>
          ))}
        </Card>
      </SkeletonGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page, overflow: 'hidden' },
  hero: {
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.pageTop,
  },
  content: { padding: spacing.gutter },
  card: { gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  summary: { flex: 1, gap: spacing.md },
});
