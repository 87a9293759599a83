import type { Favorite } from '@/api/schema';

import type { ProductScore } from '../score/calculateScore';

export interface ScoredFavorite extends Favorite {
  /** Null without a profile. */
  productScore: ProductScore | null;
}
