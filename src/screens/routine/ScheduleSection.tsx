import { useNavigation } from '@react-navigation/native';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';

import { useStores } from '@/AppProvider';
import { WashScheduleRow } from '@/components/routine/WashScheduleRow';
import { getSyncLabel } from '@/components/sync/syncBadges';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { remindersCopy } from '@/copy/reminders';
import { scheduleCopy as copy } from '@/copy/routineSchedule';
import type { RoutineDay } from '@/domain/routines/routineDay';
import { getLatestWashSchedule } from '@/domain/routines/washDays';
import { isAnyReminderEnabled } from '@/store/reminderPlan';
import { useReminderSettings } from '@/store/reminders';
import { useTimeline } from '@/store/routines';
import { useScheduleSyncStatus } from '@/store/routineSyncStatus';

import { NextWashCard } from './NextWashCard';

export function ScheduleSection({ day }: { day: RoutineDay }) {
  const { navigate } = useNavigation();
  const { updateWashSchedule } = useStores().routines;
  const showError = useErrorToast();
  const { isPaused } = getLatestWashSchedule(useTimeline());
  const hasReminders = isAnyReminderEnabled(useReminderSettings());
  const syncStatus = useScheduleSyncStatus();

  return (
    <>
      <SectionHeader title={copy.title} detail={getSyncLabel(syncStatus)} />
      {!isPaused && <NextWashCard day={day} />}
      <ListCard>
        <WashScheduleRow />
        <ListRow
          icon={BellIcon}
          title={remindersCopy.title}
          subtitle={hasReminders ? remindersCopy.on : remindersCopy.off}
          onPress={() => navigate('Reminders')}
        />
        <SwitchRow
          {...copy.pause}
          icon={PauseIcon}
          value={isPaused}
          onChange={(value) => updateWashSchedule({ isPaused: value }).catch(showError)}
        />
      </ListCard>
    </>
  );
}
