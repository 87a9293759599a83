import {
  productCategoryValues,
  stepActionValues,
  type ProductCategory,
  type ProductReference,
  type Routine,
  type StepAction,
} from '@/api/schema';

import { createRecurrence } from './recurrence';
import { insertStep, upsertStep, type StepDraft } from './stepChanges';

export const ACTIONS_BY_CATEGORY: Record<ProductCategory, StepAction> = {
  shampoo: 'cleanse',
  cowash: 'cleanse',
  conditioner: 'condition',
  mask: 'treat',
  'leave-in': 'leave-in',
  cream: 'style',
  gel: 'style',
  oil: 'seal',
  other: 'treat',
};

/** No routine needs a product of the category `other`. */
const ROUTINE_CATEGORIES = productCategoryValues.filter((category) => category !== 'other');

export function hasProduct(steps: readonly StepDraft[], product: ProductReference): boolean {
  return steps.some(({ productId }) => productId === product.id);
}

/** Returns the first step that has the action of `product` and no product yet. */
export function findUnassignedStep(steps: readonly StepDraft[], product: ProductReference) {
  const action = ACTIONS_BY_CATEGORY[product.category];
  return steps.find((step) => step.action === action && step.productId === null);
}

/**
 * Assigns `product` to an unassigned step. Without one, inserts a step with `newStepId` in the
 * usual order of actions, which recurs like the first of `steps`. Is idempotent.
 */
export function addProductToSteps(
  steps: readonly StepDraft[],
  product: ProductReference,
  newStepId: string,
): StepDraft[] {
  if (hasProduct(steps, product)) return [...steps];
  const productFields = { product, productId: product.id };
  const unassignedStep = findUnassignedStep(steps, product);
  if (unassignedStep) return upsertStep(steps, { ...unassignedStep, ...productFields });

  const action = ACTIONS_BY_CATEGORY[product.category];
  const { frequency, weekday, everyNDays, startDate } = steps[0] ?? createRecurrence('wash-day');
  const recurrence = { frequency, weekday, everyNDays, startDate };
  const newStep = { id: newStepId, action, text: '', ...productFields, ...recurrence };
  const laterIndex = steps.findIndex(
    (step) => stepActionValues.indexOf(step.action) > stepActionValues.indexOf(action),
  );
  return insertStep(steps, newStep, laterIndex === -1 ? steps.length : laterIndex);
}

export function listRoutineProducts(routines: readonly Routine[]): ProductReference[] {
  return routines.flatMap(({ steps }) => steps.flatMap(({ product }) => product ?? []));
}

/** Returns the categories of which no routine has a product. Is empty without a routine. */
export function listMissingCategories(routines: readonly Routine[]): ProductCategory[] {
  if (routines.length === 0) return [];
  const usedCategories = new Set(listRoutineProducts(routines).map(({ category }) => category));
  return ROUTINE_CATEGORIES.filter((category) => !usedCategories.has(category));
}

export interface SuggestionTarget {
  /** What the routines lack for the actions of `categories`. */
  missing: 'step' | 'product';
  categories: ProductCategory[];
}

/** Prefers the actions that have no step to those whose steps have no product. */
export function findSuggestionTarget(routines: readonly Routine[]): SuggestionTarget | undefined {
  const steps = routines.flatMap((routine) => routine.steps);
  const assignedSteps = steps.filter(({ productId }) => productId !== null);
  const targets: SuggestionTarget[] = [
    { missing: 'step', categories: listCategoriesOfOtherActions(steps) },
    { missing: 'product', categories: listCategoriesOfOtherActions(assignedSteps) },
  ];
  return targets.find(({ categories }) => categories.length > 0);
}

function listCategoriesOfOtherActions(steps: readonly StepDraft[]): ProductCategory[] {
  const actions = new Set(steps.map(({ action }) => action));
  return ROUTINE_CATEGORIES.filter((category) => !actions.has(ACTIONS_BY_CATEGORY[category]));
}
