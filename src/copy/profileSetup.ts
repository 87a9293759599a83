import { INPUT_LIMITS } from '@/api/limits';
import type {
  AvoidGroup,
  AvoidTermPreview,
  CurlPattern,
  Density,
  Goal,
  Porosity,
  Scalp,
  Thickness,
} from '@/api/schema';
import type { CurlFamily } from '@/domain/profile/analysis';
import type { AvoidTermError } from '@/domain/profile/avoidTerms';
import type { ProfileStep } from '@/domain/profile/steps';

import { formatCount } from './format';

const { goals, customAvoid } = INPUT_LIMITS.HairProfile;

export const profileSetupCopy = {
  formatStep: (stepNumber: number, stepCount: number) => `Step ${stepNumber} of ${stepCount}`,
  progress: 'Profile progress',
  later: 'Later',
  next: 'Continue',
  finish: 'Save my profile',
  summaryTitle: 'Meet your curlprint',
  summaryEmphasis: 'curlprint',
  summarySubtitle: 'Every score is now made for this hair. You can change any answer in Me.',
  done: 'Let’s go',
};

export const profileStepCopy: Record<
  ProfileStep,
  { title: string; emphasis: string; message: string }
> = {
  curlPattern: {
    title: 'What’s your curl pattern?',
    emphasis: 'curl pattern',
    message: 'Pick the closest to your hair, dry and product-free.',
  },
  porosity: {
    title: 'What’s your porosity?',
    emphasis: 'porosity',
    message: 'It’s how easily your hair takes in water.',
  },
  hairAndScalp: {
    title: 'A closer look',
    emphasis: 'closer',
    message: 'How much hair you have, and how it feels.',
  },
  goals: {
    title: 'What are your goals?',
    emphasis: 'goals',
    message: `Pick up to ${goals.maxItems} that matter most right now.`,
  },
  avoid: {
    title: 'Anything to avoid?',
    emphasis: 'avoid',
    message: 'Optional. We’ll flag it on every label.',
  },
};

export const profileErrors = {
  curlPattern: 'Pick your curl pattern to go on.',
  porosity: 'Pick your porosity, or take the quiz.',
  density: 'Pick your density to go on.',
  thickness: 'Pick your strand thickness to go on.',
  scalp: 'Pick your scalp type to go on.',
  noGoal: 'Pick at least one goal.',
  tooManyGoals: `You can have up to ${goals.maxItems} goals. Uncheck one first.`,
};

export const curlFamilyLabels: Record<CurlFamily, string> = {
  wavy: 'Wavy',
  curly: 'Curly',
  coily: 'Coily and kinky',
};

export const curlPatternHints: Record<CurlPattern, string> = {
  '2A': 'Soft bends',
  '2B': 'S-waves',
  '2C': 'Deep waves',
  '3A': 'Big loops',
  '3B': 'Ringlets',
  '3C': 'Tight curls',
  '4A': 'Small coils',
  '4B': 'Zigzags',
  '4C': 'Tight kinks',
};

export const porosityHints: Record<Porosity, string> = {
  low: 'Water beads up, and drying is slow',
  medium: 'Gets wet easily, stays soft for days',
  high: 'Soaks up water, then dries out fast',
};

export const hairAndScalpCopy = {
  density: { title: 'Density', detail: 'Does your scalp show?' },
  thickness: { title: 'Strand thickness', detail: 'Feel a single hair' },
  scalp: { title: 'Scalp', detail: 'Between washes' },
};

export const densityHints: Record<Density, string> = {
  low: 'Scalp shows easily',
  medium: 'Shows when parted',
  high: 'Hard to see, even parted',
};

export const thicknessHints: Record<Thickness, string> = {
  fine: 'Silky, barely there',
  medium: 'Like sewing thread',
  coarse: 'Strong, almost wiry',
};

export const scalpHints: Record<Scalp, string> = {
  dry: 'Tight, itchy or flaky',
  balanced: 'Still feels just fine',
  oily: 'Roots look greasy',
};

export const goalHints: Record<Goal, string> = {
  moisture: 'Softer hair that stays hydrated',
  definition: 'A clear pattern that holds its shape',
  growth: 'Keeping the length you grow',
  'frizz-control': 'Smoother hair in any weather',
  volume: 'More lift and fullness',
  repair: 'Strength after heat or color',
};

export const avoidGroupHints: Record<AvoidGroup, string> = {
  sulfates: 'Strong cleansers that can strip oils',
  silicones: 'Coatings that can build up',
  fragrance: 'Perfume and essential oils',
  protein: 'Can leave some hair feeling stiff',
  'drying-alcohols': 'Quick-drying, unlike fatty alcohols',
};

const avoidTermErrors: Record<AvoidTermError, string> = {
  noWords: 'Type an ingredient’s name, like coconut.',
  tooLong: `Keep each name to ${customAvoid.items.maxLength} characters, with commas between names.`,
  tooMany: `You can add up to ${customAvoid.maxItems} of your own. Remove some first.`,
};

export const customAvoidCopy = {
  title: 'Add your own',
  label: 'Ingredient to avoid',
  placeholder: 'Such as jojoba oil',
  hint: 'Type or paste several, with commas between them.',
  add: 'Add',
  suggestions: ['Coconut', 'Shea', 'Glycerin', 'Aloe', 'Mineral oil'],
  errors: avoidTermErrors,
  formatAdd: (term: string) => `Add ${term}`,
  formatRemove: (term: string) => `Remove ${term}`,
  formatTermCount: (count: number) => `${count} names. Tap Add to see what each one matches.`,
  formatGroupMatch: (groupLabel: string) => `This selects “${groupLabel}” above.`,
  previewLoading: 'Checking what it matches…',
  previewUnavailable: 'We can’t preview matches right now, but it still counts.',
  describePreview({ matchCount, exampleNames: [exampleName] }: AvoidTermPreview) {
    if (!exampleName) return 'Matches no ingredient we know. Check the spelling.';
    const others = matchCount > 1 ? ` and ${formatCount(matchCount - 1, 'other')}` : '';
    return `Matches ${exampleName}${others}.`;
  },
  allergyNotice:
    'This is not an allergy check. Labels change and we can miss a name, so always read the bottle.',
};
