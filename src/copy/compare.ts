import type { HairProfile } from '@/api/schema';
import { MAX_COMPARE_COUNT, type ComparisonOutcome } from '@/domain/comparison';
import type { IngredientFlag } from '@/domain/score/flagIngredients';

import { formatCount, joinWords } from './format';
import { summarizeScore } from './score';

const ADD_LABELS = ['Add a product', 'Add a second', 'Add a third', 'Add a fourth'];
const PRICE_TIER_LABELS = ['Budget', 'Mid-range', 'Premium'];

export const compareCopy = {
  compare: 'Compare',
  addToCompare: 'Add to Compare',
  added: 'Added',
  addedToCompare: 'Added to Compare',
  removeHint: 'Removes it from Compare',
  formatAdded: (count: number) => `${count} of ${MAX_COMPARE_COUNT} in Compare`,
  limitReached: `You can compare up to ${MAX_COMPARE_COUNT} products. Remove one to add another.`,
  removed: 'Removed from Compare',
  view: 'View',
  formatOpen: (count: number) => `Compare ${formatCount(count, 'product')}`,

  title: 'Side by side',
  getAddLabel: (productCount: number) => ADD_LABELS[productCount] ?? 'Add another',
  fullCount: `${MAX_COMPARE_COUNT} of ${MAX_COMPARE_COUNT}`,
  describeRemove: (name: string) => `Remove ${name} from Compare`,
  clear: 'Clear all',
  cleared: 'Compare cleared',
  offline: 'You’re offline. Showing saved copies.',
  emptySlot: 'Pick another',
  empty: {
    title: 'Torn between two?',
    emphasis: 'two',
    message: `Put up to ${MAX_COMPARE_COUNT} products side by side, and see which suits your hair best.`,
  },
  unavailable: {
    notFound: 'One product is no longer in the catalog.',
    offline: 'One product isn’t saved on your phone. It will load once you’re back online.',
    failed: 'One product didn’t load',
    remove: 'Remove it',
  },
  rows: {
    score: 'Your score',
    flags: 'Ingredient flags',
    avoided: 'You avoid',
    price: 'Price',
    reviews: 'Reviews',
  },
  best: 'Best',
  none: 'None',
  noneFound: 'None found',
  formatUnknownCount: (count: number) => `${count} not recognized`,
  unknown: 'Unknown',
  getPriceTierLabel: (priceTier: number | null) =>
    PRICE_TIER_LABELS[(priceTier ?? 0) - 1] ?? 'Not listed',
  describeFlagCounts: ({ green, amber, red, grey }: Record<IngredientFlag, number>) =>
    `${green} green, ${amber} amber, ${red} red, ${grey} not recognized`,
  ingredientsTitle: 'First five ingredients',
  formatAvoidedNames: (names: string) => `You avoid: ${names}`,
};

export function describeOutcome(outcome: ComparisonOutcome, profile: HairProfile) {
  const hair = `your ${profile.curlPattern} hair`;
  if (outcome.kind === 'noneEligible') {
    const message = 'Each of these has an avoid warning or no score.';
    return { overline: `For ${hair}`, title: 'We’d keep looking', message };
  }
  if (outcome.kind === 'tie') {
    const names = joinWords(outcome.products.map(({ name }) => name));
    const message = `${names} each score ${outcome.score}.`;
    return { overline: `For ${hair}`, title: 'It’s a tie', message };
  }

  const { product, explanation, margin } = outcome;
  const comparison =
    margin === null
      ? 'The only one with a score and no avoid warning.'
      : `${formatCount(margin, 'point')} ahead.`;
  return {
    overline: `${explanation.matchLevel === 'poor' ? 'Closest' : 'Best'} for ${hair}`,
    title: product.name,
    message: `${comparison} ${summarizeScore(explanation, profile).summary}`,
  };
}
