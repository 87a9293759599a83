import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { ProductSummary } from '@/api/schema';
import { useStores } from '@/AppProvider';
import { matchesSearchText } from '@/domain/productSearch';
import type { ProductScore } from '@/domain/score/calculateScore';
import type { SearchFilters } from '@/store/productSearch';
import { useStoredSummaries } from '@/store/storedSummaries';

/** Searches the products that the device stores. Returns nothing unless `isEnabled`. */
export function useOfflineResults(queryText: string, filters: SearchFilters, isEnabled: boolean) {
  const { products, scores } = useStores();
  const { getScore } = useStore(scores.state);
  const storedSummaries = useStoredSummaries();
  const { data: viewedProducts = [] } = useQuery({
    queryKey: ['cachedProducts'],
    queryFn: products.listCachedProducts,
    enabled: isEnabled,
    staleTime: 0,
  });
  if (!isEnabled) return [];

  const productsById = new Map(storedSummaries);
  for (const product of viewedProducts) productsById.set(product.id, product);
  return [...productsById.values()].filter(
    (product) =>
      product.status === 'published' &&
      matchesSearchText(product, queryText) &&
      passesFilters(product, getScore(product), filters),
  );
}

/** As on the server, a product without a score passes no score or avoid filter. */
function passesFilters(
  product: ProductSummary,
  productScore: ProductScore | null,
  { category, minScore, excludeAvoided }: SearchFilters,
): boolean {
  if (category && product.category !== category) return false;
  if (minScore === undefined && !excludeAvoided) return true;
  if (!productScore || productScore.score === null) return false;
  return productScore.score >= (minScore ?? 0) && !(excludeAvoided && productScore.isAvoided);
}
