import { StyleSheet, View } from 'react-native';

import { tones, type Tone } from '@/theme/colors';
import { radii } from '@/theme/layout';

const BAR_HEIGHT = 7;

interface ProportionBarProps {
  'aria-label': string;
  segments: readonly { tone: Tone; count: number }[];
}

export function ProportionBar({ 'aria-label': label, segments }: ProportionBarProps) {
  return (
    <View accessible role="img" aria-label={label} style={styles.bar}>
      {segments
        .filter(({ count }) => count > 0)
        .map(({ tone, count }) => (
          <View
            key={tone}
            style={[styles.segment, { flex: count, backgroundColor: tones[tone].graphic }]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, flexDirection: 'row', gap: 3 },
  segment: { minWidth: BAR_HEIGHT, borderRadius: radii.capsule },
});
