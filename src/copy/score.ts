import type { HairProfile, UnscoredReason } from '@/api/schema';
import type { ScoreExplanation } from '@/domain/score/explainScore';
import { findDecidingRule } from '@/domain/score/findDecidingRule';
import type { ScoreAdjustment } from '@/domain/score/listScoreAdjustments';
import type { Criterion } from '@/domain/score/scoringModel';

import { getAvoidEntryName } from './avoidWarnings';
import { describePorosity } from './profile';
import { ruleCopy } from './scoringRules';

export const scoreCopy = {
  nothingAvoided: 'Nothing you avoid',
  yourAvoidList: 'Your avoid-list',
  describeUnconfirmed: (unknownCount: number) =>
    `None found · ${unknownCount > 0 ? `${unknownCount} not recognized` : 'label partly read'}`,
  describeNoReasons: (baseScore: number) =>
    `None of these ingredients earns or loses points for your profile, so it stays at ${baseScore}.`,
  showBreakdown: 'See how it adds up',
  breakdownTitle: 'How it adds up',
  baseScore: 'Every product starts at',
  finalScore: 'Your score',
  countedOnce: 'Counted once',
  howScoresWork: 'How scores work',
};

export const unscoredMessages: Record<UnscoredReason, string> = {
  'ingredients-unknown': 'We don’t have this product’s ingredient list yet, and we never guess.',
  'incomplete-label': 'We recognize too little of this ingredient list to give it a fair score.',
  'chemical-treatment':
    'Dyes, bleaches, perms and relaxers change hair in ways that a score can’t capture. Follow the directions on the box.',
};

export const adjustmentCopy: Record<ScoreAdjustment['kind'], { title: string; hint?: string }> = {
  subtotal: { title: 'Total' },
  cap: { title: 'Capped', hint: 'The most that a product can score when you avoid its cleanser' },
  rounding: { title: 'Rounded', hint: 'Half points round up' },
  maximum: { title: 'Top of the scale', hint: 'No product scores higher' },
  minimum: { title: 'Bottom of the scale', hint: 'No product scores lower' },
};

/** Returns "−4" with a true minus sign, which screen readers speak. */
export function formatPoints(points: number): string {
  return String(points).replace('-', '−');
}

/** Returns "+6" or "−4". */
export function formatSignedPoints(points: number): string {
  return points > 0 ? `+${points}` : formatPoints(points);
}

export function getReasonTitle(criterion: Criterion): string {
  if (criterion.kind === 'rule') return ruleCopy[criterion.ruleId].title;
  return `You avoid ${getAvoidEntryName(criterion)}`;
}

/** Returns the sentence beside the dial, and the profile answers that it rests on. */
export function summarizeScore(explanation: ScoreExplanation, profile: HairProfile) {
  const ruleId = findDecidingRule(explanation);
  const condition = ruleId ? ruleCopy[ruleId].condition : describePorosity(profile.porosity);
  const summaryKey = explanation.matchLevel === 'ok' ? 'moderateSummary' : 'summary';
  return {
    overline: `${profile.curlPattern} · ${condition}`,
    summary: ruleId ? ruleCopy[ruleId][summaryKey] : getDefaultSummary(explanation),
  };
}

function getDefaultSummary({ violations, reasons }: ScoreExplanation): string {
  if (violations.some(({ isMayContain }) => !isMayContain))
    return 'Has something you’d rather skip.';
  if (violations.length > 0) return 'Check the bottle before you buy.';
  return reasons.length > 0 ? 'Its pros and cons even out.' : 'Neutral for your hair.';
}
