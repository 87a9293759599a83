import { queryOptions } from '@tanstack/react-query';
import { z } from 'zod';

import { unwrapData } from '@/api/client';
import { INPUT_LIMITS } from '@/api/limits';
import { productSummarySchema } from '@/api/recordSchemas';
import { goalValues, type ProductCategory } from '@/api/schema';
import { isInCategories, type RecommendedProduct } from '@/domain/recommendations';
import { ignoreStorageError } from '@/storage/namespace';
import type { AccountScope } from '@/sync/accountScope';

import type { FavoritesStore } from './favorites';

const QUERY_KEY_PREFIX = ['recommendations'];
const REQUEST_LIMIT = INPUT_LIMITS.list_recommendations.limit.maximum;
const MAX_CACHED_COUNT = 3 * REQUEST_LIMIT;

/** Fetches recommended products, and keeps the latest ones of each category for offline use. */
export function createRecommendationsStore(scope: AccountScope, favorites: FavoritesStore) {
  const { api, queryClient } = scope;
  const cache = scope.addLocalStore<RecommendedProduct[]>({
    name: 'recommendations',
    version: 1,
    schema: z.array(
      productSummarySchema.extend({ supportedGoals: z.array(z.enum(goalValues)).optional() }),
    ),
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
