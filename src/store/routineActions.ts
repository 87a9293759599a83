// An action that reads records before it writes runs under a mutex, so that no edit is lost.

import type { WashScheduleInput } from '@/api/schema';
import { getLaterDate, toCalendarDate, toEpochDay, type CalendarDate } from '@/domain/calendarDate';
import { applyStepChanges, listEditedStepIds, type StepDraft } from '@/domain/routines/stepChanges';
import type { StepCompletion, Timeline } from '@/domain/routines/timeline';
import {
  getLatestWashSchedule,
  getWashSchedule,
  isScheduledWashDay,
} from '@/domain/routines/washDays';
import { createMutex } from '@/storage/mutex';

import { getCompletionId, type RoutineCollections, type StoredRoutine } from './routineCollections';

export function createRoutineActions(collections: RoutineCollections, generateId: () => string) {
  const { routines } = collections;
  const runExclusive = createMutex();

  async function saveSteps(routine: StoredRoutine, drafts: readonly StepDraft[]) {
    const today = toCalendarDate(new Date());
    const { steps, archivedSteps } = applyStepChanges(routine, drafts, today);
    const editDates = listEditedStepIds(routine.steps, steps).map((id) => [id, today] as const);
    const stepEditDates = { ...Object.fromEntries(editDates), ...routine.stepEditDates };
    // If the app stops before the routine is saved, each archived version equals a current one.
    for (const step of archivedSteps) await collections.archivedSteps.saveRecord(step);
    await routines.saveRecord({ ...routine, steps, stepEditDates });
  }

  function editRoutine(routineId: string, edit: (routine: StoredRoutine) => Promise<void>) {
    return runExclusive(async () => {
      const routine = routines.getRecord(routineId);
      if (!routine) throw new Error(`No routine with routineId "${routineId}"`);
      await edit(routine);
    });
  }

  return {
    /** Returns the id of the new routine. */
    async addRoutine(name: string, drafts: readonly StepDraft[]): Promise<string> {
      const routine = { id: generateId(), name, steps: [], createdAt: new Date().toISOString() };
      await saveSteps(routine, drafts);
      return routine.id;
    },

    renameRoutine: (routineId: string, name: string) =>
      editRoutine(routineId, (routine) => routines.saveRecord({ ...routine, name })),

    /** Adds, changes, removes or reorders steps from today on. */
    updateSteps: (routineId: string, getDrafts: (steps: StepDraft[]) => StepDraft[]) =>
      editRoutine(routineId, (routine) => saveSteps(routine, getDrafts(routine.steps))),

    deleteRoutine: (routineId: string) =>
      editRoutine(routineId, async (routine) => {
        await saveSteps(routine, []);
        await routines.deleteRecord(routineId);
      }),
  };
}

export function createScheduleActions(
  { washSchedules, washDayOverrides, completions }: RoutineCollections,
  getTimeline: () => Timeline,
) {
  const runExclusive = createMutex();

  return {
    /** Starts a version of the schedule today. Fields that `changes` omits keep their value. */
    updateWashSchedule: (changes: Partial<WashScheduleInput>) =>
      runExclusive(() => {
        const timeline = getTimeline();
        const today = toCalendarDate(new Date());
        // After a westward time zone change, the latest version can start after today.
        const latestDate = timeline.scheduleVersions[0]?.schedule.validFrom ?? today;
        return washSchedules.saveRecord({
          ...getLatestWashSchedule(timeline),
          ...changes,
          validFrom: getLaterDate(today, latestDate),
        });
      }),

    /** Adds or skips one wash day. A date that agrees with the schedule keeps no override. */
    setWashDay: (date: CalendarDate, isWashDay: boolean) =>
      runExclusive(() => {
        const day = toEpochDay(date);
        return isScheduledWashDay(getWashSchedule(getTimeline(), day), day) === isWashDay
          ? washDayOverrides.deleteRecord(date)
          : washDayOverrides.saveRecord({ date, isWashDay });
      }),

    setCompletion: (completion: StepCompletion, isCompleted: boolean) =>
      runExclusive(() =>
        isCompleted
          ? completions.saveRecord(completion)
          : completions.deleteRecord(getCompletionId(completion)),
      ),
  };
}
