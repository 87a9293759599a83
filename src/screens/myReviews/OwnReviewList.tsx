import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import type { OwnReview } from '@/api/schema';
import { useSyncRefreshControl } from '@/components/account/useSyncRefreshControl';
import { useOpenProduct } from '@/components/catalog/useOpenProduct';
import { OwnReviewCard } from '@/components/reviews/OwnReviewCard';
import { ReviewedProductRow } from '@/components/reviews/ReviewedProductRow';
import { Notice } from '@/components/ui/Notice';
import { StatTile } from '@/components/ui/StatTile';
import { useContentInsets } from '@/components/ui/useContentInsets';
import { formatNumber } from '@/copy/common';
import { myReviewsCopy as copy } from '@/copy/ownReviews';
import { syncStatusCopy } from '@/copy/syncStatus';
import { summarizeOwnReviews } from '@/domain/reviews';
import { useOwnReviewEntries, type OwnReviewEntry } from '@/store/ownReviews';
import { useIsOnline } from '@/store/syncStatus';
import { useToday } from '@/store/today';
import { spacing } from '@/theme/layout';

export function OwnReviewList() {
  const entries = useOwnReviewEntries();
  const today = useToday();
  const isOnline = useIsOnline();
  const openProduct = useOpenProduct();
  const contentInsets = useContentInsets();
  const refreshControl = useSyncRefreshControl();

  function renderEntry({ item }: { item: OwnReviewEntry }) {
    const { product } = item.record;
    const header = <ReviewedProductRow product={product} onPress={() => openProduct(product.id)} />;
    return (
      <View style={styles.row}>
        <OwnReviewCard entry={item} today={today} header={header} />
      </View>
    );
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={({ record }) => record.id}
      renderItem={renderEntry}
      contentContainerStyle={contentInsets}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View style={styles.header}>
          {!isOnline && <Notice variant="offline" message={syncStatusCopy.offline} />}
          <ReviewStatistics reviews={entries.map(({ record }) => record)} />
        </View>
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
  header: { gap: spacing.md },
  statistics: { flexDirection: 'row', gap: spacing.sm },
  row: { paddingTop: spacing.md },
});
