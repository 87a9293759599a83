import type { ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { triggerHaptic, type HapticType } from '@/components/ui/haptics';
import { motion } from '@/theme/motion';

const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.4;

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);

export interface PressableProps extends Omit<
  NativePressableProps,
  'children' | 'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  'aria-label': string;
  onPress: () => void;
  haptic?: HapticType;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: owns the press feedback, the haptic and the disabled look. */
export function Pressable({ onPress, haptic, role = 'button', style, ...props }: PressableProps) {
  const pressProgress = useSharedValue(0);
  const pressedScale = useReducedMotion() ? 1 : motion.pressScale;
  const idleOpacity = props.disabled && !props['aria-busy'] ? DISABLED_OPACITY : 1;

  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [idleOpacity, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));

  function handlePress() {
    if (haptic) triggerHaptic(haptic);
    onPress();
  }

  return (
    <AnimatedPressable
      {...props}
      role={role}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, motion.pressSpring))}
      onPressOut={() => pressProgress.set(withSpring(0, motion.pressSpring))}
      style={[style, feedbackStyle]}
    />
  );
}
