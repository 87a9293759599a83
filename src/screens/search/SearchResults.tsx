import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProductSummary } from '@/api/schema';
import { ProfilePrompt } from '@/components/account/ProfilePrompt';
import { ScoredProductCard } from '@/components/catalog/ScoredProductCard';
import { ProductListSkeleton } from '@/components/product/ProductCard';
import { Notice } from '@/components/ui/Notice';
import { RetryNotice } from '@/components/ui/RetryNotice';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useContentInsets } from '@/components/ui/useContentInsets';
import { searchCopy as copy } from '@/copy/search';
import { useProductSearch, type ProductSearch, type SearchFilters } from '@/store/productSearch';
import { useIsOnline } from '@/store/syncStatus';
import { spacing } from '@/theme/layout';

import { EmptyResults } from './EmptyResults';
import { useNextPageLoader } from './useNextPageLoader';

interface SearchResultsProps {
  queryText: string;
  filters: SearchFilters;
  onResetFilters: () => void;
}

export function SearchResults({ queryText, filters, onResetFilters }: SearchResultsProps) {
  const search = useProductSearch(queryText, filters);
  const products = search.data?.products ?? [];
  const loadNextPage = useNextPageLoader(search);
  const isOnline = useIsOnline();
  const contentInsets = useContentInsets();
  const listRef = useRef<FlashListRef<ProductSummary>>(null);
  const resultCount = copy.describeResultCount(products.length, search.hasNextPage);
  const hasFirstPageOnly = search.data?.pageCount === 1 && !search.isPlaceholderData;

  useAnnouncement(queryText && hasFirstPageOnly ? resultCount : undefined);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [queryText, filters]);

  return (
    <View style={[styles.container, search.isPlaceholderData && styles.outdated]}>
      <FlashList
        ref={listRef}
        testID="search-results"
        data={products}
        keyExtractor={({ id }) => id}
        renderItem={renderProduct}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        // By default the list follows a visible row to its position in the next query's results.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentInsets}
        ListHeaderComponent={
          <View style={styles.header}>
            {!isOnline && products.length > 0 && (
              <Notice variant="offline" message={copy.offlineResults} />
            )}
            {search.data?.isFuzzyMatch && <Notice message={copy.fuzzyMatch} />}
            {!queryText && products.length > 0 && <ProfilePrompt />}
            {/* Adds a gap above the first row only when the header has content. */}
            <View />
          </View>
        }
        ListEmptyComponent={
          <EmptyResults
            search={search}
            queryText={queryText}
            hasFilters={Object.values(filters).some((value) => value !== undefined)}
            onResetFilters={onResetFilters}
          />
        }
        ListFooterComponent={
          products.length > 0 ? <ResultsFooter search={search} resultCount={resultCount} /> : null
        }
      />
    </View>
  );
}

function renderProduct({ item }: { item: ProductSummary }) {
  return (
    <View style={styles.row}>
      <ScoredProductCard product={item} />
    </View>
  );
}

function ResultsFooter({ search, resultCount }: { search: ProductSearch; resultCount: string }) {
  if (search.hasNextPage && search.isError && !search.isFetching) {
    return (
      <RetryNotice
        title={copy.nextPageFailed}
        error={search.error}
        onRetry={search.fetchNextPage}
      />
    );
  }
  if (search.hasNextPage) return <ProductListSkeleton rowCount={1} />;
  return (
    <Text variant="caption" color="secondary" align="center">
      {resultCount}
    </Text>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  outdated: { opacity: 0.6 },
  header: { gap: spacing.md },
  row: { paddingBottom: spacing.md },
});
