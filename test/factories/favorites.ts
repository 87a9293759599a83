import type { Favorite, Product } from '@/api/schema';
import type { ScoredFavorite } from '@/domain/favorites/scoredFavorite';
import type { MatchLevel } from '@/domain/score/calculateScore';

import type { Routes } from '../fakeApi/server';
import { createProduct } from './products';

type FavoriteOptions = Partial<Product & Omit<Favorite, 'product'>>;

/** The options other than `note` and `createdAt` are fields of the product. */
export function createFavorite({
  note = '',
  createdAt = '2026-11-01T09:00:00Z',
  ...productFields
}: FavoriteOptions = {}): Favorite {
  return { product: createProduct(productFields), note, createdAt };
}

export function createScoredFavorite({
  score = 60,
  matchLevel = 'ok',
  ...options
}: FavoriteOptions & {
  score?: number | null;
  matchLevel?: MatchLevel | null;
} = {}): ScoredFavorite {
  const productScore = { score, matchLevel, isAvoided: matchLevel === 'avoid' };
  return { ...createFavorite(options), productScore };
}

/** The routes serve `favorites`, and acknowledge every write without storing it. */
export function createFavoriteRoutes(favorites: Favorite[] = []): Routes {
  return {
    'GET /favorites': () => favorites,
    'PUT /favorites/{productId}': () => undefined,
    'DELETE /favorites/{productId}': () => undefined,
  };
}
