import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSyncRefreshControl } from '@/components/account/useSyncRefreshControl';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { RetryNotice } from '@/components/ui/RetryNotice';
import { useContentInsets } from '@/components/ui/useContentInsets';
import { reviewsCopy as copy } from '@/copy/reviews';
import { spacing } from '@/theme/layout';

import { ReviewListSkeleton } from './ReviewSkeletons';

interface PagedReviewListProps<TReview> {
  query: UseInfiniteQueryResult;
  reviews: readonly TReview[];
  renderReview: (review: TReview) => ReactNode;
  header: ReactNode;
  emptyState: ReactElement;
  hasFooter?: boolean;
}

/** Fills a list screen with the pages of `query`, and with their loading and error states. */
export function PagedReviewList<TReview extends { id: string }>({
  query,
  reviews,
  renderReview,
  header,
  emptyState,
  hasFooter,
}: PagedReviewListProps<TReview>) {
  const contentInsets = useContentInsets({ hasFooter });
  const refreshControl = useSyncRefreshControl();
  // After a failure only the retry button loads the page, so that scrolling cannot loop on it.
  const canLoadNextPage = query.hasNextPage && !query.isFetching && !query.isFetchNextPageError;

  function renderEmptyList() {
    if (query.isPending || query.isPlaceholderData) return <ReviewListSkeleton rowCount={3} />;
    if (query.isLoadingError) return <LoadErrorState error={query.error} onRetry={query.refetch} />;
    return emptyState;
  }

  return (
    <FlashList
      testID="review-list"
      data={reviews}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={[styles.row, query.isPlaceholderData && styles.outdated]}>
          {renderReview(item)}
        </View>
      )}
      onEndReached={() => canLoadNextPage && void query.fetchNextPage()}
      onEndReachedThreshold={1}
      // By default the list follows a visible row to its position in another sort order.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentInsets}
      refreshControl={refreshControl}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={<NextPageStatus query={query} />}
    />
  );
}

function NextPageStatus({ query }: { query: UseInfiniteQueryResult }) {
  if (query.isFetchNextPageError && !query.isFetching) {
    return (
      <RetryNotice title={copy.nextPageFailed} error={query.error} onRetry={query.fetchNextPage} />
    );
  }
  return query.hasNextPage ? <ReviewListSkeleton rowCount={1} /> : null;
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  row: { paddingBottom: spacing.md },
  outdated: { opacity: 0.6 },
});
