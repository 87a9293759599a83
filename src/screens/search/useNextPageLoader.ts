import { useEffect, useState } from 'react';

import type { ProductSearch } from '@/store/productSearch';

/**
 * Returns the list's `onEndReached`. FlashList calls it once for each `data`, so a call that comes
 * during a refetch or after a failure is remembered until the next page can be requested.
 */
export function useNextPageLoader(search: ProductSearch): () => void {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = search;
  const [fullyScrolledData, setFullyScrolledData] = useState<typeof data>();
  const shouldFetch = data === fullyScrolledData && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [shouldFetch, fetchNextPage]);

  return () => setFullyScrolledData(data);
}
