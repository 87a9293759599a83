import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { StyleSheet, View } from 'react-native';

import { PointsBadge } from '@/components/analysis/PointsBadge';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { capitalizeText } from '@/copy/format';
import { howScoresWorkCopy } from '@/copy/howScoresWork';
import { avoidGroupLabels } from '@/copy/profile';
import type { ScoringModel } from '@/domain/score/scoringModel';
import { spacing } from '@/theme/layout';

const copy = howScoresWorkCopy.avoidList;

export function AvoidListSection({ model: { rules, profile } }: { model: ScoringModel }) {
  const { avoid = [], customAvoid = [] } = profile ?? {};
  const selectedNames = [
    ...avoid.map((group) => avoidGroupLabels[group]),
    ...customAvoid.map(capitalizeText),
  ];
  const availableNames = rules.avoidGroups
    .filter(({ group }) => !avoid.includes(group))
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
        {selectedNames.length > 0 && (
          <EntryGroup
            title={copy.selectedEntries}
            names={selectedNames}
            tone="red"
            icon={ProhibitIcon}
          />
        )}
        <EntryGroup
          title={copy.availableEntries}
          names={[...availableNames, copy.customTerm]}
          tone="grey"
        />
      </Card>
    </>
  );
}

interface EntryGroupProps extends Pick<BadgeProps, 'tone' | 'icon'> {
  title: string;
  names: string[];
}

function EntryGroup({ title, names, ...badgeProps }: EntryGroupProps) {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <SectionHeader variant="overline" title={title} />
      <View style={styles.badges}>
        {names.map((name, index) => (
          <Badge key={index} {...badgeProps} label={name} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  penalty: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  penaltyText: { flex: 1 },
  group: { gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
