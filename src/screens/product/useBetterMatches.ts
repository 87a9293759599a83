import { useQuery } from '@tanstack/react-query';

import { unwrapData } from '@/api/client';
import type { ProductSummary } from '@/api/schema';
import { useAppContext } from '@/AppProvider';
import { useProfile } from '@/store/profile';

export function useBetterMatches({ id: productId, label }: ProductSummary) {
  const { api } = useAppContext();
  // The server ranks by its copy of the profile, which is outdated while an edit waits to sync.
  const isEnabled = useProfile().isSynced && label.unscoredReason === null;
  const { data, error, refetch } = useQuery({
    queryKey: ['alternatives', productId],
    queryFn({ signal }) {
      const params = { path: { productId } };
      return unwrapData(api.GET('/products/{productId}/alternatives', { params, signal }));
    },
    enabled: isEnabled,
  });
  return { products: (isEnabled && data) || [], error: isEnabled && !data ? error : null, refetch };
}

export type BetterMatches = ReturnType<typeof useBetterMatches>;
