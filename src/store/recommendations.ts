import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';

import { unwrapData } from '@/api/client';
import { INPUT_LIMITS } from '@/api/limits';
import { productSummarySchema } from '@/api/recordSchemas';
import type { ProductCategory, ProductSummary } from '@/api/schema';
import { useStores } from '@/AppProvider';
import { isInCategories, rankRecommendations } from '@/domain/recommendations';
import { ignoreStorageError } from '@/storage/namespace';
import type { AccountScope } from '@/sync/accountScope';

import type { FavoritesStore } from './favorites';
import { useProfile } from './profile';
import { useScoringModel } from './scores';

const QUERY_KEY_PREFIX = ['recommendations'];
const REQUEST_LIMIT = INPUT_LIMITS.list_recommendations.limit.maximum;
const MAX_CACHED_COUNT = 3 * REQUEST_LIMIT;

/** Fetches recommended products, and keeps the latest ones of each category for offline use. */
export function createRecommendationsStore(scope: AccountScope, favorites: FavoritesStore) {
  const { api, queryClient } = scope;
  const cache = scope.addLocalStore<ProductSummary[]>({
    name: 'recommendations',
    version: 1,
    schema: z.array(productSummarySchema),
    initialValue: [],
  });

  async function fetchProducts(categories: readonly ProductCategory[], signal: AbortSignal) {
    const query = { categories: [...categories], limit: REQUEST_LIMIT };
    const response = await unwrapData(api.GET('/recommendations', { params: { query }, signal }));
    const products = [...response.recommended, ...response.closestMatches];
    await cache
      .updateValue((cachedProducts) => {
        const others = cachedProducts.filter((product) => !isInCategories(product, categories));
        return [...products, ...others].slice(0, MAX_CACHED_COUNT);
      })
      .catch(ignoreStorageError);
    return products;
  }

  // The server omits favorites, so a change makes the results stale. They refetch at next focus.
  favorites.state.subscribe((current, previous) => {
    if (current.records === previous.records) return;
    void queryClient.invalidateQueries({ queryKey: QUERY_KEY_PREFIX, refetchType: 'none' });
  });

  return {
    state: cache.state,
    getQueryOptions: (categories: readonly ProductCategory[]) =>
      queryOptions({
        queryKey: [...QUERY_KEY_PREFIX, categories],
        queryFn: ({ signal }) => fetchProducts(categories, signal),
      }),
  };
}

/**
 * Returns the best products of `categories` (of all, if it is empty), best first. Until the server
 * responds they come from the device. The other fields say why `recommendations` can be empty.
 */
export function useRecommendations(categories: readonly ProductCategory[]) {
  const store = useStores().recommendations;
  const cachedProducts = useStore(store.state);
  const favoritesById = useFavoritesAtFocus();
  const model = useScoringModel();
  // The server ranks by its copy of the profile, which is outdated while an edit waits to sync.
  const isProfileSynced = useProfile().isSynced;
  const { data, error, isFetching, isPending, refetch } = useQuery({
    ...store.getQueryOptions(categories),
    enabled: isProfileSynced,
    subscribed: useIsFocused(),
  });
  const products = data ?? cachedProducts;
  const ranking = useMemo(
    () => (model ? rankRecommendations(products, model) : []),
    [products, model],
  );

  return {
    recommendations: ranking.filter(
      ({ product }) => isInCategories(product, categories) && !favoritesById.has(product.id),
    ),
    isProfileSynced,
    isLoading: isProfileSynced && (isPending || isFetching),
    error,
    refetch,
  };
}

export type RecommendationsResult = ReturnType<typeof useRecommendations>;

/** A snapshot, so that a product stays on the screen after its heart is tapped there. */
function useFavoritesAtFocus() {
  const { state } = useStores().favorites;
  const [entries, setEntries] = useState(state.getState().entries);
  useFocusEffect(useCallback(() => setEntries(state.getState().entries), [state]));
  return entries;
}
