import { StyleSheet, View } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';

import type { SeriesAppearance } from './chartData';

interface SeriesToggleProps {
  series: SeriesAppearance;
  isVisible: boolean;
  onPress: () => void;
}

/** A legend item that shows or hides its series. */
export function SeriesToggle({ series, isVisible, onPress }: SeriesToggleProps) {
  const dashStyle = [
    styles.dash,
    { backgroundColor: isVisible ? series.color : colors.borderStrong },
  ];
  return (
    <Pressable
      role="checkbox"
      aria-label={series.label}
      aria-checked={isVisible}
      haptic="selection"
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.capsule, isVisible && styles.visibleCapsule]}>
        <View style={styles.swatch}>
          <View style={dashStyle} />
          {series.variant === 'dashed' && <View style={dashStyle} />}
        </View>
        <Text
          variant="caption"
          color={isVisible ? 'primary' : 'secondary'}
          style={!isVisible && styles.hiddenLabel}
        >
          {series.label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: spacing.xs,
    borderRadius: radii.capsule,
    borderWidth: 1,
    borderColor: colors.border,
  },
  visibleCapsule: { backgroundColor: colors.recessed },
  swatch: { width: 10, flexDirection: 'row', gap: spacing.xxs },
  dash: { flex: 1, height: 3, borderRadius: radii.capsule },
  hiddenLabel: { textDecorationLine: 'line-through' },
});
