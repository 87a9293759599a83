import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { ProductCategory } from '@/api/schema';
import { useStores } from '@/AppProvider';
import { isInCategories, rankRecommendations } from '@/domain/recommendations';
import { useProfile } from '@/store/profile';
import { useScoringModel } from '@/store/scores';

/**
 * Returns the best products of `categories` (of all, if it is empty), best first. Until the server
 * responds they come from the device. The other fields say why `recommendations` can be empty.
 */
export function useRecommendations(categories: readonly ProductCategory[]) {
  const store = useStores().recommendations;
  const cachedProducts = useStore(store.state);
  const favoritesById = useFavoritesAtFocus();
  const model = useScoringModel();
  // The server ranks by its copy of the profile, which is outdated while an edit waits to sync.
  const isProfileSynced = useProfile().isSynced;
  const { data, error, isFetching, isPending, refetch } = useQuery({
    ...store.getQueryOptions(categories),
    enabled: isProfileSynced,
    subscribed: useIsFocused(),
  });
  const products = data ?? cachedProducts;
  const ranking = useMemo(
    () => (model ? rankRecommendations(products, model) : []),
    [products, model],
  );

  return {
    recommendations: ranking.filter(
      ({ product }) => isInCategories(product, categories) && !favoritesById.has(product.id),
    ),
    isProfileSynced,
    isLoading: isProfileSynced && (isPending || isFetching),
    error,
    refetch,
  };
}

export type RecommendationsResult = ReturnType<typeof useRecommendations>;

/** A snapshot, so that a product stays on the screen after its heart is tapped there. */
function useFavoritesAtFocus() {
  const { state } = useStores().favorites;
  const [entries, setEntries] = useState(state.getState().entries);
  useFocusEffect(useCallback(() => setEntries(state.getState().entries), [state]));
  return entries;
}
