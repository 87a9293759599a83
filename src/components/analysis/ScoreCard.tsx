import { useNavigation } from '@react-navigation/native';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HairProfile, LabelItem, ScoringRules } from '@/api/schema';
import type { Action } from '@/components/ui/action';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { capitalizeText } from '@/copy/format';
import { formatIngredientNames } from '@/copy/ingredientNames';
import { getReasonTitle, scoreCopy as copy } from '@/copy/score';
import type { ScoreArithmetic } from '@/domain/score/calculateScore';
import type { ScoreExplanation } from '@/domain/score/explainScore';
import { getAvoidListStatus } from '@/domain/score/getAvoidListStatus';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

import { PointsBadge } from './PointsBadge';
import { ScoreBreakdownSheet } from './ScoreBreakdownSheet';
import { ScoreSummary } from './ScoreSummary';

const VISIBLE_REASON_COUNT = 3;

interface ScoreCardProps {
  explanation: ScoreExplanation<LabelItem>;
  arithmetic: ScoreArithmetic;
  profile: HairProfile;
  rules: ScoringRules;
  isPartial: boolean;
  action?: Action;
}

export function ScoreCard({
  explanation,
  arithmetic,
  profile,
  rules,
  isPartial,
  action,
}: ScoreCardProps) {
  const navigation = useNavigation();
  const [isBreakdownOpen, setIsBreakdownOpen] = useState(false);
  const { reasons, unknownCount } = explanation;
  const avoidListStatus = getAvoidListStatus(explanation, profile, { isPartial });

  function openHowScoresWork() {
    setIsBreakdownOpen(false);
    navigation.navigate('HowScoresWork');
  }

  return (
    <Card style={styles.card}>
      <ScoreSummary explanation={explanation} profile={profile} rules={rules}>
        {avoidListStatus === 'clear' && (
          <Badge tone="green" icon={CheckIcon} label={copy.nothingAvoided} />
        )}
        {action && <Button {...action} variant="link" style={styles.action} />}
      </ScoreSummary>
      {avoidListStatus === 'unconfirmed' && <AvoidListCaveat unknownCount={unknownCount} />}
      <DividedList>
        {reasons.slice(0, VISIBLE_REASON_COUNT).map(({ criterion, points, ingredients }, index) => (
          <ListRow
            key={index}
            leading={<PointsBadge points={points} />}
            title={getReasonTitle(criterion)}
            subtitle={capitalizeText(formatIngredientNames(ingredients.map(({ item }) => item)))}
          />
        ))}
        {reasons.length === 0 && (
          <Text variant="small" color="secondary" style={styles.noReasons}>
            {copy.describeNoReasons(rules.baseScore)}
          </Text>
        )}
        <Button
          variant="link"
          label={copy.showBreakdown}
          onPress={() => setIsBreakdownOpen(true)}
        />
      </DividedList>
      <ScoreBreakdownSheet
        visible={isBreakdownOpen}
        explanation={explanation}
        arithmetic={arithmetic}
        onClose={() => setIsBreakdownOpen(false)}
        onOpenRules={openHowScoresWork}
      />
    </Card>
  );
}

function AvoidListCaveat({ unknownCount }: { unknownCount: number }) {
  return (
    <View accessible style={styles.caveat}>
      <Text variant="caption" color="secondary">
        {copy.yourAvoidList}
      </Text>
      <Text variant="captionStrong">{copy.describeUnconfirmed(unknownCount)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.xs },
  action: { marginVertical: -10 },
  noReasons: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  caveat: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.field,
    backgroundColor: colors.recessed,
  },
});
