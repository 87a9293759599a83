import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';
import { maxFontScales } from '@/theme/typography';

/** A figure above its label. Tiles in a row share its width equally. */
export function StatTile({ value, label }: { value: string; label: string }) {
  return (
    <LinearGradient
      accessible
      colors={[colors.accentTint, colors.accentTintStrong]}
      style={styles.tile}
    >
      <Text variant="headline" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="accent" maxFontSizeMultiplier={maxFontScales.title}>
        {label}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, padding: spacing.md, paddingTop: spacing.sm, borderRadius: radii.tile },
});
