import type {
  CurlPattern,
  Density,
  HairProfile,
  IngredientFunction,
  Thickness,
} from '@/api/schema';
import { isAvoidCriterion, type Criterion, type ScoringModel } from '@/domain/score/scoringModel';

export const CURL_FAMILIES = ['wavy', 'curly', 'coily'] as const;

export type CurlFamily = (typeof CURL_FAMILIES)[number];
export type ProductWeight = 'light' | 'medium' | 'rich';

const PRODUCT_WEIGHTS: Record<Thickness, Record<Density, ProductWeight>> = {
  fine: { low: 'light', medium: 'light', high: 'medium' },
  medium: { low: 'light', medium: 'medium', high: 'rich' },
  coarse: { low: 'medium', medium: 'rich', high: 'rich' },
};

export function getCurlFamily(pattern: CurlPattern): CurlFamily {
  if (pattern.startsWith('2')) return 'wavy';
  return pattern.startsWith('3') ? 'curly' : 'coily';
}

/** Returns the heaviest kind of product that suits the hair. Rich ones build up at low porosity. */
export function getProductWeight({ thickness, density, porosity }: HairProfile): ProductWeight {
  const weight = PRODUCT_WEIGHTS[thickness][density];
  return weight === 'rich' && porosity === 'low' ? 'medium' : weight;
}

/** Returns the functions that earn and that cost points, except those on the avoid-list. */
export function listScoredFunctions({ criteriaByFunction }: ScoringModel) {
  const positiveFunctions: IngredientFunction[] = [];
  const negativeFunctions: IngredientFunction[] = [];
  for (const [ingredientFunction, criteria] of criteriaByFunction) {
    if (criteria.some(isAvoidCriterion)) continue;
    const points = sumRulePoints(criteria);
    if (points > 0) positiveFunctions.push(ingredientFunction);
    if (points < 0) negativeFunctions.push(ingredientFunction);
  }
  return { positiveFunctions, negativeFunctions };
}

function sumRulePoints(criteria: Criterion[]): number {
  return criteria
    .filter((criterion) => criterion.kind === 'rule')
    .reduce((total, { points }) => total + points, 0);
}
