import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { joinLabels } from '@/components/ui/joinLabels';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import {
  describeRating,
  ratingLabels,
  ratingScaleHints,
  ratingValueLabels,
} from '@/copy/hairRatings';
import { RATING_VALUES, type RatingName } from '@/domain/progress/ratings';
import { colors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';

import type { EntryFormControl } from './entryFormSchema';

const OPTION_COLORS = {
  selected: { backgroundColor: colors.accentFill, textColor: 'onDark' },
  filled: { backgroundColor: colors.accentTintStrong, textColor: 'accent' },
  empty: { backgroundColor: colors.recessed, textColor: 'secondary' },
} as const;

export function RatingField({ control, name }: { control: EntryFormControl; name: RatingName }) {
  const { field, fieldState } = useController({ control, name });
  const valueLabels = ratingValueLabels[name];

  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text variant="heading">{ratingLabels[name]}</Text>
        {field.value === null ? (
          <Text variant="caption" color="secondary">
            {ratingScaleHints[name]}
          </Text>
        ) : (
          <Text variant="captionStrong" color="link">
            {valueLabels[field.value]}
          </Text>
        )}
      </View>
      <View role="radiogroup" aria-label={ratingLabels[name]} style={styles.options}>
        {RATING_VALUES.map((value) => {
          const { backgroundColor, textColor } = getOptionColors(value, field.value);
          return (
            <Pressable
              key={value}
              role="radio"
              aria-label={joinLabels(describeRating(name, value), valueLabels[value])}
              aria-checked={value === field.value}
              haptic="selection"
              onPress={() => field.onChange(value)}
              style={[styles.option, { backgroundColor }]}
            >
              <Text variant="heading" color={textColor}>
                {value}
              </Text>
            </Pressable>
          );
        })}
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

function getOptionColors(value: number, selectedValue: number | null) {
  if (selectedValue === null || value > selectedValue) return OPTION_COLORS.empty;
  return value === selectedValue ? OPTION_COLORS.selected : OPTION_COLORS.filled;
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, paddingVertical: spacing.md },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  options: { flexDirection: 'row', gap: 6 },
  option: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
});
