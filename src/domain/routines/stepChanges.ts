import type { ArchivedStep, Routine, RoutineStep } from '@/api/schema';

import { getLaterDate, type CalendarDate } from '../calendarDate';

/** A step as the member edits it. Saving it assigns its version. */
export type StepDraft = Omit<RoutineStep, 'validFrom'>;

const VERSIONED_FIELDS = [
  'productId',
  'text',
  'action',
  'frequency',
  'weekday',
  'everyNDays',
  'startDate',
] as const;

/**
 * Replaces the steps of `routine` with `drafts` from `today` on. Returns its new steps, and the
 * versions that end. A version that applied to no past day is dropped instead, so a step adds at
 * most one archived version a day.
 */
export function applyStepChanges(
  routine: Routine,
  drafts: readonly StepDraft[],
  today: CalendarDate,
): { steps: RoutineStep[]; archivedSteps: ArchivedStep[] } {
  const steps = drafts.map((draft) => {
    const previousStep = routine.steps.find(({ id }) => id === draft.id);
    if (!previousStep) return { ...draft, validFrom: today };
    if (VERSIONED_FIELDS.every((field) => draft[field] === previousStep[field])) {
      return previousStep;
    }
    // After a westward time zone change, the previous version can start after `today`.
    return { ...draft, validFrom: getLaterDate(today, previousStep.validFrom) };
  });

  const archivedSteps = routine.steps.flatMap((step, order) =>
    steps.includes(step) || step.validFrom >= today
      ? []
      : { ...step, validTo: today, routineId: routine.id, routineName: routine.name, order },
  );
  return { steps, archivedSteps };
}

/** Returns the ids of the steps that `applyStepChanges` added, changed or removed. */
export function listEditedStepIds(previousSteps: RoutineStep[], steps: RoutineStep[]): string[] {
  return [...previousSteps, ...steps]
    .filter((step) => previousSteps.includes(step) !== steps.includes(step))
    .map(({ id }) => id);
}

/** Returns `steps` with `step` at `index`, whether or not they held a step with its id. */
export function insertStep(steps: readonly StepDraft[], step: StepDraft, index: number) {
  const otherSteps = removeStep(steps, step.id);
  return [...otherSteps.slice(0, index), step, ...otherSteps.slice(index)];
}

export function moveStep(steps: readonly StepDraft[], stepId: string, index: number): StepDraft[] {
  const step = steps.find(({ id }) => id === stepId);
  return step ? insertStep(steps, step, index) : [...steps];
}

/** Replaces the step that has the id of `step`, or appends `step`. */
export function upsertStep(steps: readonly StepDraft[], step: StepDraft): StepDraft[] {
  const index = steps.findIndex(({ id }) => id === step.id);
  return insertStep(steps, step, index === -1 ? steps.length : index);
}

export function removeStep(steps: readonly StepDraft[], stepId: string): StepDraft[] {
  return steps.filter(({ id }) => id !== stepId);
}
