import { useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, G, LinearGradient, Stop } from 'react-native-svg';

import { DarkBackground } from '@/components/art/DarkBackground';
import { Strand } from '@/components/art/Strand';
import { Text } from '@/components/ui/Text';
import { commonCopy } from '@/copy/common';
import { artColors } from '@/theme/artColors';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

const STRAND_WIDTH = 40;

const STRANDS = [
  { color: colors.onDarkAccent, height: 250, cycleCount: 1.6, amplitude: 0.42, loopDepth: 0 },
  { color: colors.accentLight, height: 256, cycleCount: 2.9, amplitude: 0.58, loopDepth: 0 },
  { color: artColors.strandWarm, height: 286, cycleCount: 4, amplitude: 0.74, loopDepth: 0.01 },
  { color: artColors.strandBright, height: 204, cycleCount: 4, amplitude: 0.82, loopDepth: 0.11 },
  { color: colors.onDark, height: 272, cycleCount: 7, amplitude: 0.74, loopDepth: 0.064 },
  { color: colors.onDarkAccent, height: 246, cycleCount: 9, amplitude: 0.66, loopDepth: 0.052 },
  { color: colors.accentLight, height: 238, cycleCount: 11, amplitude: 0.58, loopDepth: 0.045 },
  {
    color: artColors.strandWarm,
    height: 288,
    cycleCount: 15,
    amplitude: 0.52,
    loopDepth: 0,
    isZigzag: true,
  },
  {
    color: artColors.strandBright,
    height: 210,
    cycleCount: 14,
    amplitude: 0.44,
    loopDepth: 0,
    isZigzag: true,
  },
];

/** The nine curl patterns above the wordmark, for the top edge of a screen. `style` sets its height. */
export function StrandHero({ style }: { style: StyleProp<ViewStyle> }) {
  const idPrefix = useId();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.hero, { paddingTop: insets.top }, style]}>
      <DarkBackground />
      <View aria-hidden style={styles.art}>
        <Svg width="100%" height="100%" viewBox="0 0 360 292" style={StyleSheet.absoluteFill}>
          {STRANDS.map((strand, index) => (
            <G key={index}>
              <Defs>
                <LinearGradient id={`${idPrefix}${index}`} x1="0" y1="0" x2="0" y2="1">
                  <Stop offset={0} stopColor={strand.color} stopOpacity={0} />
                  <Stop offset={0.25} stopColor={strand.color} />
                </LinearGradient>
              </Defs>
              <Strand
                shape={strand}
                x={index * STRAND_WIDTH}
                y={0}
                width={STRAND_WIDTH}
                height={strand.height}
                stroke={`url(#${idPrefix}${index})`}
                strokeWidth={3}
              />
            </G>
          ))}
        </Svg>
      </View>
      <Text variant="title" color="onDark" style={styles.wordmark}>
        {commonCopy.appName}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.dark,
    overflow: 'hidden',
  },
  art: { flex: 1, marginHorizontal: spacing.md },
  wordmark: { margin: spacing.xl, marginTop: spacing.md, marginBottom: spacing.gutter },
});
