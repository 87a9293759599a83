import { StyleSheet, View } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { formatWeekday } from '@/copy/routineSchedule';
import { WEEKDAYS } from '@/domain/routines/recurrence';
import { colors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';
import { maxFontScales } from '@/theme/typography';

interface WeekdayPickerProps {
  'aria-label': string;
  /** `radio` selects one weekday, and `checkbox` several. */
  role: 'radio' | 'checkbox';
  selectedWeekdays: readonly number[];
  onPress: (weekday: number) => void;
}

export function WeekdayPicker({ role, selectedWeekdays, onPress, ...props }: WeekdayPickerProps) {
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
            style={styles.touchTarget}
          >
            <View style={[styles.tile, isSelected && styles.selected]}>
              <Text
                variant="smallStrong"
                color={isSelected ? 'onDark' : 'primary'}
                maxFontSizeMultiplier={maxFontScales.fixedLayout}
              >
                {formatWeekday(weekday, 'short')}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -spacing.xxs },
  touchTarget: { flex: 1, paddingHorizontal: spacing.xxs },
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
