import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { StyleSheet, View } from 'react-native';

import type { ProductSummary } from '@/api/schema';
import { Text } from '@/components/ui/Text';
import { catalogCopy } from '@/copy/catalog';
import { formatNumber } from '@/copy/format';
import { tones } from '@/theme/colors';

export function RatingLabel({
  ratingAvg,
  reviewCount,
}: Pick<ProductSummary, 'ratingAvg' | 'reviewCount'>) {
  if (ratingAvg === null) {
    return (
      <Text variant="caption" color="secondary">
        {catalogCopy.noReviews}
      </Text>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={catalogCopy.describeRating(ratingAvg, reviewCount)}
      style={styles.row}
    >
      <StarIcon size={14} color={tones.amber.graphic} weight="fill" />
      <Text variant="captionStrong">{ratingAvg.toFixed(1)}</Text>
      <Text variant="caption" color="secondary">
        ({formatNumber(reviewCount)})
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 3 },
});
