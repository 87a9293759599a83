import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { StyleSheet, View } from 'react-native';

import { joinLabels } from '@/components/ui/joinLabels';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/copy/dates';
import { dayStatusLabels, routinesCopy as copy } from '@/copy/routines';
import type { CalendarDate } from '@/domain/calendarDate';
import {
  countCompletedSteps,
  getDayStatus,
  type DayStatus,
  type RoutineDay,
} from '@/domain/routines/routineDay';
import { colors, type TextColor } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';
import { maxFontScales } from '@/theme/typography';

import { DayMarker } from './DayMarker';

const MARKER_SIZE = 35;

const TEXT_COLORS: Record<DayStatus, TextColor> = {
  done: 'accent',
  partial: 'primary',
  missed: 'secondary',
  due: 'primary',
  rest: 'secondary',
  paused: 'secondary',
};

interface CalendarCellProps {
  day: RoutineDay;
  today: CalendarDate;
  isSelected: boolean;
  onPress: () => void;
}

export function CalendarCell({ day, today, isSelected, onPress }: CalendarCellProps) {
  const { date, dueSteps, isWashDay } = day;
  const status = getDayStatus(day, today);
  const isToday = date === today;
  const hasProgressRing = status === 'partial' || (status === 'due' && isToday);

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinLabels(
        isToday && copy.day.today,
        formatDate(date, today, 'longWeekday'),
        isWashDay && copy.washDay,
        dayStatusLabels[status],
      )}
      haptic="selection"
      onPress={onPress}
      style={styles.cell}
    >
      <DayMarker
        status={status}
        size={MARKER_SIZE}
        isWashDay={isWashDay}
        completedFraction={
          hasProgressRing ? countCompletedSteps(dueSteps) / dueSteps.length : undefined
        }
      >
        <Text
          variant={dueSteps.length > 0 || isToday ? 'smallStrong' : 'small'}
          color={status === 'done' && isWashDay ? 'onDark' : TEXT_COLORS[status]}
          maxFontSizeMultiplier={maxFontScales.fixedLayout}
        >
          {copy.calendar.formatDay(date)}
        </Text>
        {isWashDay && (
          <View style={styles.badge}>
            <DropIcon size={11} weight="fill" color={colors.accentFill} />
          </View>
        )}
      </DayMarker>
      <View style={[styles.selectionBar, isSelected && styles.selected]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'flex-end', gap: 3 },
  // On the left, because the progress arc starts on the right.
  badge: {
    position: 'absolute',
    top: -4,
    left: -1,
    padding: spacing.xxs,
    borderRadius: radii.capsule,
    backgroundColor: colors.card,
  },
  selectionBar: { width: spacing.lg, height: 3, borderRadius: radii.capsule },
  selected: { backgroundColor: colors.text },
});
