import { StyleSheet, View } from 'react-native';

import type { LabelItem } from '@/api/schema';
import { ScoreBadge } from '@/components/product/ScoreBadge';
import { Button } from '@/components/ui/Button';
import { DividedList } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { capitalizeText, formatOrdinal } from '@/copy/format';
import { formatIngredientNames } from '@/copy/ingredientNames';
import {
  adjustmentCopy,
  formatPoints,
  formatSignedPoints,
  getReasonTitle,
  scoreCopy as copy,
} from '@/copy/score';
import type { ScoreArithmetic } from '@/domain/score/calculateScore';
import type { ScoreExplanation, ScoreReason } from '@/domain/score/explainScore';
import { listScoreAdjustments } from '@/domain/score/listScoreAdjustments';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

import { POINTS_BADGE_WIDTH, PointsBadge } from './PointsBadge';

interface ScoreBreakdownSheetProps {
  visible: boolean;
  explanation: ScoreExplanation<LabelItem>;
  arithmetic: ScoreArithmetic;
  onClose: () => void;
  onOpenRules: () => void;
}

export function ScoreBreakdownSheet({
  explanation,
  arithmetic,
  onOpenRules,
  ...sheetProps
}: ScoreBreakdownSheetProps) {
  return (
    <Sheet {...sheetProps} title={copy.breakdownTitle}>
      <DividedList>
        <TotalRow title={copy.baseScore} value={arithmetic.baseScore} />
        {explanation.reasons.map((reason, index) => (
          <ReasonDetails key={index} reason={reason} />
        ))}
        {listScoreAdjustments(arithmetic).map(({ kind, value }) => (
          <TotalRow key={kind} {...adjustmentCopy[kind]} value={value} />
        ))}
      </DividedList>
      <View style={[styles.row, styles.result]}>
        <Text variant="section" style={styles.rowLabel}>
          {copy.finalScore}
        </Text>
        <ScoreBadge score={explanation} />
      </View>
      <Button variant="link" label={copy.howScoresWork} onPress={onOpenRules} />
    </Sheet>
  );
}

function TotalRow({ title, hint, value }: { title: string; hint?: string; value: number }) {
  return (
    <ListRow
      title={title}
      subtitle={hint}
      trailing={
        <Text variant="section" align="center" style={styles.total}>
          {formatPoints(value)}
        </Text>
      }
    />
  );
}

function ReasonDetails({ reason }: { reason: ScoreReason<LabelItem> }) {
  const { criterion, points, ingredients } = reason;
  const isRule = criterion.kind === 'rule';
  return (
    <View style={styles.reason}>
      <View accessible style={styles.row}>
        <Text variant="heading" style={styles.rowLabel}>
          {getReasonTitle(criterion)}
        </Text>
        <PointsBadge points={points} />
      </View>
      {ingredients.map(({ item, position, weight }, index) => (
        <View key={position} accessible style={styles.row}>
          <Text variant="caption" color="secondary" style={styles.rowLabel}>
            {capitalizeText(formatIngredientNames([item]))} · {formatOrdinal(position)}
          </Text>
          <Text variant="caption" color="secondary">
            {isRule && `${formatSignedPoints(criterion.points)} × ${weight}`}
            {!isRule && index === 0 && copy.countedOnce}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  reason: { gap: spacing.xs, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowLabel: { flex: 1 },
  total: { minWidth: POINTS_BADGE_WIDTH },
  result: {
    padding: spacing.lg,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
});
