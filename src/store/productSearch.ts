import { keepPreviousData, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';

import { unwrapData } from '@/api/client';
import { mergePageItems, OFFSET_PAGING_OPTIONS } from '@/api/pages';
import type { ProductCategory, ProductPage } from '@/api/schema';
import { useAppContext } from '@/AppProvider';

const PAGE_SIZE = 20;

/** `minScore` and `excludeAvoided` require a profile. An undefined filter is off. */
export interface SearchFilters {
  category?: ProductCategory;
  minScore?: number;
  excludeAvoided?: true;
}

/** Searches the catalog a page at a time. The previous results stay until the new ones arrive. */
export function useProductSearch(queryText: string, filters: SearchFilters = {}) {
  const { api } = useAppContext();
  return useInfiniteQuery({
    queryKey: ['productSearch', queryText, filters],
    queryFn({ pageParam: offset, signal }) {
      const query = { ...filters, q: queryText, limit: PAGE_SIZE, offset };
      return unwrapData(api.GET('/products', { params: { query }, signal }));
    },
    ...OFFSET_PAGING_OPTIONS,
    placeholderData: keepPreviousData,
    select: mergePages,
  });
}

export type ProductSearch = ReturnType<typeof useProductSearch>;

function mergePages({ pages }: InfiniteData<ProductPage>) {
  return {
    products: mergePageItems(pages),
    isFuzzyMatch: pages.some((page) => page.isFuzzyMatch),
    pageCount: pages.length,
  };
}
