import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { ProductSummary } from '@/api/schema';
import { useStores } from '@/AppProvider';

import { useFavorites } from './favorites';

/** Returns, by id, the products that lists show offline and that the product cache may lack. */
export function useStoredSummaries(): ReadonlyMap<string, ProductSummary> {
  const favorites = useFavorites();
  const recommendedProducts = useStore(useStores().recommendations.state);
  return useMemo(() => {
    const products = [...recommendedProducts, ...favorites.map(({ product }) => product)];
    return new Map(products.map((product) => [product.id, product]));
  }, [favorites, recommendedProducts]);
}
