import { StyleSheet, View } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { formatWeekday } from '@/copy/routineSchedule';
import { WEEK_LENGTH, WEEKDAYS } from '@/domain/routines/recurrence';
import { colors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';
import { maxFontScales } from '@/theme/typography';

interface WeekdayPickerProps {
  'aria-label': string;
  /** `radio` selects one weekday, and `checkbox` several. */
  role: 'radio' | 'checkbox';
  selectedWeekdays: readonly number[];
  onPress: (weekday: number) => void;
  /** The distance from each edge of the screen. */
  inset?: number;
}

export function WeekdayPicker({
  role,
  selectedWeekdays,
  onPress,
  inset = spacing.gutter,
  ...props
}: WeekdayPickerProps) {
  const hasTwoRows = useIsNarrow(WEEK_LENGTH * sizes.touchTarget + 2 * inset);

  return (
    <View {...props} role={role === 'radio' ? 'radiogroup' : 'group'} style={styles.row}>
      {WEEKDAYS.map((weekday) => {
        const isSelected = selectedWeekdays.includes(weekday);
        return (
          <Pressable
            key={weekday}
            role={role}
            aria-label={formatWeekday(weekday)}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onPress(weekday)}
            style={[styles.touchTarget, hasTwoRows ? styles.quarterWidth : styles.equalWidth]}
          >
            <View style={[styles.tile, isSelected && styles.selected]}>
              <Text
                variant="smallStrong"
                color={isSelected ? 'onDark' : 'primary'}
                maxFontSizeMultiplier={maxFontScales.fixedLayout}
              >
                {formatWeekday(weekday, hasTwoRows ? 'abbreviated' : 'short')}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    marginHorizontal: -spacing.xxs,
  },
  touchTarget: { paddingHorizontal: spacing.xxs },
  equalWidth: { flex: 1 },
  quarterWidth: { width: '25%' },
  tile: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
});
