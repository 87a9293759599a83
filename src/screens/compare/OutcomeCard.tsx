import type { HairProfile, ProductSummary } from '@/api/schema';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Text } from '@/components/ui/Text';
import { compareCopy, describeOutcome } from '@/copy/compare';
import { summarizeScore } from '@/copy/score';
import { findComparisonOutcome } from '@/domain/comparison';
import { explainScore } from '@/domain/score/explainScore';
import type { ScoringModel } from '@/domain/score/scoringModel';

interface OutcomeCardProps {
  products: readonly ProductSummary[];
  model: ScoringModel;
  profile: HairProfile;
}

/** Names the product that suits the profile best, and why. */
export function OutcomeCard({ products, model, profile }: OutcomeCardProps) {
  const outcome = findComparisonOutcome(
    products.map((product) => ({ product, productScore: explainScore(product.label, model) })),
  );
  const { message, ...heading } = describeOutcome(outcome);
  const reason =
    outcome.kind === 'best' && summarizeScore(outcome.item.productScore, profile).summary;

  return (
    <FeatureCard {...heading} overline={compareCopy.formatOutcomeOverline(profile.curlPattern)}>
      <Text variant="small" color="onDarkSecondary">
        {reason ? `${reason} ${message}` : message}
      </Text>
    </FeatureCard>
  );
}
