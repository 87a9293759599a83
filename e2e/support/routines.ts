import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { RoutineStep, WashSchedule } from '@/api/schema';
import { getPastDate } from '@test/factories/dates';
import { createStep, createWashSchedule } from '@test/factories/routines';

import { readData, type Account } from './accounts';

interface RoutineOptions {
  /** The id of a routine to replace. */
  routineId?: string;
  name?: string;
  steps?: Partial<RoutineStep>[];
}

/** Steps are daily and valid from today by default. Returns their ids. */
export async function createRoutine(
  { api }: Account,
  { routineId = randomUUID(), name = 'Wash day', steps = [{}] }: RoutineOptions = {},
): Promise<string[]> {
  const validFrom = getPastDate(0);
  const savedSteps = steps.map((step) => createStep({ validFrom, ...step }));
  const stepEditDates = Object.fromEntries(savedSteps.map((step) => [step.id, step.validFrom]));
  const body = { name, steps: savedSteps, stepEditDates, today: validFrom };
  await api.PUT('/routines/{routineId}', { params: { path: { routineId } }, body });
  return body.steps.map(({ id }) => id);
}

/** By default, today and every seventh day after it are wash days. */
export async function saveWashSchedule({ api }: Account, overrides: Partial<WashSchedule> = {}) {
  const validFrom = getPastDate(0);
  const body = createWashSchedule({ everyNDays: 7, startDate: validFrom, ...overrides });
  await api.PUT('/wash-schedules/{validFrom}', { params: { path: { validFrom } }, body });
}

export async function fetchRoutines({ api }: Account) {
  return (await readData(api.GET('/routines'))).items;
}

export function getRoutineTab(page: Page) {
  return page.getByRole('tab', { name: 'Routine' });
}
