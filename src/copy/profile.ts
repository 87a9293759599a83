import type {
  AvoidGroup,
  Density,
  Goal,
  HairProfile,
  Porosity,
  Scalp,
  Thickness,
} from '@/api/schema';

import { capitalizeText } from './format';

export const porosityLabels: Record<Porosity, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
};

export const densityLabels: Record<Density, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
};

export const thicknessLabels: Record<Thickness, string> = {
  fine: 'Fine',
  medium: 'Medium',
  coarse: 'Coarse',
};

export const scalpLabels: Record<Scalp, string> = {
  dry: 'Dry',
  balanced: 'Balanced',
  oily: 'Oily',
};

export const goalLabels: Record<Goal, string> = {
  moisture: 'Moisture',
  definition: 'Definition',
  growth: 'Growth',
  'frizz-control': 'Frizz control',
  volume: 'Volume',
  repair: 'Repair',
};

export const avoidGroupLabels: Record<AvoidGroup, string> = {
  sulfates: 'Sulfates',
  silicones: 'Silicones',
  fragrance: 'Fragrance',
  protein: 'Protein',
  'drying-alcohols': 'Drying alcohols',
};

export const profileFieldLabels = {
  curlPattern: 'Curl pattern',
  porosity: 'Porosity',
  density: 'Density',
  thickness: 'Strands',
  scalp: 'Scalp',
  goals: 'Goals',
  avoid: 'Avoid-list',
};

/** Returns "High porosity". */
export function describePorosity(porosity: Porosity): string {
  return `${porosityLabels[porosity]} porosity`;
}

export const profileChangeDescription = 'Your hair profile';

export function listAvoidLabels({ avoid, customAvoid }: HairProfile): string[] {
  return [...avoid.map((group) => avoidGroupLabels[group]), ...customAvoid.map(capitalizeText)];
}

export const profilePromptCopy = {
  buildProfile: 'Build my profile',
  missing: {
    title: 'Build your hair profile',
    emphasis: 'your',
    message: 'Five quick steps, and every product gets a score made for your hair.',
  },
  unavailable: {
    title: 'Your scores didn’t load',
    message: 'We couldn’t reach Curlprint to get them. Check your connection.',
  },
};
