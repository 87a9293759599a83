import type { ScoringRule, ScoringRules, UnscoredReason } from '@/api/schema';
import type { IngredientFlag } from '@/domain/score/flagIngredients';

import { formatFunctions } from './ingredientNames';
import { ruleCopy } from './scoringRules';

export const howScoresWorkCopy = {
  title: 'How scores work',
  emphasis: 'scores',
  subtitle: 'Your hair profile and the ingredient list decide every score. Nothing else does.',
  rulesUnavailable: 'The scoring rules haven’t reached your phone yet. Check your connection.',
  scale: {
    overline: 'The scale',
    formatTitle: (baseScore: number) => `Every product starts at ${baseScore}`,
    message:
      'Ingredients that suit your hair add points. Those that work against it take points away.',
  },
  points: {
    title: 'What moves the score',
    detail: 'Points per ingredient',
    applicableRules: 'Applies to you',
    otherRules: 'For other hair',
    allRules: 'Every rule',
    noApplicableRules:
      'None of these rules applies to your profile, so only your avoid-list moves your scores.',
    formatRuleTitle: ({ functions }: ScoringRule) => formatFunctions(functions, ' or '),
    formatCondition: ({ id, profileField, profileValues }: ScoringRule) =>
      profileField === 'curlPattern' ? profileValues.join(', ') : ruleCopy[id].condition,
  },
  order: {
    title: 'Order matters',
    describeWeights: ({ leadingPositionCount }: ScoringRules) =>
      `A label lists ingredients from most to least, so the first ${leadingPositionCount} count for more than the rest.`,
    formatWeight: (weight: number) => `Points × ${weight}`,
  },
  avoidList: {
    title: 'Your avoid-list',
    describePenalty: (penalty: number) =>
      `Each entry that a product contains costs ${penalty} points, and marks it Avoid whatever its number.`,
    describeCap: (groupName: string, scoreCap: number) =>
      `If you avoid ${groupName.toLowerCase()}, a product with them scores ${scoreCap} at most.`,
    selectedEntries: 'You avoid',
    availableEntries: 'You can add',
    customTerm: 'Any ingredient by name',
  },
  flags: {
    title: 'Ingredient flags',
    describeFlags: ({ redFlagMaxPoints, cautionFunctions }: ScoringRules) =>
      ({
        green: 'Good or neutral for your hair',
        amber: `Costs a few points, or is worth knowing about: ${formatFunctions(cautionFunctions).toLowerCase()}`,
        red: `On your avoid-list, or costs ${-redFlagMaxPoints} points or more`,
        grey: 'Not in our dictionary, so it earns and loses nothing',
      }) satisfies Record<IngredientFlag, string>,
  },
  unscored: {
    title: 'When there’s no score',
    hints: {
      'ingredients-unknown': 'We don’t have its ingredient list',
      'incomplete-label': 'We recognize fewer than half of the names, or only water',
      'chemical-treatment': 'A dye, bleach, perm or relaxer',
    } satisfies Record<UnscoredReason, string>,
  },
  disclaimer:
    'A score is a guide, not an allergy check or medical advice. Formulas change, so read your own bottle too.',
};
