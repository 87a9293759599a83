import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/colors';
import { radii, shadows, sizes, spacing } from '@/theme/layout';
import { maxFontScales } from '@/theme/typography';

interface SegmentedControlProps<Value> {
  'aria-label': string;
  options: readonly { value: Value; label: string; 'aria-label'?: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  variant?: 'light' | 'dark';
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  'aria-label': groupLabel,
  options,
  value,
  onChange,
  variant = 'light',
  style,
}: SegmentedControlProps<Value>) {
  const unselectedColor = variant === 'dark' ? 'onDark' : 'secondary';
  return (
    <View role="radiogroup" aria-label={groupLabel} style={[styles.track, styles[variant], style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option['aria-label'] ?? option.label}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="smallStrong"
                color={isSelected ? 'primary' : unselectedColor}
                align="center"
                maxFontSizeMultiplier={maxFontScales.fixedLayout}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderRadius: radii.capsule },
  light: { backgroundColor: colors.border },
  dark: { backgroundColor: colors.darkControl, boxShadow: `0 0 0 1px ${colors.darkControlBorder}` },
  touchTarget: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.capsule,
  },
  selected: { backgroundColor: colors.card, boxShadow: shadows.control },
});
