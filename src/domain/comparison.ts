import type { ProductScore } from './score/calculateScore';

export const MIN_COMPARE_COUNT = 2;
export const MAX_COMPARE_COUNT = 4;

export type ComparisonOutcome<TItem> =
  /** `margin` is the lead over the next eligible item, or null if there is none. */
  | { kind: 'best'; item: TItem; margin: number | null }
  | { kind: 'tie'; items: TItem[]; score: number }
  | { kind: 'noneEligible' };

/** Finds the highest score among the eligible items: those with a score and nothing avoided. */
export function findComparisonOutcome<TItem extends { productScore: ProductScore }>(
  items: readonly TItem[],
): ComparisonOutcome<TItem> {
  const ranking = items
    .flatMap((item) => {
      const { score, isAvoided } = item.productScore;
      return score === null || isAvoided ? [] : [{ item, score }];
    })
    .sort((first, second) => second.score - first.score);
  const [best, nextBest] = ranking;

  if (!best) return { kind: 'noneEligible' };
  if (nextBest?.score === best.score) {
    const tiedItems = ranking.filter(({ score }) => score === best.score).map(({ item }) => item);
    return { kind: 'tie', items: tiedItems, score: best.score };
  }
  return { kind: 'best', item: best.item, margin: nextBest ? best.score - nextBest.score : null };
}
