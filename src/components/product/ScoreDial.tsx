import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { StyleSheet, View } from 'react-native';

import type { ScoringRules } from '@/api/schema';
import { RadialGlow } from '@/components/art/RadialGlow';
import { DialArc } from '@/components/product/DialArc';
import { MATCH_LEVEL_TONES } from '@/components/product/matchLevelTones';
import { Text } from '@/components/ui/Text';
import { catalogCopy, describeScore, matchLevelLabels } from '@/copy/catalog';
import type { ProductScore } from '@/domain/score/calculateScore';
import { tones } from '@/theme/colors';
import { maxFontScales } from '@/theme/typography';

// The large dial has room for its label between the ends of the arc; the compact one has it below.
const LAYOUTS = {
  large: { size: 132, fontSize: 54, numberTop: 30, labelTop: 90, labelVariant: 'captionStrong' },
  compact: { size: 64, fontSize: 27, numberTop: 17, labelTop: 52, labelVariant: 'micro' },
} as const;

interface ScoreDialProps {
  score: ProductScore;
  rules: Pick<ScoringRules, 'maxScore' | 'okMinScore' | 'greatMatchMinScore'>;
  variant?: keyof typeof LAYOUTS;
}

export function ScoreDial({ score: productScore, rules, variant = 'large' }: ScoreDialProps) {
  const { score, matchLevel, isAvoided } = productScore;
  const { size, fontSize, numberTop, labelTop, labelVariant } = LAYOUTS[variant];
  const tone = matchLevel ? MATCH_LEVEL_TONES[matchLevel] : 'grey';
  const thresholds = [rules.okMinScore, rules.greatMatchMinScore];

  return (
    <View
      accessible
      role="img"
      aria-label={describeScore(productScore)}
      style={{ width: size, paddingTop: labelTop }}
    >
      <View style={styles.arc}>
        <RadialGlow color={tones[tone].graphic} opacity={0.16} radius={40} />
        <DialArc
          size={size}
          color={tones[tone].graphic}
          fraction={(score ?? 0) / rules.maxScore}
          markerFractions={thresholds.map((threshold) => threshold / rules.maxScore)}
        />
      </View>
      <Text
        variant="title"
        align="center"
        allowFontScaling={false}
        style={[styles.number, { top: numberTop, fontSize, lineHeight: fontSize * 1.2 }]}
      >
        {score ?? '–'}
      </Text>
      <View style={styles.labelRow}>
        {isAvoided && <WarningIcon size={13} color={tones.red.text} weight="fill" />}
        <Text
          variant={labelVariant}
          color={tone}
          align="center"
          maxFontSizeMultiplier={maxFontScales.fixedLayout}
          style={styles.label}
        >
          {matchLevel ? matchLevelLabels[matchLevel] : catalogCopy.noScore}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  arc: { position: 'absolute', top: 0, pointerEvents: 'none' },
  number: { position: 'absolute', width: '100%' },
  labelRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 3 },
  label: { flexShrink: 1 },
});
