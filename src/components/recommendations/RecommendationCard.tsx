import { ScoredProductCard } from '@/components/catalog/ScoredProductCard';
import { getRecommendationReason } from '@/copy/recommendations';
import type { Recommendation } from '@/domain/recommendations';

export function RecommendationCard({ recommendation }: { recommendation: Recommendation }) {
  return (
    <ScoredProductCard
      product={recommendation.product}
      caption={getRecommendationReason(recommendation)}
    />
  );
}
