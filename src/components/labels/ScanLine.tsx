import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

const PASS_DURATION_MS = 1800;
const INSET = spacing.xl;

/** A line of light that moves up and down a parent of `parentHeight` points. */
export function ScanLine({ parentHeight }: { parentHeight: number }) {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: progress.get() * (parentHeight - 2 * INSET) }],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: PASS_DURATION_MS }), -1, true));
  }, [progress]);

  return isMotionReduced ? null : <Animated.View style={[styles.line, offsetStyle]} />;
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: INSET,
    left: INSET,
    right: INSET,
    height: 2,
    borderRadius: radii.capsule,
    backgroundColor: colors.viewfinder,
    boxShadow: `0 0 12px 2px ${colors.viewfinder}`,
    pointerEvents: 'none',
  },
});
