import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { StyleSheet, View } from 'react-native';

import type { ReviewSummary } from '@/api/schema';
import { Stars } from '@/components/product/Stars';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { productCopy } from '@/copy/product';
import { reviewsCopy as copy } from '@/copy/reviews';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

/** Renders nothing for a product without reviews. */
export function RatingSummaryCard({ summary }: { summary: ReviewSummary }) {
  const { ratingAvg, reviewCount, rebuyCount, distribution } = summary;
  if (ratingAvg === null) return null;

  return (
    <Card testID="rating-summary">
      <View style={styles.ratings}>
        <View style={styles.average}>
          <Text aria-hidden variant="display">
            {ratingAvg.toFixed(1)}
          </Text>
          <Stars rating={ratingAvg} />
          <Text variant="caption" color="secondary">
            {copy.formatReviewCount(reviewCount)}
          </Text>
        </View>
        <View style={styles.distribution}>
          {distribution.map((starCount) => (
            <View key={starCount.stars} style={styles.row}>
              <Text aria-hidden variant="captionStrong" color="secondary" style={styles.starLabel}>
                {starCount.stars}
              </Text>
              <ProgressBar
                aria-label={copy.describeStarCount(starCount)}
                fraction={starCount.reviewCount / reviewCount}
                tone="amber"
                style={styles.bar}
              />
            </View>
          ))}
        </View>
      </View>
      <Divider />
      <View style={styles.row}>
        <ArrowsClockwiseIcon size={18} color={colors.link} weight="bold" />
        <Text variant="smallStrong" style={styles.rebuyShare}>
          {productCopy.formatRebuyShare(rebuyCount / reviewCount)}
        </Text>
        <Text variant="caption" color="secondary">
          {copy.formatRebuyCount(rebuyCount, reviewCount)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  ratings: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  average: { alignItems: 'center', gap: spacing.xs },
  distribution: { flex: 1, gap: spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  starLabel: { fontVariant: ['tabular-nums'] },
  bar: { flex: 1, height: 7 },
  rebuyShare: { flex: 1 },
});
