import { useEffect, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { commonCopy } from '@/copy/common';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';
import { motion } from '@/theme/motion';

const MIN_OPACITY = 0.55;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One block of a loading layout: a line of text by default. */
export function Skeleton({ width, height = 14, radius = radii.tile, style }: SkeletonProps) {
  return <View style={[styles.block, { width, height, borderRadius: radius }, style]} />;
}

interface SkeletonGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses its blocks together, and is the one "Loading" element that a screen reader finds. */
export function SkeletonGroup({ children, style }: SkeletonGroupProps) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fadeOut = withTiming(MIN_OPACITY, { duration: motion.pulseDurationMs });
    opacity.set(withRepeat(fadeOut, -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-busy
      aria-label={commonCopy.loading}
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.border },
  group: { gap: spacing.md },
});
