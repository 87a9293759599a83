import { useQueries } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/errors';
import type { ProductSummary } from '@/api/schema';
import { useStores } from '@/AppProvider';
import { getProductResult } from '@/store/products';
import { useStoredSummaries } from '@/store/storedSummaries';

export interface UnavailableProduct {
  productId: string;
  error: Error;
  refetch: () => unknown;
}

/**
 * Loads the products of `productIds`. One that has not loaded is shown from its summary, if the
 * device stores one or `pickedProducts` has it.
 */
export function useComparedProducts(
  productIds: readonly string[],
  pickedProducts: readonly ProductSummary[],
) {
  const { getQueryOptions } = useStores().products;
  const storedSummaries = useStoredSummaries();
  const results = useQueries({ queries: productIds.map(getQueryOptions) }).map(getProductResult);
  const products: ProductSummary[] = [];
  const unavailableProducts: UnavailableProduct[] = [];

  productIds.forEach((productId, index) => {
    const { product, error, refetch } = results[index]!;
    const summary =
      storedSummaries.get(productId) ?? pickedProducts.find(({ id }) => id === productId);
    if (product) products.push(product);
    else if (summary && !hasErrorCode(error, 'not-found')) products.push(summary);
    else if (error) unavailableProducts.push({ productId, error, refetch });
  });

  const isLoading = products.length + unavailableProducts.length < productIds.length;
  return { products, unavailableProducts, isLoading };
}
