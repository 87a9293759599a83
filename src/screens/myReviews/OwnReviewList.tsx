import { StyleSheet, View } from 'react-native';

import type { OwnReview } from '@/api/schema';
import { useOpenProduct } from '@/components/catalog/useOpenProduct';
import { CardList } from '@/components/loading/CardList';
import { OwnReviewCard } from '@/components/reviews/OwnReviewCard';
import { ReviewedProductRow } from '@/components/reviews/ReviewedProductRow';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { StatTile } from '@/components/ui/StatTile';
import { formatNumber } from '@/copy/format';
import { myReviewsCopy as copy } from '@/copy/ownReviews';
import { syncStatusCopy } from '@/copy/syncStatus';
import { summarizeOwnReviews } from '@/domain/reviews';
import { useOwnReviewEntries, type OwnReviewEntry } from '@/store/ownReviews';
import { useToday } from '@/store/today';
import { spacing } from '@/theme/layout';

export function OwnReviewList() {
  const entries = useOwnReviewEntries();
  const today = useToday();
  const openProduct = useOpenProduct();

  function renderEntry(entry: OwnReviewEntry) {
    const { product } = entry.record;
    const header = <ReviewedProductRow product={product} onPress={() => openProduct(product.id)} />;
    return <OwnReviewCard entry={entry} today={today} header={header} />;
  }

  return (
    <CardList
      items={entries}
      getKey={({ record }) => record.id}
      renderItem={renderEntry}
      header={
        <>
          <OfflineNotice message={syncStatusCopy.offline} />
          <ReviewStatistics reviews={entries.map(({ record }) => record)} />
        </>
      }
    />
  );
}

function ReviewStatistics({ reviews }: { reviews: OwnReview[] }) {
  const { reviewCount, averageStars, helpfulCount } = summarizeOwnReviews(reviews);
  return (
    <View style={styles.statistics}>
      <StatTile value={formatNumber(reviewCount)} label={copy.getReviewCountLabel(reviewCount)} />
      <StatTile value={averageStars.toFixed(1)} label={copy.averageStarsLabel} />
      <StatTile
        value={formatNumber(helpfulCount)}
        label={copy.getHelpfulCountLabel(helpfulCount)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  statistics: { flexDirection: 'row', gap: spacing.sm },
});
