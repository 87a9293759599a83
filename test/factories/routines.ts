import { randomUUID } from 'node:crypto';

import type { Routine, RoutineStep, WashSchedule } from '@/api/schema';
import { addDays, countDaysBetween, type CalendarDate } from '@/domain/calendarDate';
import { createRecurrence } from '@/domain/routines/recurrence';
import { buildTimeline, type RoutineRecords } from '@/domain/routines/timeline';

import type { Routes } from '../fakeApi/server';

/** A Sunday. Steps and schedules are valid from it by default. */
const FIRST_DATE = '2026-03-01';

export function createStep(overrides: Partial<RoutineStep> = {}): RoutineStep {
  return {
    id: randomUUID(),
    productId: overrides.product?.id ?? null,
    product: null,
    text: 'Mist',
    action: 'leave-in',
    validFrom: FIRST_DATE,
    ...createRecurrence('daily'),
    ...overrides,
  };
}

export function createRoutine(overrides: Partial<Routine> = {}): Routine {
  return { id: randomUUID(), name: 'Morning', steps: [], createdAt: FIRST_DATE, ...overrides };
}

export function createWashSchedule(overrides: Partial<WashSchedule> = {}): WashSchedule {
  return {
    validFrom: FIRST_DATE,
    weekdays: [],
    everyNDays: null,
    startDate: null,
    isPaused: false,
    ...overrides,
  };
}

/** Returns a completion of `step` for each date of [firstDate, lastDate]. */
export function createCompletions(
  step: RoutineStep,
  firstDate: CalendarDate,
  lastDate = firstDate,
) {
  return Array.from({ length: countDaysBetween(firstDate, lastDate) + 1 }, (_, offset) => ({
    stepId: step.id,
    date: addDays(firstDate, offset),
  }));
}

/** `steps` is short for one routine that holds them. */
export type RoutineOptions = Partial<RoutineRecords> & { steps?: RoutineStep[] };

function createRecords({ steps, ...records }: RoutineOptions): RoutineRecords {
  return {
    routines: steps ? [createRoutine({ steps })] : [],
    archivedSteps: [],
    washSchedules: [],
    washDayOverrides: [],
    completions: [],
    ...records,
  };
}

export function createTimeline(options: RoutineOptions) {
  return buildTimeline(createRecords(options));
}

/** The routes serve the given records, and acknowledge every write. Only archived steps are added. */
export function createRoutineRoutes(options: RoutineOptions = {}): Routes {
  const records = createRecords(options);
  const archivedSteps: object[] = [...records.archivedSteps];
  const acknowledgeWrite = () => undefined;
  return {
    'GET /routines': () => ({ items: records.routines }),
    'GET /archived-steps': () => archivedSteps,
    'GET /wash-schedules': () => records.washSchedules,
    'GET /wash-day-overrides': () => records.washDayOverrides,
    'GET /completions': () =>
      records.completions.map(({ stepId, date }) => ({ stepId, dates: [date] })),
    'PUT /routines/{routineId}': ({ body }) => body.steps,
    'DELETE /routines/{routineId}': acknowledgeWrite,
    'POST /archived-steps': ({ body }) => void archivedSteps.push({ ...body, product: null }),
    'PUT /wash-schedules/{validFrom}': acknowledgeWrite,
    'PUT /wash-day-overrides/{date}': acknowledgeWrite,
    'DELETE /wash-day-overrides/{date}': acknowledgeWrite,
    'PUT /completions/{stepId}/{date}': acknowledgeWrite,
    'DELETE /completions/{stepId}/{date}': acknowledgeWrite,
  };
}
