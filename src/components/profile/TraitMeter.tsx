import { StyleSheet, View } from 'react-native';

import { joinLabels } from '@/components/ui/joinLabels';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

/** The window width that fits four meters side by side. */
const MIN_SINGLE_ROW_WIDTH = 320;

interface TraitMeterProps<TValue extends string> {
  title: string;
  /** The scale, from lowest to highest. */
  values: readonly TValue[];
  labels: Record<TValue, string>;
  value: TValue;
}

/** One answer and its position on its scale, for a dark card. */
export function TraitMeter<TValue extends string>({
  title,
  values,
  labels,
  value,
}: TraitMeterProps<TValue>) {
  const isNarrow = useIsNarrow(MIN_SINGLE_ROW_WIDTH);
  return (
    <View
      accessible
      role="img"
      aria-label={joinLabels(title, labels[value])}
      style={[styles.meter, isNarrow && styles.halfRow]}
    >
      <View style={styles.segments}>
        {values.map((segmentValue) => (
          <View
            key={segmentValue}
            style={[styles.segment, segmentValue === value && styles.selected]}
          />
        ))}
      </View>
      <Text variant="caption" color="onDarkAccent">
        {title}
      </Text>
      <Text variant="captionStrong" color="onDark">
        {labels[value]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexGrow: 1 },
  halfRow: { flexBasis: '40%' },
  segments: { flexDirection: 'row', gap: spacing.xxs, marginBottom: 6 },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: radii.capsule,
    backgroundColor: colors.darkControlBorder,
  },
  selected: { backgroundColor: colors.accentLight },
});
