import type { IngredientFunction } from '@/api/schema';
import type { FlaggedItem } from '@/domain/score/flagIngredients';

import { getAvoidEntryName, isSulfonateViolation } from './avoidWarnings';
import { ingredientsCopy } from './ingredients';

const DEFAULT_CAUTION = 'Some people with textured hair prefer to limit it.';

const CAUTIONS_BY_FUNCTION: Partial<Record<IngredientFunction, string>> = {
  'surfactant-harsh': 'Good for an occasional deep clean. Used often, it can leave curls dry.',
  'drying-alcohol': 'Near the top of a list it can leave curls dry. Lower down it matters less.',
  'silicone-insoluble': 'Fine if you shampoo regularly. It can build up if you only co-wash.',
  fragrance: 'Most people are fine with it. Some sensitive scalps prefer to go without.',
};

/** Says what a flag means for the reader. Without `hasScore`, it does not speak of points. */
export function describeFlag({ item, flag, reason }: FlaggedItem, hasScore: boolean) {
  switch (reason.kind) {
    case 'avoided':
      return {
        title: 'On your avoid-list',
        message: isSulfonateViolation(reason.criterion, [item])
          ? 'You avoid sulfates. This isn’t one, but it cleans just as strongly.'
          : `You asked us to watch for ${getAvoidEntryName(reason.criterion)}.`,
      };
    case 'losesPoints':
      return {
        title: flag === 'red' ? 'Not for your hair' : 'One to watch',
        message: 'It tends not to suit hair like yours.',
      };
    case 'caution':
      return {
        title: 'One to watch',
        message: CAUTIONS_BY_FUNCTION[reason.ingredientFunction] ?? DEFAULT_CAUTION,
      };
    case 'relatedToAvoidedProtein':
      return {
        title: 'One to watch',
        message: 'You avoid protein. This is one of its building blocks, and is usually gentler.',
      };
    case 'earnsPoints':
      return { title: 'Good for your hair', message: 'It suits your profile.' };
    case 'neutral':
      return describeNeutralFlag(item.functions, hasScore);
    case 'unknown':
      return {
        title: ingredientsCopy.notRecognized,
        message:
          'It isn’t in our dictionary, so we can’t say what it does. It may be a brand’s own name or a typo.',
      };
  }
}

function describeNeutralFlag(functions: readonly IngredientFunction[], hasScore: boolean) {
  if (functions.includes('chemical-treatment')) {
    return {
      title: 'Outside our scoring',
      message: 'It changes hair chemically, which is why this product has no score.',
    };
  }
  return hasScore
    ? { title: 'Fine for you', message: 'It doesn’t move your score either way.' }
    : { title: 'Not flagged', message: 'It isn’t a common concern for textured hair.' };
}
