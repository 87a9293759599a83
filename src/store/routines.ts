import { useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { shallow } from 'zustand/vanilla/shallow';

import type { ProductCategory } from '@/api/schema';
import { useStores } from '@/AppProvider';
import type { CalendarDate } from '@/domain/calendarDate';
import { listMissingCategories, listRoutineProducts } from '@/domain/routines/productSteps';
import { getRoutineDay } from '@/domain/routines/routineDay';
import { calculateStreak, type Streak } from '@/domain/routines/streak';
import { buildTimeline, type RoutineRecords, type Timeline } from '@/domain/routines/timeline';
import type { AccountScope } from '@/sync/accountScope';

import { createRoutineActions, createScheduleActions } from './routineActions';
import { createRoutineCollections } from './routineCollections';
import { useToday } from './today';

interface RoutinesState {
  timeline: Timeline;
  /** False until this device has fetched every collection once. Always true for a guest. */
  isLoaded: boolean;
  fetchError: unknown;
}

export function createRoutinesStore(scope: AccountScope) {
  const collections = createRoutineCollections(scope);
  const collectionList = Object.values(collections);
  let records = readRecords();
  const state = createStore<RoutinesState>(() => ({
    timeline: buildTimeline(records),
    ...readLoadStatus(),
  }));

  function readRecords(): RoutineRecords {
    return {
      routines: collections.routines.state.getState().records,
      archivedSteps: collections.archivedSteps.state.getState().records,
      washSchedules: collections.washSchedules.state.getState().records,
      washDayOverrides: collections.washDayOverrides.state.getState().records,
      completions: collections.completions.state.getState().records,
    };
  }

  function readLoadStatus() {
    const states = collectionList.map((collection) => collection.state.getState());
    return {
      isLoaded: states.every(({ isLoaded }) => isLoaded),
      fetchError: states.find(({ fetchError }) => fetchError)?.fetchError,
    };
  }

  function publishState() {
    const previousRecords = records;
    records = readRecords();
    const isUnchanged = shallow(previousRecords, records);
    const timeline = isUnchanged ? state.getState().timeline : buildTimeline(records);
    state.setState({ timeline, ...readLoadStatus() });
  }

  for (const collection of collectionList) collection.state.subscribe(publishState);

  return {
    state,
    collections,
    ...createRoutineActions(collections, scope.services.generateId),
    ...createScheduleActions(collections, () => state.getState().timeline),
    refreshRoutines: () =>
      Promise.all(collectionList.map(({ refreshRecords }) => refreshRecords())),
  };
}

export type RoutinesStore = ReturnType<typeof createRoutinesStore>;

export function useTimeline(): Timeline {
  return useStore(useStores().routines.state, (state) => state.timeline);
}

export function useRoutinesLoadStatus() {
  const selectStatus = useShallow(({ isLoaded, fetchError }: RoutinesState) => ({
    isLoaded,
    fetchError,
  }));
  return useStore(useStores().routines.state, selectStatus);
}

export function useStreak(today: CalendarDate): Streak {
  const timeline = useTimeline();
  return useMemo(() => calculateStreak(timeline, today), [timeline, today]);
}

export function useIsWashDay(): boolean {
  const today = useToday();
  return useTimelineSelector((timeline) => getRoutineDay(timeline, today).isWashDay);
}

export function useRoutineProductIds(): ReadonlySet<string> {
  const productIds = useTimelineSelector(({ routines }) =>
    listRoutineProducts(routines).map(({ id }) => id),
  );
  return useMemo(() => new Set(productIds), [productIds]);
}

/** Is empty without a routine, which recommendations read as every category. */
export function useMissingCategories(): readonly ProductCategory[] {
  return useTimelineSelector(({ routines }) => listMissingCategories(routines));
}

/** The result keeps its identity while it is shallowly equal, as it is after a completion. */
function useTimelineSelector<TResult>(select: (timeline: Timeline) => TResult): TResult {
  const selectResult = useShallow(({ timeline }: RoutinesState) => select(timeline));
  return useStore(useStores().routines.state, selectResult);
}
