import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { StyleSheet, View } from 'react-native';

import type { HairProfile } from '@/api/schema';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { functionLabels } from '@/copy/ingredients';
import { profileSummaryCopy as copy } from '@/copy/profileSummary';
import { listScoredFunctions } from '@/domain/profile/analysis';
import { useScoringModel } from '@/store/scores';
import { spacing } from '@/theme/layout';

/** What raises and lowers a product's score for the member's profile. */
export function LabelGuideCard({ profile }: { profile: HairProfile }) {
  const avoidLabels = copy.listAvoidLabels(profile);
  return (
    <Card style={styles.card}>
      <ScoredFunctions />
      <BadgeGroup title={copy.avoided} labels={avoidLabels} tone="red" icon={ProhibitIcon} />
      {avoidLabels.length === 0 && (
        <Text variant="small" color="secondary">
          {copy.nothingAvoided}
        </Text>
      )}
    </Card>
  );
}

function ScoredFunctions() {
  const model = useScoringModel();
  if (!model) return null;

  const { positiveFunctions, negativeFunctions } = listScoredFunctions(model);
  if (positiveFunctions.length === 0 && negativeFunctions.length === 0) {
    return <Text variant="small">{copy.noScoredFunctions}</Text>;
  }
  return (
    <>
      <BadgeGroup
        title={copy.earnsPoints}
        labels={positiveFunctions.map((name) => functionLabels[name])}
        tone="green"
        icon={PlusIcon}
      />
      <BadgeGroup
        title={copy.costsPoints}
        labels={negativeFunctions.map((name) => functionLabels[name])}
        tone="amber"
        icon={MinusIcon}
      />
    </>
  );
}

interface BadgeGroupProps extends Pick<BadgeProps, 'tone' | 'icon'> {
  title: string;
  labels: string[];
}

function BadgeGroup({ title, labels, tone, icon }: BadgeGroupProps) {
  if (labels.length === 0) return null;
  return (
    <View style={styles.group}>
      <SectionHeader variant="overline" title={title} />
      <View style={styles.badges}>
        {labels.map((label) => (
          <Badge key={label} label={label} tone={tone} icon={icon} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  group: { gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
