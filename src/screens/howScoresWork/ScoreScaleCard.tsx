import { StyleSheet, View } from 'react-native';

import type { ScoringRules } from '@/api/schema';
import { MATCH_LEVEL_TONES } from '@/components/product/matchLevelTones';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { Text } from '@/components/ui/Text';
import { matchLevelLabels } from '@/copy/catalog';
import { howScoresWorkCopy } from '@/copy/howScoresWork';
import { tones } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

const copy = howScoresWorkCopy.scale;

export function ScoreScaleCard({ rules }: { rules: ScoringRules }) {
  const ranges = [
    { level: 'poor', min: rules.minScore, max: rules.okMinScore - 1 },
    { level: 'ok', min: rules.okMinScore, max: rules.greatMatchMinScore - 1 },
    { level: 'great', min: rules.greatMatchMinScore, max: rules.maxScore },
  ] as const;

  return (
    <FeatureCard
      overline={copy.overline}
      title={copy.formatTitle(rules.baseScore)}
      emphasis={String(rules.baseScore)}
    >
      <Text variant="small" color="onDarkSecondary">
        {copy.message}
      </Text>
      <View style={styles.ranges}>
        {ranges.map(({ level, min, max }) => (
          <View key={level} accessible style={styles.range}>
            <View
              style={[styles.bar, { backgroundColor: tones[MATCH_LEVEL_TONES[level]].graphic }]}
            />
            <Text variant="section" color="onDark">
              {min}–{max}
            </Text>
            <Text variant="caption" color="onDarkSecondary">
              {matchLevelLabels[level]}
            </Text>
          </View>
        ))}
      </View>
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  ranges: { flexDirection: 'row', gap: spacing.xs, paddingTop: spacing.xs },
  range: { flex: 1 },
  bar: { height: 7, marginBottom: spacing.sm, borderRadius: radii.capsule },
});
