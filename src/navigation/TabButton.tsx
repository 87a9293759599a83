import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import type { IconComponent } from '@/components/ui/iconComponent';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { colors, textColors } from '@/theme/colors';
import { radii, shadows, spacing } from '@/theme/layout';
import { maxFontScales } from '@/theme/typography';

export interface TabAppearance {
  label: string;
  icon: IconComponent;
  raised?: boolean;
}

interface TabButtonProps extends TabAppearance {
  selected: boolean;
  onPress: () => void;
}

export function TabButton({ label, icon: Icon, raised, selected, onPress }: TabButtonProps) {
  const color = selected ? 'primary' : 'secondary';
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={selected}
      haptic="selection"
      onPress={onPress}
      style={styles.tab}
    >
      {raised ? (
        <View style={styles.raisedRing}>
          <LinearGradient
            colors={[colors.accentLight, colors.accent, colors.link]}
            start={{ x: 0.1, y: 0 }}
            end={{ x: 0.8, y: 1 }}
            style={styles.raisedButton}
          >
            <Icon size={26} color={colors.onDark} />
          </LinearGradient>
        </View>
      ) : (
        <Icon size={23} color={textColors[color]} weight={selected ? 'fill' : 'regular'} />
      )}
      <Text variant="micro" color={color} maxFontSizeMultiplier={maxFontScales.fixedLayout}>
        {label}
      </Text>
      <View style={[styles.indicator, selected && styles.selectedIndicator]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    paddingBottom: 5,
  },
  raisedRing: {
    padding: spacing.xxs,
    borderRadius: radii.capsule,
    backgroundColor: colors.card,
    boxShadow: shadows.accentGlow,
  },
  raisedButton: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 24,
  },
  indicator: { width: 4, height: 4, borderRadius: radii.capsule },
  selectedIndicator: { backgroundColor: colors.accent },
});
