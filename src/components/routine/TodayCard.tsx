import { useNavigation } from '@react-navigation/native';
import { CoffeeIcon } from 'phosphor-react-native/src/icons/Coffee';
import { FlameIcon } from 'phosphor-react-native/src/icons/Flame';
import { ListChecksIcon } from 'phosphor-react-native/src/icons/ListChecks';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { PromptCard } from '@/components/ui/PromptCard';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { dayStatusLabels, routinesCopy as copy } from '@/copy/routines';
import {
  findNextDate,
  getDayStatus,
  getRoutineDay,
  type RoutineDay,
} from '@/domain/routines/routineDay';
import { useAuth } from '@/store/auth';
import { useRoutinesLoadStatus, useStreak, useTimeline } from '@/store/routines';
import { useToday } from '@/store/today';

import { DayChecklist } from './DayChecklist';
import { ProgressOffer } from './ProgressOffer';
import { RoutinesFallback } from './RoutinesFallback';
import { ScheduleNotice } from './ScheduleNotice';
import { StepsCard } from './StepsCard';

const INITIAL_ROW_COUNT = 5;

/** Today's steps on Home, as direct children of `Screen`. Renders nothing for a guest. */
export function TodayCard() {
  const isMember = useAuth().status === 'member';
  const { isLoaded } = useRoutinesLoadStatus();
  const timeline = useTimeline();
  const today = useToday();

  if (!isMember) return null;
  if (!isLoaded) return <RoutinesFallback />;
  if (timeline.routines.length === 0) return <FirstRoutinePrompt />;

  const day = getRoutineDay(timeline, today);
  return (
    <>
      <ScheduleNotice />
      {getDayStatus(day, today) !== 'paused' && <TodaySteps day={day} />}
      <ProgressOffer day={day} />
    </>
  );
}

function TodaySteps({ day }: { day: RoutineDay }) {
  const timeline = useTimeline();
  const isNarrow = useIsNarrow();
  const streakLength = useStreak(day.date).current;
  const streakBadge = streakLength > 0 && (
    <Badge icon={FlameIcon} label={copy.formatStreak(streakLength)} />
  );

  if (day.dueSteps.length === 0) {
    const nextDate = findNextDate(timeline, day.date, ({ dueSteps }) => dueSteps.length > 0);
    return (
      <StepsCard heading={copy.day.today} accessory={streakBadge}>
        <ListRow
          icon={CoffeeIcon}
          title={dayStatusLabels.rest}
          subtitle={copy.formatNextDue(nextDate, day.date)}
        />
      </StepsCard>
    );
  }
  const heading =
    isNarrow && streakLength > 0
      ? copy.formatProgress(day.dueSteps)
      : copy.formatLabeledProgress(copy.day.today, day.dueSteps);
  return (
    <StepsCard heading={heading} accessory={streakBadge}>
      <DayChecklist day={day} initialRowCount={INITIAL_ROW_COUNT} />
    </StepsCard>
  );
}

function FirstRoutinePrompt() {
  const { navigate } = useNavigation();
  const { title, emphasis, message, action } = copy.empty;
  return (
    <PromptCard icon={ListChecksIcon} title={title} emphasis={emphasis} message={message}>
      <Button compact variant="secondary" label={action} onPress={() => navigate('NewRoutine')} />
    </PromptCard>
  );
}
