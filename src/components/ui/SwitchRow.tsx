import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import type { IconComponent } from '@/components/ui/iconComponent';
import { ListRow } from '@/components/ui/ListRow';
import { colors, tones } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';
import { motion } from '@/theme/motion';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which gives it a full touch target and one screen-reader stop. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, motion.pressSpring) }],
  }));

  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      haptic="selection"
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.capsule,
    backgroundColor: tones.grey.graphic,
  },
  checkedTrack: { backgroundColor: colors.accentFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.capsule,
    backgroundColor: colors.card,
  },
});
