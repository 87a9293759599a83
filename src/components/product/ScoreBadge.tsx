import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { StyleProp, ViewStyle } from 'react-native';

import { MATCH_LEVEL_TONES } from '@/components/product/matchLevelTones';
import { Badge } from '@/components/ui/Badge';
import { describeScore, matchLevelLabels } from '@/copy/catalog';
import type { MatchLevel, ProductScore } from '@/domain/score/calculateScore';

interface ScoreBadgeProps {
  score: ProductScore;
  /** Shows the number without its match level. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for a product that has no score and is not avoided. */
export function ScoreBadge({ score: productScore, compact = false, style }: ScoreBadgeProps) {
  const { score, matchLevel, isAvoided } = productScore;
  if (!matchLevel) return null;

  return (
    <Badge
      accessible
      role="img"
      aria-label={describeScore(productScore)}
      label={formatBadgeLabel(score, matchLevel, compact)}
      tone={MATCH_LEVEL_TONES[matchLevel]}
      icon={isAvoided ? WarningIcon : undefined}
      style={style}
    />
  );
}

function formatBadgeLabel(score: number | null, matchLevel: MatchLevel, compact: boolean): string {
  if (score === null) return matchLevelLabels[matchLevel];
  return compact ? String(score) : `${score} · ${matchLevelLabels[matchLevel]}`;
}
