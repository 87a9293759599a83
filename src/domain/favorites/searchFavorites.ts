import type { Favorite } from '@/api/schema';
import { matchesSearchText } from '@/domain/productSearch';

export function searchFavorites<TFavorite extends Favorite>(
  favorites: readonly TFavorite[],
  text: string,
): readonly TFavorite[] {
  if (text === '') return favorites;
  return favorites.filter(({ product, note }) => matchesSearchText(product, text, note));
}
