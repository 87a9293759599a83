import { StyleSheet, View } from 'react-native';

import { RECORD_BADGES } from '@/components/sync/syncBadges';
import type { CalendarDate } from '@/domain/calendarDate';
import { useStepSyncStatus } from '@/store/routineSyncStatus';
import { colors, tones } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

/** Marks the steps that the sync badge of their card refers to. */
export function StepSyncMarker({ stepId, date }: { stepId: string; date: CalendarDate }) {
  const status = useStepSyncStatus(stepId, date);
  if (status === 'synced') return null;

  const { icon: Icon, label, tone } = RECORD_BADGES[status];
  return (
    <View
      role="img"
      aria-label={label}
      style={[styles.marker, { backgroundColor: tones[tone].text }]}
    >
      <Icon size={12} color={colors.onDark} weight="bold" />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: 3,
    borderRadius: radii.capsule,
    borderWidth: 2,
    borderColor: colors.card,
  },
});
