import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { StyleSheet, View } from 'react-native';

import { PointsBadge } from '@/components/analysis/PointsBadge';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { howScoresWorkCopy } from '@/copy/howScoresWork';
import { avoidGroupLabels } from '@/copy/profile';
import type { ScoringModel } from '@/domain/score/scoringModel';
import { spacing } from '@/theme/layout';

const copy = howScoresWorkCopy.avoidList;

export function AvoidListSection({ model: { rules, profile } }: { model: ScoringModel }) {
  const customTerms = profile?.customAvoid ?? [];
  const selectedBadge = <Badge icon={CheckIcon} label={copy.selected} />;

  return (
    <>
      <SectionHeader title={copy.title} />
      <ListCard>
        <View style={styles.penalty}>
          <PointsBadge points={-rules.avoidPenalty} />
          <Text variant="small" color="secondary" style={styles.penaltyText}>
            {copy.describePenalty(rules.avoidPenalty)}
          </Text>
        </View>
        {rules.avoidGroups.map(({ group, scoreCap }) => (
          <ListRow
            key={group}
            title={avoidGroupLabels[group]}
            subtitle={scoreCap === null ? undefined : copy.describeCap(scoreCap)}
            trailing={profile?.avoid.includes(group) && selectedBadge}
          />
        ))}
        <ListRow
          title={copy.customTerms}
          subtitle={customTerms.join(', ') || copy.customTermsHint}
          trailing={customTerms.length > 0 && selectedBadge}
        />
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  penalty: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  penaltyText: { flex: 1 },
});
