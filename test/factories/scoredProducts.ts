import type { HairProfile, Product } from '@/api/schema';

import { createIngredients, createLabel, type IngredientName } from './labels';
import { createProduct } from './products';
import { createProfile } from './users';

const BASE_SCORE = 60;
const POINTS_PER_OIL = 6;

/** The profile for which `createProductWithScore` holds. */
export function createHighPorosityProfile(overrides: Partial<HairProfile> = {}): HairProfile {
  return createProfile({ porosity: 'high', ...overrides });
}

/** `extraIngredients` follow the oils that earn the score. */
export function createProductWithScore(
  score: 60 | 66 | 72 | 78 | 84,
  {
    extraIngredients = [],
    ...overrides
  }: Partial<Product> & { extraIngredients?: IngredientName[] } = {},
): Product {
  const oils = Array<IngredientName>((score - BASE_SCORE) / POINTS_PER_OIL).fill('Coconut Oil');
  const label = createLabel(createIngredients('Water', ...oils, ...extraIngredients));
  return createProduct({ label, ...overrides });
}

export function createUnscoredProduct(overrides: Partial<Product> = {}): Product {
  const label = createLabel([], { unscoredReason: 'ingredients-unknown' });
  return createProduct({ label, ...overrides });
}
