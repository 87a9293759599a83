import { z } from 'zod';

import { unwrapData } from '@/api/client';
import { productReferenceSchema } from '@/api/recordSchemas';
import {
  stepActionValues,
  stepFrequencyValues,
  type ArchivedStep,
  type Routine,
  type RoutineStep,
  type WashDayOverride,
  type WashSchedule,
} from '@/api/schema';
import { routinesCopy } from '@/copy/routines';
import { getMonthStart } from '@/domain/calendarDate';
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

export function createRoutineCollections(scope: AccountScope) {
  return {
    routines: addRoutineCollection(scope),
    archivedSteps: addArchivedStepCollection(scope),
    washSchedules: addWashScheduleCollection(scope),
    washDayOverrides: addOverrideCollection(scope),
    completions: addCompletionCollection(scope),
  };
}

export type RoutineCollections = ReturnType<typeof createRoutineCollections>;

export function getCompletionId({ stepId, date }: StepCompletion): string {
  return `${stepId}/${date}`;
}

function addRoutineCollection({ api, addCollection }: AccountScope) {
  return addCollection<Routine>({
    name: 'routines',
    version: 1,
    schema: z.object({
      id: z.string(),
      name: z.string(),
      steps: z.array(stepSchema),
      createdAt: z.string(),
    }),
    getId: ({ id }) => id,
    describeRecord: ({ name }) => copy.describeRoutine(name),
    fetchRecords: async () => (await unwrapData(api.GET('/routines'))).items,
    async sendSave(routine) {
      const body = { name: routine.name, steps: routine.steps.map(omitProduct) };
      await api.PUT('/routines/{routineId}', { params: { path: { routineId: routine.id } }, body });
      return routine;
    },
    sendDelete: ({ id }) =>
      api.DELETE('/routines/{routineId}', { params: { path: { routineId: id } } }),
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
