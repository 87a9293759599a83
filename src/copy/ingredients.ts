import type { IngredientFunction, LabelItem } from '@/api/schema';
import type { IngredientFlag } from '@/domain/score/flagIngredients';

import { formatCount } from './format';

export const functionLabels: Record<IngredientFunction, string> = {
  humectant: 'Humectant',
  emollient: 'Emollient',
  protein: 'Protein',
  'surfactant-harsh': 'Strong cleanser',
  'surfactant-mild': 'Mild cleanser',
  'silicone-insoluble': 'Insoluble silicone',
  'silicone-soluble': 'Soluble silicone',
  'drying-alcohol': 'Drying alcohol',
  'fatty-alcohol': 'Fatty alcohol',
  fragrance: 'Fragrance',
  butter: 'Butter',
  oil: 'Oil',
  preservative: 'Preservative',
  solvent: 'Solvent',
  'conditioning-agent': 'Conditioning agent',
  'film-former': 'Film former',
  thickener: 'Thickener',
  emulsifier: 'Emulsifier',
  wax: 'Wax',
  'ph-adjuster': 'pH adjuster',
  chelator: 'Chelator',
  antioxidant: 'Antioxidant',
  'botanical-extract': 'Plant extract',
  'amino-acid': 'Amino acid',
  ceramide: 'Ceramide',
  'bond-builder': 'Bond builder',
  vitamin: 'Vitamin',
  mineral: 'Mineral',
  absorbent: 'Absorbent',
  opacifier: 'Opacifier',
  stabilizer: 'Stabilizer',
  'scalp-active': 'Scalp active',
  colorant: 'Colorant',
  'uv-filter': 'UV filter',
  propellant: 'Propellant',
  'chemical-treatment': 'Chemical treatment',
};

export const ingredientsCopy = {
  title: 'What’s really inside',
  formatTotal: (count: number) => formatCount(count, 'ingredient'),
  showAll: (count: number) => `Show all ${count} ingredients`,
  scoredGroups: { leading: 'First five · count in full', trailing: 'The rest · count half' },
  unscoredGroups: { leading: 'First five · most of the bottle', trailing: 'The rest' },
  mayContain: 'May contain',
  mayContainHint: 'Not in every bottle, so these earn no points.',
  notRecognized: 'Not recognized',
  unknownIngredient: 'Unknown ingredient',
  formatReadAs: (inciName: string) => `Read as ${inciName}`,
  formatPrintedName: (name: string) => `On the label: ${name}`,
  whatItDoes: 'What it does',
  forYou: 'For your hair',
  goodToKnow: 'Good to know',
};

/** Returns "11 fine for you · 2 to watch · 1 unknown". */
export function describeFlagCounts(counts: Record<IngredientFlag, number>, hasScore: boolean) {
  return [
    counts.green > 0 && `${counts.green} ${hasScore ? 'fine for you' : 'not flagged'}`,
    counts.amber > 0 && `${counts.amber} to watch`,
    counts.red > 0 && `${counts.red} not for you`,
    counts.grey > 0 && `${counts.grey} unknown`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Says how a name that is not in the dictionary as printed was matched. */
export function describeInexactMatch({ name, inciName, matchKind }: LabelItem): string | null {
  if (matchKind === 'misspelling' && inciName) {
    return `The label says “${name}”, which we read as ${inciName}.`;
  }
  if (matchKind === 'misspelling' || matchKind === 'inferred') {
    return 'This one isn’t in our dictionary yet, so we went by the pattern of its name.';
  }
  return null;
}
