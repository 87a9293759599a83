import type { ScoredFavorite } from './scoredFavorite';

export const FAVORITE_SORT_ORDERS = ['score', 'date', 'name', 'rating'] as const;

export type FavoriteSortOrder = (typeof FAVORITE_SORT_ORDERS)[number];

type Comparator = (first: ScoredFavorite, second: ScoredFavorite) => number;

const NAME_COLLATOR = new Intl.Collator('en-US', { sensitivity: 'base', numeric: true });

const COMPARATORS: Record<FavoriteSortOrder, Comparator> = {
  // An avoided product must not look approved, so it comes last whatever its score.
  score: ({ productScore: first }, { productScore: second }) =>
    Number(first?.isAvoided ?? false) - Number(second?.isAvoided ?? false) ||
    (second?.score ?? -1) - (first?.score ?? -1),
  date: (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  name: (first, second) => NAME_COLLATOR.compare(first.product.name, second.product.name),
  rating: ({ product: first }, { product: second }) =>
    (second.ratingAvg ?? 0) - (first.ratingAvg ?? 0) || second.reviewCount - first.reviewCount,
};

/** Returns a sorted copy. Among equals, the most recently saved comes first. */
export function sortFavorites(
  favorites: readonly ScoredFavorite[],
  sortOrder: FavoriteSortOrder,
): ScoredFavorite[] {
  return [...favorites].sort(
    (first, second) => COMPARATORS[sortOrder](first, second) || COMPARATORS.date(first, second),
  );
}
