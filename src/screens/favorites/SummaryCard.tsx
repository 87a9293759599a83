import { FeatureCard } from '@/components/ui/FeatureCard';
import { ProportionBar } from '@/components/ui/ProportionBar';
import { describeMatchLevels, favoritesCopy, summarizeMatchLevels } from '@/copy/favorites';
import { countMatchLevels } from '@/domain/favorites/countMatchLevels';
import type { ScoredFavorite } from '@/domain/favorites/scoredFavorite';

const copy = favoritesCopy.summary;

interface SummaryCardProps {
  favorites: readonly ScoredFavorite[];
  onShowAvoided: () => void;
}

/** How the favorites suit the current profile. */
export function SummaryCard({ favorites, onShowAvoided }: SummaryCardProps) {
  const counts = countMatchLevels(favorites);
  const avoidedAction = { label: copy.formatAvoidedCount(counts.avoid), onPress: onShowAvoided };
  return (
    <FeatureCard
      overline={copy.formatOverline(favorites.length)}
      title={summarizeMatchLevels(counts, favorites.length)}
      action={counts.avoid > 0 ? avoidedAction : undefined}
    >
      <ProportionBar
        aria-label={describeMatchLevels(counts)}
        segments={[
          { tone: 'green', count: counts.great },
          { tone: 'amber', count: counts.ok },
          { tone: 'red', count: counts.poor + counts.avoid },
          { tone: 'grey', count: counts.unscored },
        ]}
      />
    </FeatureCard>
  );
}
