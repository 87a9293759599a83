import type { ProductSummary } from '@/api/schema';

import { explainScore, type ScoreExplanation } from './score/explainScore';
import type { ScoringModel } from './score/scoringModel';

export const MIN_COMPARE_COUNT = 2;
export const MAX_COMPARE_COUNT = 4;

export type ComparisonOutcome =
  /** `margin` is the lead over the next eligible product, or null if there is none. */
  | { kind: 'best'; product: ProductSummary; explanation: ScoreExplanation; margin: number | null }
  | { kind: 'tie'; products: ProductSummary[]; score: number }
  | { kind: 'noneEligible' };

/** Finds the highest score among the eligible products: those with a score and nothing avoided. */
export function compareProducts(
  products: readonly ProductSummary[],
  model: ScoringModel,
): ComparisonOutcome {
  const ranking = products
    .flatMap((product) => {
      const explanation = explainScore(product.label, model);
      const { score, isAvoided } = explanation;
      return score === null || isAvoided ? [] : [{ product, explanation, score }];
    })
    .sort((first, second) => second.score - first.score);
  const [best, nextBest] = ranking;
  if (!best) return { kind: 'noneEligible' };

  const { product, explanation, score } = best;
  if (nextBest?.score === score) {
    const tiedEntries = ranking.filter((entry) => entry.score === score);
    return { kind: 'tie', products: tiedEntries.map((entry) => entry.product), score };
  }
  return { kind: 'best', product, explanation, margin: nextBest ? score - nextBest.score : null };
}
