import { INPUT_LIMITS } from '@/api/limits';

export const MAX_ROUTINE_COUNT = INPUT_LIMITS.RoutineList.items.maxItems;
export const MAX_STEP_COUNT = INPUT_LIMITS.RoutineInput.steps.maxItems;
export const INTERVAL_LIMITS = INPUT_LIMITS.RoutineStepInput.everyNDays;
