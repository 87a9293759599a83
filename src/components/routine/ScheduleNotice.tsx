import { useNavigation } from '@react-navigation/native';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { PauseCircleIcon } from 'phosphor-react-native/src/icons/PauseCircle';

import { useStores } from '@/AppProvider';
import { Notice } from '@/components/ui/Notice';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { scheduleCopy as copy } from '@/copy/routineSchedule';
import { getLatestWashSchedule, lacksWashDays } from '@/domain/routines/washDays';
import { useTimeline } from '@/store/routines';

/** Explains why steps never come due: a pause, or wash-day steps without wash days. */
export function ScheduleNotice() {
  const { navigate } = useNavigation();
  const { updateWashSchedule } = useStores().routines;
  const showError = useErrorToast();
  const timeline = useTimeline();
  const schedule = getLatestWashSchedule(timeline);
  const steps = timeline.routines.flatMap((routine) => routine.steps);

  if (schedule.isPaused) {
    const resumeRoutines = () => updateWashSchedule({ isPaused: false }).catch(showError);
    return (
      <Notice
        {...copy.paused}
        icon={PauseCircleIcon}
        action={{ label: copy.resume, onPress: resumeRoutines }}
      />
    );
  }
  if (!lacksWashDays(schedule, steps)) return null;
  return (
    <Notice
      icon={DropIcon}
      message={copy.washDaysMissing}
      action={{ label: copy.chooseWashDays, onPress: () => navigate('WashSchedule') }}
    />
  );
}
