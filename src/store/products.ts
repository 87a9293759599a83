import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { unwrapData } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import { productSchema } from '@/api/recordSchemas';
import type { Product } from '@/api/schema';
import { useStores } from '@/AppProvider';
import type { AccountScope } from '@/sync/accountScope';

import { createProductCache } from './productCache';

/** Long enough for Product detail to open after a barcode lookup without a second request. */
const PRODUCT_STALE_TIME_MS = 5000;

export const getProductQueryKey = (productId: string) => ['product', productId];

export function createProductsStore(scope: AccountScope) {
  const { api, queryClient, connectivity } = scope;
  const cache = createProductCache(scope);
  const fetchListeners: ((product: Product) => void)[] = [];

  async function storeFetchedProduct(product: Product) {
    await cache.writeProduct(product);
    for (const listener of fetchListeners) listener(product);
    return product;
  }

  /** Publishes the cached product as stale query data, then fetches the current one. */
  async function loadProduct(productId: string) {
    const queryKey = getProductQueryKey(productId);
    const cachedProduct = await cache.readProduct(productId);
    if (cachedProduct && !scope.signal.aborted && !queryClient.getQueryData(queryKey)) {
      queryClient.setQueryData(queryKey, cachedProduct, { updatedAt: 0 });
    }
    try {
      const call = api.GET('/products/{productId}', { params: { path: { productId } } });
      return await storeFetchedProduct(productSchema.parse(await unwrapData(call)));
    } catch (error) {
      if (hasErrorCode(error, 'not-found')) await cache.removeProduct(productId);
      throw error;
    }
  }

  async function fetchByBarcode(code: string) {
    try {
      const call = api.GET('/products/barcode/{code}', { params: { path: { code } } });
      const product = productSchema.parse(await unwrapData(call));
      queryClient.setQueryData(getProductQueryKey(product.id), product);
      return await storeFetchedProduct(product);
    } catch (error) {
      if (hasErrorCode(error, 'not-found')) return null;
      throw error;
    }
  }

  return {
    getQueryOptions: (productId: string) =>
      queryOptions({
        queryKey: getProductQueryKey(productId),
        queryFn: () => loadProduct(productId),
        staleTime: PRODUCT_STALE_TIME_MS,
      }),

    listCachedProducts: cache.listProducts,

    /** Returns a cached product with no request. Null means that the server has no such product. */
    async findByBarcode(barcode: string): Promise<Product | null> {
      const productId = cache.findProductId(barcode);
      const product = productId && (await cache.readProduct(productId));
      if (!product) return fetchByBarcode(barcode);
      // Stale data makes Product detail refresh the product, which is pointless while offline.
      const updatedAt = connectivity.state.getState().isOnline ? 0 : Date.now();
      queryClient.setQueryData(getProductQueryKey(product.id), product, { updatedAt });
      return product;
    },

    subscribeToFetches(listener: (product: Product) => void) {
      fetchListeners.push(listener);
    },
  };
}

export type ProductsStore = ReturnType<typeof createProductsStore>;

/** `error` is set only when there is no product to show. With neither, the product is loading. */
export function getProductResult({ data, error, refetch }: UseQueryResult<Product>) {
  const product = hasErrorCode(error, 'not-found') ? null : (data ?? null);
  return { product, error: product ? null : error, refetch };
}

/** Shows the cached product at once, and refreshes it. */
export function useProduct(productId: string) {
  return getProductResult(useQuery(useStores().products.getQueryOptions(productId)));
}
