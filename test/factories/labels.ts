import type { IngredientFunction, LabelAnalysis, LabelItem } from '@/api/schema';
import { extractMatchWords } from '@/domain/score/matchWords';

const FUNCTIONS_BY_NAME = {
  Water: ['solvent'],
  'Shea Butter': ['butter', 'emollient'],
  'Coconut Oil': ['oil', 'emollient'],
  Glycerin: ['humectant'],
  Honey: ['humectant'],
  Panthenol: ['humectant'],
  'Cetyl Alcohol': ['fatty-alcohol', 'emollient'],
  'Hydrolyzed Keratin': ['protein'],
  Arginine: ['amino-acid'],
  'Sodium Laureth Sulfate': ['surfactant-harsh'],
  Dimethicone: ['silicone-insoluble'],
  Amodimethicone: ['silicone-insoluble'],
  'Alcohol Denat.': ['drying-alcohol'],
  Parfum: ['fragrance'],
} satisfies Record<string, IngredientFunction[]>;

export type IngredientName = keyof typeof FUNCTIONS_BY_NAME;

export function createIngredient(overrides: Partial<LabelItem> = {}): LabelItem {
  const name = overrides.name ?? 'Water';
  return {
    name,
    inciName: name,
    commonName: null,
    explanation: `What ${name} does on hair.`,
    functions: ['solvent'],
    matchWords: extractMatchWords(name),
    matchKind: 'exact',
    ...overrides,
  };
}

export function createUnknownIngredient(name = 'Mystery Complex'): LabelItem {
  const unknownFields = { inciName: null, explanation: null, matchKind: 'unknown' } as const;
  return createIngredient({ name, functions: [], ...unknownFields });
}

/** Returns common ingredients with their real functions: `createIngredients('Water', 'Honey')`. */
export function createIngredients(...names: IngredientName[]): LabelItem[] {
  return names.map((name) => createIngredient({ name, functions: FUNCTIONS_BY_NAME[name] }));
}

export function createNeutralIngredients(count: number): LabelItem[] {
  return Array.from({ length: count }, (_, index) =>
    createIngredient({ name: `Solvent ${index + 1}` }),
  );
}

export function createLabel(
  ingredients = createIngredients('Water', 'Glycerin'),
  overrides: Partial<LabelAnalysis> = {},
): LabelAnalysis {
  return {
    ingredients,
    mayContain: [],
    unscoredReason: null,
    claimChecks: [],
    goalChecks: [],
    ...overrides,
  };
}
