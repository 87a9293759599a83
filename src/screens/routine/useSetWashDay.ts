import { useStores } from '@/AppProvider';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { useToast } from '@/components/ui/useToast';
import { commonCopy } from '@/copy/common';
import { scheduleCopy } from '@/copy/routineSchedule';
import type { CalendarDate } from '@/domain/calendarDate';

/** Returns a function that adds or skips one wash day and offers to undo that. It never rejects. */
export function useSetWashDay() {
  const { setWashDay } = useStores().routines;
  const showToast = useToast();
  const showError = useErrorToast();

  async function setWithUndo(date: CalendarDate, isWashDay: boolean) {
    await setWashDay(date, isWashDay);
    const revertChange = () => setWashDay(date, !isWashDay).catch(showError);
    showToast({
      message: isWashDay ? scheduleCopy.washDayAdded : scheduleCopy.washDaySkipped,
      action: { label: commonCopy.undo, onPress: revertChange },
    });
  }

  return (date: CalendarDate, isWashDay: boolean) => setWithUndo(date, isWashDay).catch(showError);
}
