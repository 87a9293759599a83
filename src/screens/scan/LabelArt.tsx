import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import type { ScanMode } from '@/domain/scanTarget';
import { artColors } from '@/theme/artColors';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

// Alternating widths of a mark and a space, for one dashed line.
const BAR_DASH_PATTERN = [2, 2, 2, 4, 6, 2, 2, 4, 4, 2, 2, 6, 4, 2, 6, 4, 2, 2];
const WORD_DASH_PATTERN = [22, 10, 40, 10, 14, 10, 32, 10];
const TEXT_LINE_OFFSETS = [42, 56, 70, 84];

/** A drawn barcode or ingredient panel that fills its parent. */
export function LabelArt({ mode }: { mode: ScanMode }) {
  return (
    <View style={styles.container}>
      <Svg width="100%" height="100%" viewBox="0 0 200 108">
        <Rect width={200} height={108} rx={12} fill={colors.accentTint} />
        {mode === 'barcode' ? <Bars /> : <TextLines />}
      </Svg>
    </View>
  );
}

function Bars() {
  return (
    <Line
      x1={21}
      x2={179}
      y1={54}
      y2={54}
      stroke={artColors.labelText}
      strokeWidth={72}
      strokeDasharray={BAR_DASH_PATTERN}
    />
  );
}

function TextLines() {
  return (
    <>
      <Rect x={19} y={20} width={64} height={8} rx={4} fill={colors.accent} />
      {TEXT_LINE_OFFSETS.map((y) => (
        <Line
          key={y}
          x1={21}
          x2={179}
          y1={y}
          y2={y}
          stroke={artColors.strand}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray={WORD_DASH_PATTERN}
          strokeDashoffset={y}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: spacing.gutter },
});
