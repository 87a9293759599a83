import { useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/AppProvider';
import { groupFavorites, type FavoriteFilter } from '@/domain/favorites/groupFavorites';
import { searchFavorites } from '@/domain/favorites/searchFavorites';
import { sortFavorites } from '@/domain/favorites/sortFavorites';
import { useFavorites } from '@/store/favorites';

/** Scores, sorts, searches and filters the favorites. */
export function useFavoritesView() {
  const stores = useStores();
  const records = useFavorites();
  const { getScore } = useStore(stores.scores.state);
  const sortOrder = useStore(stores.favorites.sortOrder.state);
  const [searchText, setSearchText] = useState<string | null>(null);
  const [requestedFilter, setFilter] = useState<FavoriteFilter>('all');

  const allFavorites = useMemo(() => {
    const scored = records.map((record) => ({ ...record, productScore: getScore(record.product) }));
    return sortFavorites(scored, sortOrder);
  }, [records, getScore, sortOrder]);
  const groups = useMemo(
    () => groupFavorites(searchFavorites(allFavorites, searchText ?? '')),
    [allFavorites, searchText],
  );
  // A search or a removal can empty the requested group. The first group holds every match.
  const activeGroup = groups.find(({ filter }) => filter === requestedFilter) ?? groups[0];

  return {
    allFavorites,
    visibleFavorites: activeGroup?.favorites ?? [],
    groups,
    filter: activeGroup?.filter,
    setFilter,
    /** Null while the search field is closed. */
    searchText,
    setSearchText,
    sortOrder,
  };
}

export type FavoritesView = ReturnType<typeof useFavoritesView>;
