import type { ProductSummary } from '@/api/schema';
import { joinLabels } from '@/components/ui/joinLabels';
import { catalogCopy, describeScore, unscoredReasonLabels } from '@/copy/catalog';
import type { ProductScore } from '@/domain/score/calculateScore';

/** Returns the screen-reader label of a product's card or tile. */
export function describeProduct(product: ProductSummary, score: ProductScore | undefined): string {
  const { name, brand, label, ratingAvg, reviewCount } = product;
  return joinLabels(
    name,
    brand,
    score?.matchLevel && describeScore(score),
    label.unscoredReason && unscoredReasonLabels[label.unscoredReason],
    ratingAvg !== null && catalogCopy.describeRating(ratingAvg, reviewCount),
  );
}
