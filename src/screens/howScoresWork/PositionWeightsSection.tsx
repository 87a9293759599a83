import { StyleSheet, View } from 'react-native';

import type { ScoringRules } from '@/api/schema';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { howScoresWorkCopy } from '@/copy/howScoresWork';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

const copy = howScoresWorkCopy.order;

const FULL_WEIGHT_HEIGHT = 56;

export function PositionWeightsSection({ rules }: { rules: ScoringRules }) {
  const { leadingPositionCount, leadingWeight, trailingWeight } = rules;
  const positions = Array.from({ length: 2 * leadingPositionCount }, (_, index) => index + 1);
  return (
    <>
      <SectionHeader title={copy.title} />
      <Card>
        <Text variant="small" color="secondary">
          {copy.describeWeights(rules)}
        </Text>
        <View style={styles.row}>
          <WeightBars
            isLeading
            positions={positions.slice(0, leadingPositionCount)}
            weight={leadingWeight}
          />
          <WeightBars positions={positions.slice(leadingPositionCount)} weight={trailingWeight} />
        </View>
      </Card>
    </>
  );
}

interface WeightBarsProps {
  positions: number[];
  weight: number;
  isLeading?: boolean;
}

function WeightBars({ positions, weight, isLeading = false }: WeightBarsProps) {
  const barStyle = {
    height: FULL_WEIGHT_HEIGHT * weight,
    backgroundColor: isLeading ? colors.accentFill : colors.accentTintStrong,
  };
  return (
    <View style={styles.group}>
      <View aria-hidden style={styles.row}>
        {positions.map((position) => (
          <View key={position} style={[styles.bar, barStyle]}>
            <Text variant="micro" color={isLeading ? 'onDark' : 'accent'} allowFontScaling={false}>
              {position}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="captionStrong" align="center">
        {copy.formatWeight(weight)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  group: { flex: 1, gap: spacing.sm },
  bar: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 7,
    borderRadius: spacing.sm,
  },
});
