import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatSignedPoints } from '@/copy/score';
import { useScoringModel } from '@/store/scores';
import { tones, type Tone } from '@/theme/colors';
import { spacing } from '@/theme/layout';

export const POINTS_BADGE_WIDTH = 46;

/** Green for a gain. A loss is red or amber by the threshold of the ingredient flags. */
export function PointsBadge({ points }: { points: number }) {
  const tone = getPointsTone(points, useScoringModel()?.rules.redFlagMaxPoints ?? 0);
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      <Text variant="smallStrong" color={tone}>
        {formatSignedPoints(points)}
      </Text>
    </View>
  );
}

function getPointsTone(points: number, redFlagMaxPoints: number): Tone {
  if (points > 0) return 'green';
  return points <= redFlagMaxPoints ? 'red' : 'amber';
}

const styles = StyleSheet.create({
  badge: {
    minWidth: POINTS_BADGE_WIDTH,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 5,
    borderRadius: 10,
  },
});
