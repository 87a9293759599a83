import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { INPUT_LIMITS } from '@/api/limits';
import type { ProductReference } from '@/api/schema';
import { ReviewedProductRow } from '@/components/reviews/ReviewedProductRow';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { FieldError } from '@/components/ui/FieldError';
import { Pressable } from '@/components/ui/Pressable';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { reviewFormCopy as copy } from '@/copy/reviewForm';
import { tones } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import type { ReviewFormValues } from './useReviewForm';

const STAR_VALUES = Array.from(
  { length: INPUT_LIMITS.ReviewInput.stars.maximum },
  (_, index) => index + 1,
);

interface FieldProps {
  control: Control<ReviewFormValues>;
}

/** The two required answers of a review. */
export function RatingCard({ product, control }: FieldProps & { product: ProductReference }) {
  return (
    <Card>
      <ReviewedProductRow product={product} />
      <StarsField control={control} />
      <Divider />
      <RebuyField control={control} />
    </Card>
  );
}

function StarsField({ control }: FieldProps) {
  const { field, fieldState } = useController({ control, name: 'stars' });
  return (
    <View style={styles.field}>
      <View role="radiogroup" aria-label={copy.stars} style={styles.stars}>
        {STAR_VALUES.map((stars) => (
          <Pressable
            key={stars}
            role="radio"
            aria-label={copy.describeStars(stars)}
            aria-checked={stars === field.value}
            haptic="selection"
            onPress={() => field.onChange(stars)}
            style={styles.star}
          >
            <StarIcon
              size={40}
              color={tones.amber.graphic}
              weight={stars <= field.value ? 'fill' : 'light'}
            />
          </Pressable>
        ))}
      </View>
      <Text variant="quote" color={field.value ? 'primary' : 'secondary'} align="center">
        {copy.getStarLabel(field.value)}
      </Text>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

function RebuyField({ control }: FieldProps) {
  const { field, fieldState } = useController({ control, name: 'wouldRebuy' });
  return (
    <View style={styles.field}>
      <View style={styles.rebuyRow}>
        <Text aria-hidden variant="heading" style={styles.rebuyLabel}>
          {copy.rebuy}
        </Text>
        <SegmentedControl
          aria-label={copy.rebuy}
          options={copy.rebuyOptions}
          value={field.value}
          onChange={field.onChange}
          style={styles.rebuyControl}
        />
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  stars: { flexDirection: 'row', justifyContent: 'center' },
  star: { padding: spacing.xs },
  rebuyRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rebuyLabel: { flex: 1 },
  rebuyControl: { width: 120 },
});
