import type { Goal, HairProfile, Porosity, Scalp } from '@/api/schema';
import { getCurlFamily, type CurlFamily, type ProductWeight } from '@/domain/profile/analysis';
import type { ProfileStep } from '@/domain/profile/steps';

import {
  densityLabels,
  goalLabels,
  listAvoidLabels,
  porosityLabels,
  profileFieldLabels,
  scalpLabels,
  thicknessLabels,
} from './profile';
import { curlPatternHints } from './profileSetup';

const curlFamilyNouns: Record<CurlFamily, string> = {
  wavy: 'waves',
  curly: 'curls',
  coily: 'coils',
};

const porosityAdvice: Record<Porosity, string> = {
  low: 'Low porosity: prioritize light, water-based moisture over butters.',
  medium: 'Medium porosity: most formulas suit you, so let your goals lead.',
  high: 'High porosity: prioritize butters and sealing oils.',
};

const curlFamilyAdvice: Record<CurlFamily, string> = {
  wavy: 'Scrunch products into wet hair, then leave it alone while it dries.',
  curly: 'Style soaking wet, and detangle only with conditioner in.',
  coily: 'Tight bends dry out first. Work in sections, on damp hair.',
};

const productWeightAdvice: Record<ProductWeight, string> = {
  light: 'Light milks, foams and gels won’t weigh you down.',
  medium: 'Lotions and light creams suit you. Start small and build up.',
  rich: 'Your hair can carry rich creams, so be generous.',
};

const scalpAdvice: Record<Scalp, string> = {
  dry: 'Choose a mild shampoo or a co-wash, and leave more days between washes.',
  balanced: 'A gentle shampoo about once a week is a good place to start.',
  oily: 'Wash a little more often, and keep oils away from your roots.',
};

const goalAdvice: Record<Goal, string> = {
  moisture: 'Look for humectants and emollients in the first five ingredients.',
  definition: 'Fatty alcohols help strands clump, and a gel holds the shape.',
  growth: 'No label can promise it. Gentle handling keeps the length you grow.',
  'frizz-control': 'Conditioning agents and film formers smooth the surface.',
  volume: 'Keep heavy products off your roots, and dry with your head tipped.',
  repair: 'Ceramides and bond builders help, and so does a break from heat.',
};

export const profileSummaryCopy = {
  overline: 'Hair profile',
  curlFamilyNouns,
  porosityAdvice,
  curlFamilyAdvice,
  productWeightAdvice,
  scalpAdvice,
  goalAdvice,
  labelsTitle: 'On a label',
  earnsPoints: 'Earns points',
  costsPoints: 'Costs points',
  avoided: 'You avoid',
  nothingAvoided: 'Your avoid-list is empty for now.',
  noScoredFunctions:
    'No ingredient type earns or costs points for this profile, so most products will score alike. Their goal notes will help you choose.',
  careTitle: 'Care notes',
  goalsTitle: 'Your goals',
  describePattern: ({ curlPattern }: HairProfile) =>
    `${curlPattern} ${curlFamilyNouns[getCurlFamily(curlPattern)]}`,
  describeStrands: ({ density, thickness }: HairProfile) =>
    `${densityLabels[density]} density, ${thicknessLabels[thickness].toLowerCase()} strands`,
  describeScalp: ({ scalp }: HairProfile) => `${scalpLabels[scalp]} scalp`,
};

const stepLabels: Record<ProfileStep, string> = {
  curlPattern: profileFieldLabels.curlPattern,
  porosity: profileFieldLabels.porosity,
  hairAndScalp: 'Density, strands and scalp',
  goals: profileFieldLabels.goals,
  avoid: profileFieldLabels.avoid,
};

export const hairProfileCopy = {
  title: 'Your curlprint',
  answersTitle: 'Your answers',
  answersDetail: 'Tap one to change it',
  stepLabels,
  describeAnswers: (profile: HairProfile): Record<ProfileStep, string> => ({
    curlPattern: `${profile.curlPattern} · ${curlPatternHints[profile.curlPattern]}`,
    porosity: porosityLabels[profile.porosity],
    hairAndScalp: `${profileSummaryCopy.describeStrands(profile)}, ${profileSummaryCopy.describeScalp(profile).toLowerCase()}`,
    goals: profile.goals.map((goal) => goalLabels[goal]).join(', '),
    avoid: listAvoidLabels(profile).join(', ') || 'Nothing',
  }),
  editLabel: 'Edit profile',
  save: 'Save',
  saved: 'Profile saved. Your scores are up to date.',
};
