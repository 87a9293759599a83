import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { routinesCopy } from '@/copy/routines';
import { formatWeekday } from '@/copy/routineSchedule';
import { addMonths, getMonthStart, type CalendarDate } from '@/domain/calendarDate';
import { listMonthWeeks, listTwoWeeks, type CalendarWeek } from '@/domain/routines/calendarWeeks';
import { WEEKDAYS } from '@/domain/routines/recurrence';
import { getRoutineDay } from '@/domain/routines/routineDay';
import { useTimeline } from '@/store/routines';
import { spacing } from '@/theme/layout';
import { maxFontScales } from '@/theme/typography';

import { CalendarCell } from './CalendarCell';
import { CalendarLegend } from './CalendarLegend';

const copy = routinesCopy.calendar;

interface RoutineCalendarProps {
  today: CalendarDate;
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function RoutineCalendar(props: RoutineCalendarProps) {
  const { today, selectedDate } = props;
  /** Null while two weeks are shown. */
  const [monthStart, setMonthStart] = useState<CalendarDate | null>(null);
  const isNarrow = useIsNarrow();
  const anchorDate = listTwoWeeks(today).flat().includes(selectedDate) ? today : selectedDate;

  return (
    <Card style={[styles.card, isNarrow && styles.fullWidthCard]}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.column}>
          {copy.formatMonth(monthStart ?? anchorDate)}
        </Text>
        {monthStart ? (
          <>
            <IconButton
              variant="plain"
              icon={CaretLeftIcon}
              aria-label={copy.previousMonth}
              onPress={() => setMonthStart(addMonths(monthStart, -1))}
            />
            <IconButton
              variant="plain"
              icon={CaretRightIcon}
              aria-label={copy.nextMonth}
              onPress={() => setMonthStart(addMonths(monthStart, 1))}
            />
          </>
        ) : (
          <Button
            variant="link"
            label={copy.showMonth}
            onPress={() => setMonthStart(getMonthStart(anchorDate))}
            style={styles.headerLink}
          />
        )}
      </View>
      <WeekGrid
        {...props}
        weeks={monthStart ? listMonthWeeks(monthStart) : listTwoWeeks(anchorDate)}
      />
      {monthStart !== null && (
        <>
          <CalendarLegend />
          <Divider />
          <Button variant="link" label={copy.showTwoWeeks} onPress={() => setMonthStart(null)} />
        </>
      )}
    </Card>
  );
}

function WeekGrid({
  weeks,
  today,
  selectedDate,
  onSelect,
}: RoutineCalendarProps & { weeks: CalendarWeek[] }) {
  const timeline = useTimeline();
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="secondary"
            align="center"
            maxFontSizeMultiplier={maxFontScales.fixedLayout}
            style={styles.column}
          >
            {formatWeekday(weekday, 'narrow')}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, weekday) => (
            <View key={weekday} style={styles.column}>
              {date !== null && (
                <CalendarCell
                  day={getRoutineDay(timeline, date)}
                  today={today}
                  isSelected={date === selectedDate}
                  onPress={() => onSelect(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.xs },
  // Between the gutters of a narrow screen, a day would be narrower than a touch target.
  fullWidthCard: {
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: 6,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  headerLink: { marginRight: spacing.md },
  grid: { paddingBottom: spacing.xs },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
});
