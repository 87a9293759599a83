import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { scheduleCopy as copy } from '@/copy/routineSchedule';
import { findNextDate, isWashCompleted, type RoutineDay } from '@/domain/routines/routineDay';
import { useTimeline } from '@/store/routines';
import { spacing } from '@/theme/layout';

import { useSetWashDay } from './useSetWashDay';

/** `day` is today, which is the next wash day until its wash is completed. */
export function NextWashCard({ day }: { day: RoutineDay }) {
  const timeline = useTimeline();
  const setWashDay = useSetWashDay();
  const today = day.date;
  const nextDate =
    day.isWashDay && !isWashCompleted(day)
      ? today
      : findNextDate(timeline, today, ({ isWashDay }) => isWashDay);

  return (
    <FeatureCard overline={copy.nextWash} {...copy.formatNextWash(nextDate, today)}>
      <View style={styles.buttons}>
        {!day.isWashDay && (
          <Button
            compact
            variant="secondary"
            label={copy.washToday}
            onPress={() => setWashDay(today, true)}
          />
        )}
        {nextDate !== undefined && (
          <Button
            compact
            variant="secondary"
            label={copy.skipWash}
            onPress={() => setWashDay(nextDate, false)}
          />
        )}
      </View>
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
