import type { ProductCategory, UnscoredReason } from '@/api/schema';
import type { MatchLevel, ProductScore } from '@/domain/score/calculateScore';
import type { IngredientFlag } from '@/domain/score/flagIngredients';

import { formatCount } from './format';

export const categoryLabels: Record<ProductCategory, string> = {
  shampoo: 'Shampoo',
  cowash: 'Co-wash',
  conditioner: 'Conditioner',
  'leave-in': 'Leave-in',
  cream: 'Cream',
  gel: 'Gel',
  oil: 'Oil',
  mask: 'Mask',
  other: 'Other',
};

export const matchLevelLabels: Record<MatchLevel, string> = {
  great: 'Great match',
  ok: 'OK',
  poor: 'Poor match',
  avoid: 'Avoid',
};

export const unscoredReasonLabels: Record<UnscoredReason, string> = {
  'ingredients-unknown': 'Ingredients unknown',
  'incomplete-label': 'Incomplete label',
  'chemical-treatment': 'Chemical treatment',
};

export const flagLabels: Record<IngredientFlag, string> = {
  green: 'Green flag',
  amber: 'Amber flag',
  red: 'Red flag',
  grey: 'Not recognized',
};

export const catalogCopy = {
  noScore: 'No score',
  noReviews: 'No reviews yet',
  formatPriceTier: (priceTier: number) => '$'.repeat(priceTier),
  describeStars: (rating: number) => `${Number(rating.toFixed(1))} out of 5 stars`,
  describeRating: (rating: number, reviewCount: number) =>
    `Rated ${rating.toFixed(1)} in ${formatCount(reviewCount, 'review')}`,
};

/** Returns the spoken form of a score, such as "Score 82, Great match". */
export function describeScore({ score, matchLevel }: ProductScore): string {
  const scoreText = score === null ? catalogCopy.noScore : `Score ${score}`;
  return matchLevel ? `${scoreText}, ${matchLevelLabels[matchLevel]}` : scoreText;
}
