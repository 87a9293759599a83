import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { HairProfile, ScoringRules } from '@/api/schema';
import { ScoreDial } from '@/components/product/ScoreDial';
import { Text } from '@/components/ui/Text';
import { summarizeScore } from '@/copy/score';
import type { ScoreExplanation } from '@/domain/score/explainScore';
import { spacing } from '@/theme/layout';

/** The gutters, the card's padding and the dial. */
const FIXED_WIDTH = 222;
/** At the default text size. With less room, the text goes under the dial. */
const MIN_TEXT_WIDTH = 130;

interface ScoreSummaryProps {
  explanation: ScoreExplanation;
  profile: HairProfile;
  rules: ScoringRules;
  children: ReactNode;
}

/** The dial with one sentence that interprets it. `children` follow the sentence. */
export function ScoreSummary({ explanation, profile, rules, children }: ScoreSummaryProps) {
  const { overline, summary } = summarizeScore(explanation, profile);
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width - FIXED_WIDTH < MIN_TEXT_WIDTH * fontScale;
  const align = isStacked ? 'center' : 'left';

  return (
    <View style={isStacked ? styles.column : styles.row}>
      <ScoreDial score={explanation} rules={rules} />
      <View style={isStacked ? styles.textBelow : styles.textBeside}>
        <Text variant="overline" color="secondary" align={align}>
          {overline}
        </Text>
        <Text variant="section" align={align} style={styles.summary}>
          {summary}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xxs,
  },
  column: { alignItems: 'center', gap: spacing.md },
  textBeside: { flex: 1, alignItems: 'flex-start', gap: 6 },
  textBelow: { alignSelf: 'stretch', alignItems: 'center', gap: 6 },
  summary: { fontSize: 22, lineHeight: 26 },
});
