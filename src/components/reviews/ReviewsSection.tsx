import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { ProductSummary } from '@/api/schema';
import { RetryNotice } from '@/components/loading/RetryNotice';
import { Stars } from '@/components/product/Stars';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { Title } from '@/components/ui/Title';
import { commonCopy } from '@/copy/common';
import { reviewsCopy as copy } from '@/copy/reviews';
import { useOwnReviewEntries } from '@/store/ownReviews';
import { useProductReviews, useReviewSummary } from '@/store/productReviews';
import { useIsOnline } from '@/store/syncStatus';
import { useToday } from '@/store/today';
import { spacing } from '@/theme/layout';

import { OwnReviewCard } from './OwnReviewCard';
import { RatingSummaryCard } from './RatingSummaryCard';
import { ReviewCard } from './ReviewCard';
import { RatingSummarySkeleton } from './ReviewSkeletons';
import { useReviewActions } from './useReviewActions';
import { WriteReviewButton } from './WriteReviewButton';

const PREVIEW_REVIEW_COUNT = 2;

/** Product detail's reviews. Only a published product can be reviewed. */
export function ReviewsSection({ product }: { product: ProductSummary }) {
  return product.status === 'published' ? <ReviewsPreview productId={product.id} /> : null;
}

function ReviewsPreview({ productId }: { productId: string }) {
  const { navigate } = useNavigation();
  const today = useToday();
  const actions = useReviewActions();
  const ownEntries = useOwnReviewEntries(productId);
  const summary = useReviewSummary(productId);
  const { query, reviews } = useProductReviews(productId, { sort: 'helpful' });
  const reviewCount = summary.data?.reviewCount;
  const error = [summary, query].find(({ isLoadingError }) => isLoadingError)?.error;
  const seeAllAction = {
    label: commonCopy.seeAll,
    onPress: () => navigate('Reviews', { productId }),
  };

  return (
    <>
      <SectionHeader title={copy.sectionTitle} action={reviewCount ? seeAllAction : undefined} />
      {summary.isPending && <RatingSummarySkeleton />}
      {summary.data && <RatingSummaryCard summary={summary.data} />}
      {reviewCount === 0 && ownEntries.length === 0 && <FirstReviewCard />}
      {ownEntries.map((entry) => (
        <OwnReviewCard key={entry.record.id} entry={entry} today={today} />
      ))}
      {reviews.slice(0, PREVIEW_REVIEW_COUNT).map((review) => (
        <ReviewCard key={review.id} review={review} today={today} actions={actions} />
      ))}
      {error && (
        <LoadErrorNotice
          error={error}
          onRetry={() => Promise.all([summary.refetch(), query.refetch()])}
        />
      )}
      <WriteReviewButton productId={productId} variant="secondary" />
      {actions.sheets}
    </>
  );
}

function LoadErrorNotice({ error, onRetry }: { error: Error; onRetry: () => unknown }) {
  if (!useIsOnline()) return <Notice variant="offline" message={copy.offline} />;
  return <RetryNotice title={copy.loadFailed} error={error} onRetry={onRetry} />;
}

function FirstReviewCard() {
  const { title, emphasis, message } = copy.empty;
  return (
    <Card style={styles.firstReviewCard}>
      <View aria-hidden>
        <Stars rating={0} size={24} />
      </View>
      <Title variant="section" align="center" emphasis={emphasis}>
        {title}
      </Title>
      <Text variant="small" color="secondary" align="center">
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  firstReviewCard: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
});
