export const PROFILE_STEPS = ['curlPattern', 'porosity', 'hairAndScalp', 'goals', 'avoid'] as const;

export type ProfileStep = (typeof PROFILE_STEPS)[number];
