import { QueryClient, type QueryKey } from '@tanstack/react-query';

import { isRetryableError } from './errors';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;
const FIRST_RETRY_DELAY_MS = 400;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The default mode pauses a query while offline, which would show a skeleton indefinitely.
        networkMode: 'always',
        // The app context refetches on foreground and reconnect, from the device's own events.
        refetchOnWindowFocus: false,
        staleTime: STALE_TIME_MS,
        retry: (retryCount, error) => retryCount < MAX_RETRY_COUNT && isRetryableError(error),
        retryDelay: (retryCount) => FIRST_RETRY_DELAY_MS * 2 ** retryCount,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Drops every cached result. Mounted queries are reset, since removal would not update them. */
export function clearQueries(queryClient: QueryClient) {
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  void queryClient.resetQueries();
}

/** Refetches the queries under `queryKey`. Invalidation alone would reuse a first fetch in flight. */
export async function restartQueries(queryClient: QueryClient, queryKey: QueryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
