import { z } from 'zod';

import { unwrapData } from '@/api/client';
import { productReferenceSchema } from '@/api/recordSchemas';
import {
  stepActionValues,
  stepFrequencyValues,
  type ArchivedStep,
  type Routine,
  type RoutineInput,
  type RoutineStep,
  type WashDayOverride,
  type WashSchedule,
} from '@/api/schema';
import { routinesCopy } from '@/copy/routines';
import { getMonthStart, toCalendarDate } from '@/domain/calendarDate';
import type { StepCompletion } from '@/domain/routines/timeline';
import type { AccountScope } from '@/sync/accountScope';

const copy = routinesCopy.changes;

const stepSchema = z.object({
  id: z.string(),
  productId: z.string().nullable(),
  product: productReferenceSchema.nullable(),
  text: z.string(),
  action: z.enum(stepActionValues),
  frequency: z.enum(stepFrequencyValues),
  weekday: z.number().nullable(),
  everyNDays: z.number().nullable(),
  startDate: z.string().nullable(),
  validFrom: z.string(),
}) satisfies z.ZodType<RoutineStep>;

/** `stepEditDates` is present from an edit of the steps until the server acknowledges it. */
export type StoredRoutine = Routine & Pick<RoutineInput, 'stepEditDates'>;

export function createRoutineCollections(scope: AccountScope) {
  const archivedSteps = addArchivedStepCollection(scope);
  return {
    routines: addRoutineCollection(scope, archivedSteps.refreshRecords),
    archivedSteps,
    washSchedules: addWashScheduleCollection(scope),
    washDayOverrides: addOverrideCollection(scope),
    completions: addCompletionCollection(scope),
  };
}

export type RoutineCollections = ReturnType<typeof createRoutineCollections>;

export function getCompletionId({ stepId, date }: StepCompletion): string {
  return `${stepId}/${date}`;
}

function addRoutineCollection(
  { api, addCollection }: AccountScope,
  refreshArchivedSteps: () => Promise<void>,
) {
  async function putRoutine({ stepEditDates, ...routine }: StoredRoutine): Promise<Routine> {
    const { id: routineId, name, steps } = routine;
    const today = toCalendarDate(new Date());
    const body = { name, steps: steps.map(omitProduct), stepEditDates, today };
    const savedSteps = await unwrapData(
      api.PUT('/routines/{routineId}', { params: { path: { routineId } }, body }),
    );
    // If this copy was outdated, the server has archived versions and changed start dates.
    void refreshArchivedSteps();
    return { ...routine, steps: steps.map((step, index) => ({ ...step, ...savedSteps[index] })) };
  }

  return addCollection<StoredRoutine>({
    name: 'routines',
    version: 1,
    schema: z.object({
      id: z.string(),
      name: z.string(),
      steps: z.array(stepSchema),
      createdAt: z.string(),
      stepEditDates: z.record(z.string(), z.string()).optional(),
    }),
    getId: ({ id }) => id,
    describeRecord: ({ name }) => copy.describeRoutine(name),
    fetchRecords: async () => (await unwrapData(api.GET('/routines'))).items,
    sendSave: putRoutine,
    async sendDelete(routine) {
      // Removing the steps archives them, so that their past days outlive the routine.
      await putRoutine({ ...routine, steps: [] });
      await api.DELETE('/routines/{routineId}', { params: { path: { routineId: routine.id } } });
    },
  });
}

function addArchivedStepCollection({ api, addCollection }: AccountScope) {
  return addCollection<ArchivedStep>({
    name: 'archivedSteps',
    version: 1,
    schema: stepSchema.extend({
      validTo: z.string(),
      routineId: z.string(),
      routineName: z.string(),
      order: z.number(),
    }),
    getId: ({ id, validFrom }) => `${id}/${validFrom}`,
    getPartitionKey: ({ routineId, validTo }) => `${routineId}/${getMonthStart(validTo)}`,
    describeRecord: ({ routineName }) => copy.describeArchivedStep(routineName),
    fetchRecords: () => unwrapData(api.GET('/archived-steps')),
    async sendSave(step) {
      await api.POST('/archived-steps', { body: omitProduct(step) });
      return step;
    },
  });
}

function addWashScheduleCollection({ api, addCollection }: AccountScope) {
  return addCollection<WashSchedule>({
    name: 'washSchedules',
    version: 1,
    schema: z.object({
      validFrom: z.string(),
      weekdays: z.array(z.number()),
      everyNDays: z.number().nullable(),
      startDate: z.string().nullable(),
      isPaused: z.boolean(),
    }),
    getId: ({ validFrom }) => validFrom,
    getPartitionKey: ({ validFrom }) => getMonthStart(validFrom),
    describeRecord: () => copy.washSchedule,
    fetchRecords: () => unwrapData(api.GET('/wash-schedules')),
    async sendSave(schedule) {
      const { validFrom, ...body } = schedule;
      await api.PUT('/wash-schedules/{validFrom}', { params: { path: { validFrom } }, body });
      return schedule;
    },
  });
}

function addOverrideCollection({ api, addCollection }: AccountScope) {
  return addCollection<WashDayOverride>({
    name: 'washDayOverrides',
    version: 1,
    schema: z.object({ date: z.string(), isWashDay: z.boolean() }),
    getId: ({ date }) => date,
    getPartitionKey: ({ date }) => getMonthStart(date),
    describeRecord: ({ date }) => copy.describeOverride(date),
    fetchRecords: () => unwrapData(api.GET('/wash-day-overrides')),
    async sendSave(override) {
      const { date, ...body } = override;
      await api.PUT('/wash-day-overrides/{date}', { params: { path: { date } }, body });
      return override;
    },
    sendDelete: ({ date }) =>
      api.DELETE('/wash-day-overrides/{date}', { params: { path: { date } } }),
  });
}

function addCompletionCollection({ api, addCollection }: AccountScope) {
  return addCollection<StepCompletion>({
    name: 'completions',
    version: 1,
    schema: z.object({ stepId: z.string(), date: z.string() }),
    getId: getCompletionId,
    getPartitionKey: ({ date }) => getMonthStart(date),
    describeRecord: ({ date }) => copy.describeCompletion(date),
    async fetchRecords() {
      const completions = await unwrapData(api.GET('/completions'));
      return completions.flatMap(({ stepId, dates }) => dates.map((date) => ({ stepId, date })));
    },
    async sendSave(completion) {
      await api.PUT('/completions/{stepId}/{date}', { params: { path: completion } });
      return completion;
    },
    sendDelete: (completion) =>
      api.DELETE('/completions/{stepId}/{date}', { params: { path: completion } }),
  });
}

function omitProduct<TStep extends RoutineStep>({ product: _product, ...input }: TStep) {
  return input;
}
