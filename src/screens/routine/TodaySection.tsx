import { ProgressOffer } from '@/components/routine/ProgressOffer';
import { ScheduleNotice } from '@/components/routine/ScheduleNotice';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { findSuggestionTarget } from '@/domain/routines/productSteps';
import { useTimeline } from '@/store/routines';

import { FirstRoutineSection } from './FirstRoutineSection';
import { RoutineCard, type RoutineCardProps } from './RoutineCard';
import { RoutineChips } from './RoutineChips';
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
      <RoutineChips
        routines={routines}
        selectedId={selectedRoutine.id}
        day={day}
        onSelect={onSelectRoutine}
      />
      <RoutineCard key={selectedRoutine.id} {...props} routine={selectedRoutine} />
      {/* Below the steps, so that they do not move when it appears. */}
      <SyncNotice />
      <ProgressOffer day={day} />
      {suggestionTarget && <StepSuggestion {...suggestionTarget} />}
      <ScheduleSection day={day} />
    </>
  );
}
