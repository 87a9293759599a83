import type {
  ArchivedStep,
  Routine,
  RoutineStep,
  WashDayOverride,
  WashSchedule,
} from '@/api/schema';

import { toEpochDay, type CalendarDate } from '../calendarDate';

export interface StepCompletion {
  stepId: string;
  date: CalendarDate;
}

export interface RoutineRecords {
  routines: readonly Routine[];
  archivedSteps: readonly ArchivedStep[];
  washSchedules: readonly WashSchedule[];
  washDayOverrides: readonly WashDayOverride[];
  completions: readonly StepCompletion[];
}

/** A step as it was on the epoch days of [startDay, endDay). */
export interface StepVersion {
  step: RoutineStep;
  routineId: string;
  routineName: string;
  order: number;
  startDay: number;
  endDay: number;
}

/** A member's routine records, indexed to answer what was or will be due on any day. */
export interface Timeline {
  /** Oldest first. */
  routines: Routine[];
  /** In display order. The versions of one step never overlap. */
  stepVersions: StepVersion[];
  /** The last version of each deleted step. */
  deletedStepVersions: Set<StepVersion>;
  /** Newest first. Each version ends where the next one starts. */
  scheduleVersions: { startDay: number; schedule: WashSchedule }[];
  overridesByDay: Map<number, boolean>;
  completedStepIdsByDay: Map<number, Set<string>>;
}

export function buildTimeline(records: RoutineRecords): Timeline {
  const routines = [...records.routines].sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
  const stepVersions = listStepVersions(routines, records.archivedSteps);
  return {
    routines,
    stepVersions,
    deletedStepVersions: findDeletedStepVersions(stepVersions),
    scheduleVersions: records.washSchedules
      .map((schedule) => ({ startDay: toEpochDay(schedule.validFrom), schedule }))
      .sort((first, second) => second.startDay - first.startDay),
    overridesByDay: new Map(
      records.washDayOverrides.map(({ date, isWashDay }) => [toEpochDay(date), isWashDay]),
    ),
    completedStepIdsByDay: groupCompletions(records.completions),
  };
}

function listStepVersions(routines: Routine[], archivedSteps: readonly ArchivedStep[]) {
  const archivedVersions = archivedSteps
    .map((step) => ({
      step,
      routineId: step.routineId,
      routineName: step.routineName,
      order: step.order,
      startDay: toEpochDay(step.validFrom),
      endDay: toEpochDay(step.validTo),
    }))
    .sort((first, second) => first.startDay - second.startDay);
  const currentVersions = routines.flatMap(({ id, name, steps }) =>
    steps.map((step, order) => ({
      step,
      routineId: id,
      routineName: name,
      order,
      startDay: toEpochDay(step.validFrom),
      endDay: Infinity,
    })),
  );

  // Deleted routines sort after the current ones.
  const routineIds = [
    ...new Set([...currentVersions, ...archivedVersions].map(({ routineId }) => routineId)),
  ];
  const getRoutineIndex = ({ routineId }: StepVersion) => routineIds.indexOf(routineId);
  return removeOverlaps([...archivedVersions, ...currentVersions]).sort(
    (first, second) =>
      getRoutineIndex(first) - getRoutineIndex(second) || first.order - second.order,
  );
}

/**
 * An interrupted edit, or edits on two devices, can leave overlapping versions of a step.
 * `versions` is oldest first, and the older version keeps the days that they share.
 */
function removeOverlaps(versions: StepVersion[]): StepVersion[] {
  const endDaysByStepId = new Map<string, number>();
  return versions.map((version) => {
    const previousEndDay = endDaysByStepId.get(version.step.id) ?? -Infinity;
    endDaysByStepId.set(version.step.id, Math.max(previousEndDay, version.endDay));
    return { ...version, startDay: Math.max(previousEndDay, version.startDay) };
  });
}

function findDeletedStepVersions(versions: StepVersion[]): Set<StepVersion> {
  const lastVersionsByStepId = new Map<string, StepVersion>();
  for (const version of versions) {
    const lastEndDay = lastVersionsByStepId.get(version.step.id)?.endDay ?? -Infinity;
    if (version.endDay > lastEndDay) lastVersionsByStepId.set(version.step.id, version);
  }
  return new Set([...lastVersionsByStepId.values()].filter(({ endDay }) => endDay !== Infinity));
}

function groupCompletions(completions: readonly StepCompletion[]) {
  const stepIdsByDay = new Map<number, Set<string>>();
  for (const { stepId, date } of completions) {
    const day = toEpochDay(date);
    stepIdsByDay.set(day, (stepIdsByDay.get(day) ?? new Set<string>()).add(stepId));
  }
  return stepIdsByDay;
}
