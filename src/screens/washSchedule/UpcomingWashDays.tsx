import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatTile } from '@/components/ui/StatTile';
import { formatDate } from '@/copy/dates';
import { routinesCopy } from '@/copy/routines';
import { formatWeekday, scheduleCopy } from '@/copy/routineSchedule';
import type { CalendarDate } from '@/domain/calendarDate';
import { getWeekday } from '@/domain/routines/recurrence';
import { listUpcomingWashDates, type WashRecurrence } from '@/domain/routines/washDays';
import { spacing } from '@/theme/layout';

const TILE_COUNT = 3;

interface UpcomingWashDaysProps {
  recurrence: WashRecurrence;
  today: CalendarDate;
}

export function UpcomingWashDays({ recurrence, today }: UpcomingWashDaysProps) {
  const dates = listUpcomingWashDates(recurrence, today).slice(0, TILE_COUNT);
  if (dates.length === 0) return null;

  return (
    <>
      <SectionHeader title={scheduleCopy.form.nextWashDays} />
      <View style={styles.tiles}>
        {dates.map((date) => (
          <StatTile
            key={date}
            // The date is its own reference, which omits the year.
            value={formatDate(date, date)}
            label={
              date === today
                ? routinesCopy.day.today
                : formatWeekday(getWeekday(date), 'abbreviated')
            }
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
});
