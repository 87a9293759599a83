import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { StarHalfIcon } from 'phosphor-react-native/src/icons/StarHalf';
import { StyleSheet, View } from 'react-native';

import { catalogCopy } from '@/copy/catalog';
import { tones } from '@/theme/colors';
import { spacing } from '@/theme/layout';

const STAR_VALUES = [1, 2, 3, 4, 5];

/** A read-only rating, to the nearest half star. */
export function Stars({ rating, size = 16 }: { rating: number; size?: number }) {
  const roundedRating = Math.round(rating * 2) / 2;
  return (
    <View accessible role="img" aria-label={catalogCopy.describeStars(rating)} style={styles.row}>
      {STAR_VALUES.map((value) => {
        const Icon = value - roundedRating === 0.5 ? StarHalfIcon : StarIcon;
        const weight = value <= Math.ceil(roundedRating) ? 'fill' : 'regular';
        return <Icon key={value} size={size} color={tones.amber.graphic} weight={weight} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xxs },
});
