import type { Goal, ProductCategory, ProductSummary, ScoringRuleId } from '@/api/schema';

import type { ProductScore } from './score/calculateScore';
import { explainScore } from './score/explainScore';
import { findDecidingRule } from './score/findDecidingRule';
import type { ScoringModel } from './score/scoringModel';

/** Only a closest match has `supportedGoals`. */
export type RecommendedProduct = ProductSummary & { supportedGoals?: Goal[] };

export interface Recommendation {
  product: ProductSummary;
  productScore: ProductScore;
  /** The rule that decides the score, or null for a product that is neutral for the profile. */
  ruleId: ScoringRuleId | null;
  /** The profile's goals that the label supports without earning points. */
  supportedGoals: Goal[];
}

/** An empty `categories` includes every product. */
export function isInCategories(product: ProductSummary, categories: readonly ProductCategory[]) {
  return categories.length === 0 || categories.includes(product.category);
}

/**
 * Ranks `products` by their current score, without the avoided and unscored ones: the server may
 * have selected them for an earlier profile. Equal scores keep the server's order.
 */
export function rankRecommendations(
  products: readonly RecommendedProduct[],
  model: ScoringModel,
): Recommendation[] {
  return products
    .map((product) => createRecommendation(product, model))
    .filter(({ productScore }) => productScore.score !== null && !productScore.isAvoided)
    .sort((first, second) => (second.productScore.score ?? 0) - (first.productScore.score ?? 0));
}

export function partitionRecommendations(recommendations: readonly Recommendation[]) {
  const isGreatMatch = ({ productScore }: Recommendation) => productScore.matchLevel === 'great';
  return {
    greatMatches: recommendations.filter(isGreatMatch),
    closestMatches: recommendations.filter((recommendation) => !isGreatMatch(recommendation)),
  };
}

function createRecommendation(product: RecommendedProduct, model: ScoringModel): Recommendation {
  const explanation = explainScore(product.label, model);
  const goals = model.profile?.goals ?? [];
  return {
    product,
    productScore: explanation,
    ruleId: findDecidingRule(explanation),
    supportedGoals: goals.filter((goal) => product.supportedGoals?.includes(goal)),
  };
}
