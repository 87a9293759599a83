import type { IngredientFunction, ScoringItem, ScoringRuleId } from '@/api/schema';

import { calculatePoints } from './calculateScore';
import type { Label } from './explainScore';
import {
  findMatches,
  isAvoidCriterion,
  isUnknownItem,
  type AvoidCriterion,
  type ScoringModel,
} from './scoringModel';

export type IngredientFlag = 'green' | 'amber' | 'red' | 'grey';

type FlagReason =
  | { kind: 'avoided'; criterion: AvoidCriterion }
  | { kind: 'losesPoints' }
  | { kind: 'caution'; ingredientFunction: IngredientFunction }
  | { kind: 'relatedToAvoidedProtein' }
  | { kind: 'earnsPoints' }
  | { kind: 'neutral' }
  | { kind: 'unknown' };

export interface FlaggedItem<TItem = ScoringItem> {
  item: TItem;
  /** 1-based, or null for a may-contain item. */
  position: number | null;
  flag: IngredientFlag;
  reason: FlagReason;
  /** The weighted points from each rule that the item meets. */
  rulePoints: { ruleId: ScoringRuleId; points: number }[];
  /** The sum of `rulePoints`. It excludes avoid penalties, which belong to the product. */
  points: number;
}

/** Flags the ingredients in label order, followed by the may-contain items. */
export function flagIngredients<TItem extends ScoringItem>(
  label: Label<TItem>,
  model: ScoringModel,
): FlaggedItem<TItem>[] {
  return [
    ...label.ingredients.map((item, index) => flagItem(item, index, model)),
    ...label.mayContain.map((item) => flagItem(item, null, model)),
  ];
}

function flagItem<TItem extends ScoringItem>(
  item: TItem,
  index: number | null,
  model: ScoringModel,
): FlaggedItem<TItem> {
  const criteria = Array.from(findMatches([item], model).keys());
  const rulePoints = criteria.flatMap((criterion) =>
    criterion.kind === 'rule' && index !== null
      ? [{ ruleId: criterion.ruleId, points: calculatePoints(criterion, [index], model.rules) }]
      : [],
  );
  const points = rulePoints.reduce((total, rule) => total + rule.points, 0);
  return {
    item,
    position: index === null ? null : index + 1,
    rulePoints,
    points,
    ...selectFlag(item, points, criteria.find(isAvoidCriterion), model),
  };
}

function selectFlag(
  item: ScoringItem,
  points: number,
  criterion: AvoidCriterion | undefined,
  { rules, profile }: ScoringModel,
): { flag: IngredientFlag; reason: FlagReason } {
  if (criterion) return { flag: 'red', reason: { kind: 'avoided', criterion } };
  if (isUnknownItem(item)) return { flag: 'grey', reason: { kind: 'unknown' } };
  if (points <= rules.redFlagMaxPoints) return { flag: 'red', reason: { kind: 'losesPoints' } };
  if (points < 0) return { flag: 'amber', reason: { kind: 'losesPoints' } };

  const ingredientFunction = item.functions.find((name) => rules.cautionFunctions.includes(name));
  if (ingredientFunction) return { flag: 'amber', reason: { kind: 'caution', ingredientFunction } };
  if (item.functions.includes('amino-acid') && profile?.avoid.includes('protein')) {
    return { flag: 'amber', reason: { kind: 'relatedToAvoidedProtein' } };
  }
  return { flag: 'green', reason: { kind: points > 0 ? 'earnsPoints' : 'neutral' } };
}
