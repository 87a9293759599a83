import { StyleSheet, View } from 'react-native';

import { RATING_VALUES, type RatingName } from '@/domain/progress/ratings';
import { chartColors, colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

/** A rating as filled segments, in the color of its chart line. */
export function RatingMeter({ name, value }: { name: RatingName; value: number }) {
  const filledStyle = { backgroundColor: chartColors[name] };
  return (
    <View style={styles.meter}>
      {RATING_VALUES.map((segmentValue) => (
        <View key={segmentValue} style={[styles.segment, segmentValue <= value && filledStyle]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', gap: spacing.xxs },
  segment: { flex: 1, height: 5, borderRadius: radii.capsule, backgroundColor: colors.border },
});
