import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { StyleSheet, View } from 'react-native';

import { PointsBadge } from '@/components/analysis/PointsBadge';
import { BadgeGroup } from '@/components/ui/BadgeGroup';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { howScoresWorkCopy } from '@/copy/howScoresWork';
import { avoidGroupLabels, listAvoidLabels } from '@/copy/profile';
import type { ScoringModel } from '@/domain/score/scoringModel';
import { spacing } from '@/theme/layout';

const copy = howScoresWorkCopy.avoidList;

export function AvoidListSection({ model: { rules, profile } }: { model: ScoringModel }) {
  const selectedNames = profile ? listAvoidLabels(profile) : [];
  const availableNames = rules.avoidGroups
    .filter(({ group }) => !profile?.avoid.includes(group))
    .map(({ group }) => avoidGroupLabels[group]);
  const capSentences = rules.avoidGroups.flatMap(({ group, scoreCap }) =>
    scoreCap === null ? [] : copy.describeCap(avoidGroupLabels[group], scoreCap),
  );

  return (
    <>
      <SectionHeader title={copy.title} />
      <Card>
        <View style={styles.penalty}>
          <PointsBadge points={-rules.avoidPenalty} />
          <Text variant="small" color="secondary" style={styles.penaltyText}>
            {[copy.describePenalty(rules.avoidPenalty), ...capSentences].join(' ')}
          </Text>
        </View>
        <Divider />
        <BadgeGroup
          title={copy.selectedEntries}
          labels={selectedNames}
          tone="red"
          icon={ProhibitIcon}
        />
        <BadgeGroup
          title={copy.availableEntries}
          labels={[...availableNames, copy.customTerm]}
          tone="grey"
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  penalty: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  penaltyText: { flex: 1 },
});
