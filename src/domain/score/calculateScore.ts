import type { ScoringLabel, ScoringRules } from '@/api/schema';

import {
  findMatches,
  getPositionWeight,
  isAvoidCriterion,
  type Criterion,
  type Matches,
  type ScoringModel,
} from './scoringModel';

export type MatchLevel = 'great' | 'ok' | 'poor' | 'avoid';

export interface ProductScore {
  /** Null without a profile, and for a label that has an `unscoredReason`. */
  score: number | null;
  /** `avoid` whenever `isAvoided` is true, even without a score. */
  matchLevel: MatchLevel | null;
  /** An ingredient or a may-contain item is on the avoid-list. */
  isAvoided: boolean;
}

export interface ScoreArithmetic {
  baseScore: number;
  /** `baseScore` plus the points of every reason. */
  subtotal: number;
  /** The cap that lowered `subtotal`, or null if none did. */
  appliedCap: number | null;
  /** The capped subtotal, rounded half up. It differs from `score` when the clamp applies. */
  unclampedScore: number;
  score: number;
}

/** Calculates what a product list shows. `explainScore` adds the reasons. */
export function calculateScore(label: ScoringLabel, model: ScoringModel): ProductScore {
  const matches = findMatches(label.ingredients, model);
  const isAvoided = hasAvoidMatch(matches) || hasAvoidMatch(findMatches(label.mayContain, model));
  const isScorable = model.profile !== null && label.unscoredReason === null;
  const score = isScorable ? calculateArithmetic(matches, model.rules).score : null;
  return { score, isAvoided, matchLevel: isAvoided ? 'avoid' : getMatchLevel(score, model.rules) };
}

export function calculateArithmetic(matches: Matches, rules: ScoringRules): ScoreArithmetic {
  let subtotal = rules.baseScore;
  let cap = Infinity;
  matches.forEach((indexes, criterion) => {
    subtotal += calculatePoints(criterion, indexes, rules);
    if (criterion.kind === 'avoidGroup') cap = Math.min(cap, criterion.scoreCap ?? Infinity);
  });
  const unclampedScore = Math.round(Math.min(subtotal, cap));
  return {
    baseScore: rules.baseScore,
    subtotal,
    appliedCap: subtotal > cap ? cap : null,
    unclampedScore,
    score: Math.min(Math.max(unclampedScore, rules.minScore), rules.maxScore),
  };
}

/** An avoid-list entry costs one unweighted penalty, however many `indexes` violate it. */
export function calculatePoints(criterion: Criterion, indexes: number[], rules: ScoringRules) {
  if (isAvoidCriterion(criterion)) return -rules.avoidPenalty;
  const weight = indexes.reduce((total, index) => total + getPositionWeight(index, rules), 0);
  return criterion.points * weight;
}

function hasAvoidMatch(matches: Matches): boolean {
  return Array.from(matches.keys()).some(isAvoidCriterion);
}

function getMatchLevel(score: number | null, rules: ScoringRules): MatchLevel | null {
  if (score === null) return null;
  if (score >= rules.greatMatchMinScore) return 'great';
  return score >= rules.okMinScore ? 'ok' : 'poor';
}
