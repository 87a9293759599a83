import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { DropIcon } from 'phosphor-react-native/src/icons/Drop';

import type { Routine } from '@/api/schema';
import { SyncNotice } from '@/components/account/SyncNotice';
import { ProgressOffer } from '@/components/routine/ProgressOffer';
import { ScheduleNotice } from '@/components/routine/ScheduleNotice';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { joinLabels } from '@/components/ui/joinLabels';
import { routinesCopy } from '@/copy/routines';
import { findSuggestionTarget } from '@/domain/routines/productSteps';
import { areStepsCompleted, listRoutineSteps, type RoutineDay } from '@/domain/routines/routineDay';
import { hasWashDayStep } from '@/domain/routines/washDays';
import { useTimeline } from '@/store/routines';

import { FirstRoutineSection } from './FirstRoutineSection';
import { RoutineCard, type RoutineCardProps } from './RoutineCard';
import { ScheduleSection } from './ScheduleSection';
import { StepSuggestion } from './StepSuggestion';

interface TodaySectionProps extends Omit<RoutineCardProps, 'routine'> {
  /** Defaults to the first routine that is due today. */
  selectedRoutineId: string | undefined;
  onSelectRoutine: (routineId: string) => void;
}

export function TodaySection({ selectedRoutineId, onSelectRoutine, ...props }: TodaySectionProps) {
  const { day } = props;
  const { routines } = useTimeline();
  const findRoutine = (routineId?: string) => routines.find(({ id }) => id === routineId);
  const selectedRoutine =
    findRoutine(selectedRoutineId) ?? findRoutine(day.dueSteps[0]?.routineId) ?? routines[0];
  if (!selectedRoutine) return <FirstRoutineSection />;

  const suggestionTarget = findSuggestionTarget(routines);
  return (
    <>
      <ScheduleNotice />
      <ChipRow>
        {routines.map((routine) => (
          <Chip
            key={routine.id}
            {...describeChip(routine, day)}
            role="radio"
            selected={routine === selectedRoutine}
            onPress={() => onSelectRoutine(routine.id)}
          />
        ))}
      </ChipRow>
      <RoutineCard key={selectedRoutine.id} {...props} routine={selectedRoutine} />
      {/* Below the steps, so that they do not move when an offline completion adds it. */}
      <SyncNotice />
      <ProgressOffer day={day} />
      {suggestionTarget && <StepSuggestion {...suggestionTarget} />}
      <ScheduleSection day={day} />
    </>
  );
}

function describeChip({ id, name, steps }: Routine, day: RoutineDay) {
  const dueSteps = listRoutineSteps(day, id);
  const washIcon = hasWashDayStep(steps) ? DropIcon : undefined;
  return {
    label: name,
    icon: areStepsCompleted(dueSteps) ? CheckCircleIcon : washIcon,
    'aria-label': joinLabels(name, dueSteps.length > 0 && routinesCopy.formatProgress(dueSteps)),
  };
}
