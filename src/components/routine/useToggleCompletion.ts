import { useStores } from '@/AppProvider';
import type { HapticType } from '@/components/ui/haptics';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { useToast } from '@/components/ui/useToast';
import { routinesCopy } from '@/copy/routines';
import { toCalendarDate } from '@/domain/calendarDate';
import { countCompletedSteps, type DueStep, type RoutineDay } from '@/domain/routines/routineDay';

/** The behavior of the checkboxes of `day`. */
export function useToggleCompletion({ date, dueSteps }: RoutineDay) {
  const { setCompletion } = useStores().routines;
  const showToast = useToast();
  const showError = useErrorToast();
  const isFuture = () => date > toCalendarDate(new Date());

  return {
    toggleCompletion({ step, isCompleted }: DueStep) {
      if (!isCompleted && isFuture()) showToast({ message: routinesCopy.day.futureCompletion });
      else setCompletion({ stepId: step.id, date }, !isCompleted).catch(showError);
    },

    getToggleHaptic({ isCompleted }: DueStep): HapticType {
      if (isCompleted) return 'selection';
      if (isFuture()) return 'warning';
      return countCompletedSteps(dueSteps) === dueSteps.length - 1 ? 'success' : 'medium';
    },
  };
}
