import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, tones, type Tone } from '@/theme/colors';
import { radii } from '@/theme/layout';
import { motion } from '@/theme/motion';

interface ProgressBarProps {
  'aria-label': string;
  /** In [0, 1]. */
  fraction: number;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ fraction, tone = 'accent', style, ...props }: ProgressBarProps) {
  const percent = Math.round(fraction * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: motion.transitionDurationMs }),
  }));

  return (
    <View
      {...props}
      accessible
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: tones[tone].graphic }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 4,
    borderRadius: radii.capsule,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.capsule },
});
