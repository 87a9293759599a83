import { useStores } from '@/AppProvider';
import { RetryNotice } from '@/components/loading/RetryNotice';
import { routinesCopy } from '@/copy/routines';
import { useRoutinesLoadStatus } from '@/store/routines';

import { StepsCardSkeleton } from './StepsCard';

/** Replaces a card until this device has fetched the routines once. */
export function RoutinesFallback() {
  const { refreshRoutines } = useStores().routines;
  const { fetchError } = useRoutinesLoadStatus();
  if (!fetchError) return <StepsCardSkeleton />;
  return (
    <RetryNotice title={routinesCopy.loadFailed} error={fetchError} onRetry={refreshRoutines} />
  );
}
