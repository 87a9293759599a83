import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSyncRefreshControl } from '@/components/sync/useSyncRefreshControl';
import { Text } from '@/components/ui/Text';
import { useContentInsets } from '@/components/ui/useContentInsets';
import { spacing } from '@/theme/layout';

import { LoadingState, type LoadingStateProps } from './LoadingState';
import { RetryNotice } from './RetryNotice';
import { useNextPageLoader } from './useNextPageLoader';

interface PagedListProps<TItem> extends Pick<LoadingStateProps, 'offlineCopy'> {
  query: UseInfiniteQueryResult;
  items: readonly TItem[] | undefined;
  renderItem: (item: TItem) => ReactNode;
  Skeleton: ComponentType<{ rowCount: number }>;
  emptyState: ReactElement;
  nextPageErrorTitle: string;
  header?: ReactNode;
  /** Dims the rows. By default they are dimmed while they belong to the previous query. */
  isOutdated?: boolean;
  /** A line under the last page, such as the number of items. */
  endText?: string;
  ref?: Ref<FlashListRef<TItem>>;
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
  isOutdated = query.isPlaceholderData,
  endText,
  ref,
  hasFooter,
  testID,
}: PagedListProps<TItem>) {
  const contentInsets = useContentInsets({ hasFooter });
  const refreshControl = useSyncRefreshControl();
  const loadNextPage = useNextPageLoader(query);
  const { error, refetch, fetchNextPage, isPlaceholderData } = query;

  function renderEmptyList() {
    if (query.data !== undefined && !isPlaceholderData) return emptyState;
    const skeleton = <Skeleton rowCount={4} />;
    return (
      <LoadingState error={error} onRetry={refetch} skeleton={skeleton} offlineCopy={offlineCopy} />
    );
  }

  function renderFooter() {
    if (!items?.length) return null;
    if (query.hasNextPage) {
      return query.isError && !query.isFetching ? (
        <RetryNotice title={nextPageErrorTitle} error={error} onRetry={fetchNextPage} />
      ) : (
        <Skeleton rowCount={1} />
      );
    }
    if (!endText || isOutdated) return null;
    return (
      <Text variant="caption" color="secondary" align="center">
        {endText}
      </Text>
    );
  }

  return (
    <FlashList
      ref={ref}
      testID={testID}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={[styles.row, isOutdated && styles.outdated]}>{renderItem(item)}</View>
      )}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      // By default the list follows a visible row to its position in the next query's results.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentInsets}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {/* Adds a gap above the first row only when `header` renders something. */}
          <View />
        </View>
      }
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={renderFooter()}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  row: { paddingBottom: spacing.md },
  outdated: { opacity: 0.6 },
});
