import { useStore } from 'zustand';

import { useStores } from '@/AppProvider';
import type { CalendarDate } from '@/domain/calendarDate';
import type { SyncStatus } from '@/sync/collectionEntries';

import { getCompletionId, type RoutineCollections } from './routineCollections';
import { useIsOnline } from './syncStatus';

/** Covers an edit of the step, and its completion on `date`. */
export function useStepSyncStatus(stepId: string, date: CalendarDate): SyncStatus {
  return useCombinedStatus(({ routines, completions }) => [
    completions.getSyncStatus(getCompletionId({ stepId, date })),
    ...[...routines.state.getState().entries.values()]
      .filter(({ record }) => record.stepEditDates?.[stepId] !== undefined)
      .map(({ status }) => status),
  ]);
}

/** Covers the routines, and the completions of the steps on `date`. */
export function useStepListSyncStatus(
  routineIds: string[],
  stepIds: string[],
  date: CalendarDate,
): SyncStatus {
  return useCombinedStatus(({ routines, completions }) => [
    ...routineIds.map(routines.getSyncStatus),
    ...stepIds.map((stepId) => completions.getSyncStatus(getCompletionId({ stepId, date }))),
  ]);
}

export function useScheduleSyncStatus(): SyncStatus {
  return useCombinedStatus(({ washSchedules, washDayOverrides }) =>
    [
      ...washSchedules.state.getState().entries.values(),
      ...washDayOverrides.state.getState().entries.values(),
    ].map(({ status }) => status),
  );
}

/** A waiting change counts only while offline, so that a normal save does not flicker. */
function useCombinedStatus(listStatuses: (collections: RoutineCollections) => SyncStatus[]) {
  const { state, collections } = useStores().routines;
  const isOnline = useIsOnline();

  return useStore(state, (): SyncStatus => {
    const statuses = listStatuses(collections);
    if (statuses.includes('failed')) return 'failed';
    return statuses.includes('pending') && !isOnline ? 'pending' : 'synced';
  });
}
