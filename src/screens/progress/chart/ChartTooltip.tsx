import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/colors';
import { radii, shadows, spacing } from '@/theme/layout';
import { maxFontScales } from '@/theme/typography';

import type { ChartSelection } from './chartData';

const TEXT_PROPS = { maxFontSizeMultiplier: maxFontScales.title };

interface ChartTooltipProps {
  selection: ChartSelection;
  chartWidth: number;
}

/** Lists the selected values on the wider side of the cursor. */
export function ChartTooltip({ selection: { x, title, values }, chartWidth }: ChartTooltipProps) {
  const position =
    x > chartWidth / 2 ? { right: chartWidth - x + spacing.lg } : { left: x + spacing.lg };

  return (
    <View style={[styles.tooltip, position]}>
      <Text {...TEXT_PROPS} variant="captionStrong">
        {title}
      </Text>
      {values.map(({ label, color, text }) => (
        <View key={label} style={styles.row}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text {...TEXT_PROPS} variant="caption" color="secondary" style={styles.label}>
            {label}
          </Text>
          <Text {...TEXT_PROPS} variant="captionStrong">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    position: 'absolute',
    top: spacing.xs,
    gap: spacing.xxs,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 7, height: 7, borderRadius: radii.capsule },
  label: { flexGrow: 1, paddingRight: spacing.xs },
});
