import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { StyleSheet } from 'react-native';

import type { HairProfile } from '@/api/schema';
import { BadgeGroup } from '@/components/ui/BadgeGroup';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { functionLabels } from '@/copy/ingredients';
import { listAvoidLabels } from '@/copy/profile';
import { profileSummaryCopy as copy } from '@/copy/profileSummary';
import { listScoredFunctions } from '@/domain/profile/analysis';
import { useScoringModel } from '@/store/scores';
import { spacing } from '@/theme/layout';

/** What raises and lowers a product's score for the member's profile. */
export function LabelGuideCard({ profile }: { profile: HairProfile }) {
  const avoidLabels = listAvoidLabels(profile);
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

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
