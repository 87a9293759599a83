import { CoffeeIcon } from 'phosphor-react-native/src/icons/Coffee';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { DropSlashIcon } from 'phosphor-react-native/src/icons/DropSlash';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';

import { DayChecklist } from '@/components/routine/DayChecklist';
import { StepsCard } from '@/components/routine/StepsCard';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { formatRelativeDate } from '@/copy/dates';
import { dayStatusLabels, routinesCopy as copy } from '@/copy/routines';
import { scheduleCopy } from '@/copy/routineSchedule';
import type { CalendarDate } from '@/domain/calendarDate';
import { getDayStatus, type RoutineDay } from '@/domain/routines/routineDay';

import { useSetWashDay } from './useSetWashDay';

interface SelectedDaySectionProps {
  day: RoutineDay;
  today: CalendarDate;
  onBackToToday: () => void;
}

/** A past or future day, with its steps as they were or will be. */
export function SelectedDaySection({ day, today, onBackToToday }: SelectedDaySectionProps) {
  const setWashDay = useSetWashDay();
  const { date, dueSteps, isWashDay, isPaused } = day;

  return (
    <>
      <SectionHeader
        title={formatRelativeDate(date, today, 'shortWeekday')}
        action={{ label: copy.day.backToToday, onPress: onBackToToday }}
      />
      {dueSteps.length > 0 ? (
        <StepsCard
          heading={
            date > today ? copy.day.formatPlanned(dueSteps.length) : copy.formatProgress(dueSteps)
          }
          accessory={isWashDay && <Badge icon={DropIcon} label={copy.washDay} />}
        >
          <DayChecklist day={day} />
        </StepsCard>
      ) : (
        <ListCard>
          <ListRow
            icon={isPaused ? PauseIcon : CoffeeIcon}
            title={dayStatusLabels[getDayStatus(day, today)]}
            subtitle={copy.day.nothingDue}
          />
        </ListCard>
      )}
      <SyncNotice />
      {!isPaused && (
        <Button
          compact
          variant="secondary"
          icon={isWashDay ? DropSlashIcon : DropIcon}
          label={isWashDay ? scheduleCopy.skipWash : scheduleCopy.addWashDay}
          onPress={() => setWashDay(date, !isWashDay)}
        />
      )}
    </>
  );
}
