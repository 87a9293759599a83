import { StyleSheet, View } from 'react-native';

import { CurlPatternArt } from '@/components/art/CurlPatternArt';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { remindersCopy as copy } from '@/copy/reminders';
import { planReminders } from '@/store/reminderPlan';
import { useReminderSettings } from '@/store/reminders';
import { useTimeline } from '@/store/routines';
import { useToday } from '@/store/today';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

/** Shows when the next reminder arrives, and what it will say. */
export function NextReminderCard() {
  const today = useToday();
  const [reminder] = planReminders(useTimeline(), useReminderSettings(), new Date());
  if (!reminder) return <Notice message={copy.routine.nothingDue} />;

  return (
    <FeatureCard overline={copy.nextReminder} {...copy.formatArrival(reminder.date, today)}>
      <View style={styles.notification}>
        <ListRow
          title={reminder.title}
          subtitle={reminder.body}
          leading={
            <View style={styles.appIcon}>
              <CurlPatternArt pattern="3B" size={28} color={colors.onDarkAccent} />
            </View>
          }
        />
      </View>
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  notification: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.recessed,
  },
  appIcon: { padding: 6, borderRadius: 10, backgroundColor: colors.darkRaised },
});
