import type { ScoringRuleId } from '@/api/schema';

interface RuleCopy {
  /** The answer of the profile that makes the rule apply. */
  condition: string;
  /** The rule as a reason for a score. */
  title: string;
  /** The sentence beside the dial when this rule decides the score. */
  summary: string;
  /** Replaces `summary` for a score that is only OK. */
  moderateSummary: string;
  rationale: string;
}

export const ruleCopy: Record<ScoringRuleId, RuleCopy> = {
  'high-porosity-butter-or-oil': {
    condition: 'High porosity',
    title: 'Seals high-porosity hair',
    summary: 'Rich enough to seal moisture in.',
    moderateSummary: 'Seals in some moisture.',
    rationale: 'Open cuticles lose water fast. Butters and oils slow that down.',
  },
  'high-porosity-protein': {
    condition: 'High porosity',
    title: 'Strengthens high-porosity hair',
    summary: 'Has the protein your strands like.',
    moderateSummary: 'Gives your strands a little protein.',
    rationale: 'Protein patches the gaps in an open cuticle for a while.',
  },
  'low-porosity-humectant': {
    condition: 'Low porosity',
    title: 'Hydrates low-porosity hair',
    summary: 'Draws water into your strands.',
    moderateSummary: 'Draws in a little water.',
    rationale: 'Tight cuticles resist water. Humectants help draw it in.',
  },
  'low-porosity-butter': {
    condition: 'Low porosity',
    title: 'Heavy on low-porosity hair',
    summary: 'Too rich to sink into your hair.',
    moderateSummary: 'A little heavy for your hair.',
    rationale: 'Butters tend to sit on a tight cuticle instead of sinking in.',
  },
  'moisture-humectant-or-emollient': {
    condition: 'Moisture goal',
    title: 'Helps your moisture goal',
    summary: 'Full of the moisture you’re after.',
    moderateSummary: 'Brings some moisture.',
    rationale: 'Humectants attract water, and emollients keep hair soft.',
  },
  'definition-fatty-alcohol': {
    condition: 'Definition goal',
    title: 'Helps your definition goal',
    summary: 'Helps your curls clump together.',
    moderateSummary: 'Adds a little definition.',
    rationale: 'Fatty alcohols smooth strands, so curls clump together.',
  },
  'dry-scalp-harsh-surfactant': {
    condition: 'Dry scalp',
    title: 'Harsh on a dry scalp',
    summary: 'Cleans harder than your scalp likes.',
    moderateSummary: 'On the strong side for your scalp.',
    rationale: 'Strong cleansers wash away oil that a dry scalp needs.',
  },
  'tight-curls-drying-alcohol': {
    condition: 'Tight curls',
    title: 'Can dry out tight curls',
    summary: 'Likely to leave your curls dry.',
    moderateSummary: 'May leave your curls a little dry.',
    rationale: 'Tight curls run dry already, and these alcohols add to it.',
  },
  'tight-curls-insoluble-silicone': {
    condition: 'Tight curls',
    title: 'Can build up on tight curls',
    summary: 'Likely to build up on your curls.',
    moderateSummary: 'May build up between washes.',
    rationale: 'These need shampoo to come off, so they build up between washes.',
  },
};
