import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { useState } from 'react';

import type { ReviewSort } from '@/api/schema';
import { PagedList } from '@/components/loading/PagedList';
import { OwnReviewCard } from '@/components/reviews/OwnReviewCard';
import { RatingSummaryCard } from '@/components/reviews/RatingSummaryCard';
import { ReviewCard } from '@/components/reviews/ReviewCard';
import { RatingSummarySkeleton, ReviewListSkeleton } from '@/components/reviews/ReviewSkeletons';
import { useReviewActions } from '@/components/reviews/useReviewActions';
import { WriteReviewButton } from '@/components/reviews/WriteReviewButton';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { reviewsCopy as copy } from '@/copy/reviews';
import type { RootScreenProps } from '@/navigation/routes';
import { useOwnReviewEntries, useOwnReviewsRefresh } from '@/store/ownReviews';
import { useProductReviews, useReviewSummary } from '@/store/productReviews';
import { useProduct } from '@/store/products';
import { useToday } from '@/store/today';

import { ReviewFilterBar } from './ReviewFilterBar';
import { useHairFilter } from './useHairFilter';

export function ReviewsScreen({ navigation, route }: RootScreenProps<'Reviews'>) {
  const { productId } = route.params;
  const { product } = useProduct(productId);
  const today = useToday();
  const actions = useReviewActions();
  const hairFilter = useHairFilter();
  const [sort, setSort] = useState<ReviewSort>('newest');
  const ownEntries = useOwnReviewEntries(productId);
  const summary = useReviewSummary(productId);
  const { query, reviews } = useProductReviews(productId, { sort, ...hairFilter.filter });
  const isUnreviewed = summary.data?.reviewCount === 0 && ownEntries.length === 0;
  useOwnReviewsRefresh();

  function renderEmptyState() {
    if (isUnreviewed) return <EmptyState {...copy.empty} icon={StarIcon} />;
    if (!hairFilter.filter) return <Notice message={copy.noOtherReviews} />;
    const action = { label: copy.clearFilter, onPress: hairFilter.disableFilter };
    return <Notice {...copy.noSimilarHair} action={action} />;
  }

  const header = (
    <>
      <ScreenTitle title={copy.title} />
      {query.data && <OfflineNotice message={copy.cachedReviews} />}
      {summary.isPending && <RatingSummarySkeleton />}
      {summary.data && <RatingSummaryCard summary={summary.data} />}
      {ownEntries.map((entry) => (
        <OwnReviewCard key={entry.record.id} entry={entry} today={today} />
      ))}
      {!isUnreviewed && (
        <ReviewFilterBar sort={sort} onSortChange={setSort} hairFilter={hairFilter} />
      )}
    </>
  );

  return (
    <Screen
      body="list"
      onBack={navigation.goBack}
      headerTitle={product?.name}
      footer={<WriteReviewButton productId={productId} variant="primary" />}
    >
      <PagedList
        hasFooter
        query={query}
        items={reviews}
        header={header}
        emptyState={renderEmptyState()}
        Skeleton={ReviewListSkeleton}
        nextPageErrorTitle={copy.nextPageFailed}
        renderItem={(review) => <ReviewCard review={review} today={today} actions={actions} />}
      />
      {actions.sheets}
    </Screen>
  );
}
