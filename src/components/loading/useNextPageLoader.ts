import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/**
 * Returns a list's `onEndReached`. FlashList calls it once for each `data`, so a call that comes
 * during a refetch or after a failure is deferred until the next page can be requested.
 */
export function useNextPageLoader(query: UseInfiniteQueryResult): () => void {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const [fullyScrolledData, setFullyScrolledData] = useState<unknown>();
  const shouldFetch = data === fullyScrolledData && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [shouldFetch, fetchNextPage]);

  return () => setFullyScrolledData(data);
}
