import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { loadNextPage } from '@/api/pages';
import { useSyncRefreshControl } from '@/components/account/useSyncRefreshControl';
import { LoadingState, type LoadingStateProps } from '@/components/ui/LoadingState';
import { RetryNotice } from '@/components/ui/RetryNotice';
import { useContentInsets } from '@/components/ui/useContentInsets';
import { spacing } from '@/theme/layout';

interface PagedListProps<TItem> extends Pick<LoadingStateProps, 'offlineCopy'> {
  query: UseInfiniteQueryResult;
  items: readonly TItem[] | undefined;
  renderItem: (item: TItem) => ReactNode;
  Skeleton: ComponentType<{ rowCount: number }>;
  emptyState: ReactElement;
  nextPageErrorTitle: string;
  header?: ReactNode;
  hasFooter?: boolean;
  testID?: string;
}

/** Fills a Screen whose body is `list` with the pages of `query`, or its loading or error state. */
export function PagedList<TItem extends { id: string }>({
  query,
  items,
  renderItem,
  Skeleton,
  emptyState,
  nextPageErrorTitle,
  offlineCopy,
  header,
  hasFooter,
  testID,
}: PagedListProps<TItem>) {
  const contentInsets = useContentInsets({ hasFooter });
  const refreshControl = useSyncRefreshControl();
  const { error, refetch, fetchNextPage, isPlaceholderData } = query;

  function renderEmptyList() {
    if (query.data !== undefined && !isPlaceholderData) return emptyState;
    const skeleton = <Skeleton rowCount={4} />;
    return (
      <LoadingState error={error} onRetry={refetch} skeleton={skeleton} offlineCopy={offlineCopy} />
    );
  }

  function renderFooter() {
    if (query.isFetchNextPageError && !query.isFetching) {
      return <RetryNotice title={nextPageErrorTitle} error={error} onRetry={fetchNextPage} />;
    }
    return query.hasNextPage ? <Skeleton rowCount={1} /> : null;
  }

  return (
    <FlashList
      testID={testID}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={[styles.row, isPlaceholderData && styles.outdated]}>{renderItem(item)}</View>
      )}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      // By default the list follows a visible row to its position in the next query's results.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentInsets}
      refreshControl={refreshControl}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={renderFooter()}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  row: { paddingBottom: spacing.md },
  outdated: { opacity: 0.6 },
});
