import { useNavigation } from '@react-navigation/native';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HairProfile, LabelItem, ScoringRules } from '@/api/schema';
import { ScoreDial } from '@/components/product/ScoreDial';
import type { Action } from '@/components/ui/action';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { capitalizeText, formatIngredientNames } from '@/copy/ingredientNames';
import { getReasonTitle, scoreCopy as copy, summarizeScore } from '@/copy/score';
import type { ScoreArithmetic } from '@/domain/score/calculateScore';
import type { ScoreExplanation } from '@/domain/score/explainScore';
import { spacing } from '@/theme/layout';

import { PointsBadge } from './PointsBadge';
import { ScoreBreakdownSheet } from './ScoreBreakdownSheet';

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
  const { overline, summary } = summarizeScore(explanation, profile);
  const { reasons, isAvoided, unknownCount } = explanation;
  const hasAvoidList = profile.avoid.length + profile.customAvoid.length > 0;

  function openHowScoresWork() {
    setIsBreakdownOpen(false);
    navigation.navigate('HowScoresWork');
  }

  return (
    <Card style={styles.card}>
      <View style={styles.dialRow}>
        <ScoreDial score={explanation} rules={rules} />
        <View style={styles.summary}>
          <Text variant="overline" color="secondary">
            {overline}
          </Text>
          <Text variant="section" style={styles.summaryText}>
            {summary}
          </Text>
          {hasAvoidList && !isAvoided && (
            <AvoidListBadge unknownCount={unknownCount} isPartial={isPartial} />
          )}
          {action && <Button {...action} variant="link" style={styles.action} />}
        </View>
      </View>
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

/** Reassures only when every ingredient was read and recognized. */
function AvoidListBadge({ unknownCount, isPartial }: { unknownCount: number; isPartial: boolean }) {
  if (unknownCount === 0 && !isPartial) {
    return <Badge tone="green" icon={CheckIcon} label={copy.nothingAvoided} />;
  }
  const caveat = unknownCount > 0 ? copy.formatUnknownCount(unknownCount) : copy.partlyRead;
  return (
    <View style={styles.avoidListCaveat}>
      <Text variant="caption" color="secondary">
        {copy.yourAvoidList}
      </Text>
      <Badge tone="grey" icon={QuestionIcon} label={`${copy.noneFound} · ${caveat}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.xs },
  dialRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1, gap: 6 },
  summaryText: { fontSize: 22, lineHeight: 26 },
  action: { alignSelf: 'flex-start', marginVertical: -10 },
  noReasons: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  avoidListCaveat: { gap: spacing.xxs },
});
