import { productCategoryValues, type ProductCategory } from '@/api/schema';

import type { ScoredFavorite } from './scoredFavorite';

export type FavoriteFilter = 'all' | 'avoided' | ProductCategory;

export interface FavoriteGroup {
  filter: FavoriteFilter;
  favorites: readonly ScoredFavorite[];
}

/** Returns the non-empty groups: all, the avoided products, then the categories by size. */
export function groupFavorites(favorites: readonly ScoredFavorite[]): FavoriteGroup[] {
  const categoryGroups = productCategoryValues
    .map((category) => ({
      filter: category,
      favorites: favorites.filter(({ product }) => product.category === category),
    }))
    .sort((first, second) => second.favorites.length - first.favorites.length);
  const avoidedFavorites = favorites.filter(({ productScore }) => productScore?.isAvoided);
  const groups: FavoriteGroup[] = [
    { filter: 'all', favorites },
    { filter: 'avoided', favorites: avoidedFavorites },
    ...categoryGroups,
  ];
  return groups.filter((group) => group.favorites.length > 0);
}
