import type { FlaggedItem, IngredientFlag } from './flagIngredients';

/** In display order. */
export const INGREDIENT_FLAGS: readonly IngredientFlag[] = ['green', 'amber', 'red', 'grey'];

export function countFlags(items: readonly FlaggedItem[]): Record<IngredientFlag, number> {
  const counts = { green: 0, amber: 0, red: 0, grey: 0 };
  for (const { flag } of items) counts[flag] += 1;
  return counts;
}
