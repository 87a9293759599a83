import { StyleSheet, View } from 'react-native';

import { CurlPatternArt } from '@/components/art/CurlPatternArt';
import { FeatureCard } from '@/components/ui/FeatureCard';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { remindersCopy as copy } from '@/copy/reminders';
import type { Reminder } from '@/services/types';
import { isAnyReminderEnabled, planReminders, type ReminderSettings } from '@/store/reminderPlan';
import { useTimeline } from '@/store/routines';
import { useToday } from '@/store/today';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

/** Shows the next reminder and its time, or an example while both reminders are off. */
export function ReminderPreview({ settings }: { settings: ReminderSettings }) {
  const today = useToday();
  const [nextReminder] = planReminders(useTimeline(), settings, new Date());

  if (!isAnyReminderEnabled(settings)) {
    return (
      <FeatureCard {...copy.example}>
        <NotificationBanner title={copy.notifications.washDayTitle} body={copy.exampleBody} />
      </FeatureCard>
    );
  }
  if (!nextReminder) return <Notice message={copy.routine.nothingDue} />;
  return (
    <FeatureCard overline={copy.nextReminder} {...copy.formatArrival(nextReminder.date, today)}>
      <NotificationBanner title={nextReminder.title} body={nextReminder.body} />
    </FeatureCard>
  );
}

function NotificationBanner({ title, body }: Pick<Reminder, 'title' | 'body'>) {
  const appIcon = (
    <View style={styles.appIcon}>
      <CurlPatternArt pattern="3B" size={28} color={colors.onDarkAccent} />
    </View>
  );
  return (
    <View style={styles.banner}>
      <ListRow title={title} subtitle={body} leading={appIcon} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.recessed,
  },
  appIcon: { padding: 6, borderRadius: 10, backgroundColor: colors.darkRaised },
});
