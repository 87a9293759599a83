import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '@/theme/motion';

const TIMING_CONFIG = { duration: motion.transitionDurationMs, easing: Easing.out(Easing.cubic) };

interface FadeInProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Fades and raises its children on mount. Reanimated skips the animation under Reduce Motion. */
export function FadeIn({ children, style }: FadeInProps) {
  const progress = useSharedValue(0);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * motion.entryOffset }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, TIMING_CONFIG));
  }, [progress]);

  return <Animated.View style={[style, entryStyle]}>{children}</Animated.View>;
}
