import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import { NetworkError } from '@/api/errors';
import type { ProductSummary } from '@/api/schema';
import { ScoredProductCard } from '@/components/catalog/ScoredProductCard';
import { PagedList } from '@/components/loading/PagedList';
import { ProductListSkeleton } from '@/components/product/ProductCard';
import { ProfilePrompt } from '@/components/profile/ProfilePrompt';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { searchCopy as copy } from '@/copy/search';
import { useAuth } from '@/store/auth';
import { useProductSearch, type SearchFilters } from '@/store/productSearch';
import { useIsOnline } from '@/store/syncStatus';

import { NoFilteredMatch, NoMatch } from './EmptyResults';
import { useOfflineResults } from './useOfflineResults';

interface SearchResultsProps {
  queryText: string;
  filters: SearchFilters;
  onResetFilters: () => void;
}

export function SearchResults({ queryText, filters, onResetFilters }: SearchResultsProps) {
  const search = useProductSearch(queryText, filters);
  const isOnline = useIsOnline();
  const hasServerResults = search.data !== undefined && !search.isPlaceholderData;
  const isUnreachable =
    !hasServerResults && (!isOnline || search.failureReason instanceof NetworkError);
  const offlineResults = useOfflineResults(queryText, filters, isUnreachable);
  const serverResults = isUnreachable ? undefined : search.data;
  const { products = offlineResults, isFuzzyMatch, pageCount } = serverResults ?? {};
  const favoritesAction = useFavoritesAction();
  const listRef = useRef<FlashListRef<ProductSummary>>(null);
  const hasResults = products.length > 0;
  const hasFilters = Object.values(filters).some((value) => value !== undefined);
  const isNewResult = pageCount === 1 && !search.isPlaceholderData;
  const resultCount = copy.describeResultCount(products.length, search.hasNextPage);

  useAnnouncement(queryText && isNewResult ? resultCount : undefined);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [queryText, filters]);

  return (
    <PagedList
      ref={listRef}
      testID="search-results"
      query={search}
      items={products}
      isOutdated={search.isPlaceholderData && !isUnreachable}
      renderItem={(product) => <ScoredProductCard product={product} />}
      Skeleton={ProductListSkeleton}
      nextPageErrorTitle={copy.nextPageFailed}
      offlineCopy={{ ...copy.offline, secondaryAction: favoritesAction }}
      endText={resultCount}
      emptyState={
        hasFilters ? (
          <NoFilteredMatch onResetFilters={onResetFilters} />
        ) : (
          <NoMatch queryText={queryText} />
        )
      }
      header={
        <>
          {hasResults && isUnreachable && <Notice variant="offline" message={copy.deviceResults} />}
          {hasResults && !isUnreachable && <OfflineNotice message={copy.offlineResults} />}
          {isFuzzyMatch && <Notice message={copy.fuzzyMatch} />}
          {!queryText && hasResults && <ProfilePrompt />}
        </>
      }
    />
  );
}

function useFavoritesAction() {
  const { navigate } = useNavigation();
  if (useAuth().status !== 'member') return undefined;
  return {
    label: copy.openFavorites,
    onPress: () =>
      navigate('Tabs', { screen: 'MeTab', params: { screen: 'Favorites', initial: false } }),
  };
}
