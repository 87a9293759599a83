import type { ScoringItem, ScoringLabel, ScoringRules } from '@/api/schema';

import {
  calculateArithmetic,
  calculatePoints,
  calculateScore,
  type ProductScore,
  type ScoreArithmetic,
} from './calculateScore';
import {
  findMatches,
  getPositionWeight,
  isAvoidCriterion,
  isUnknownItem,
  type AvoidCriterion,
  type Criterion,
  type Matches,
  type ScoringModel,
} from './scoringModel';

/** A label whose item type is preserved, so that a full product's results keep its explanations. */
export interface Label<TItem extends ScoringItem> extends ScoringLabel {
  ingredients: TItem[];
  mayContain: TItem[];
}

export interface ScoreReason<TItem = ScoringItem> {
  criterion: Criterion;
  /** The weighted total of a rule, or the penalty of an avoid-list entry. */
  points: number;
  /** `position` is 1-based. `weight` applies to rules only. */
  ingredients: { item: TItem; position: number; weight: number }[];
}

export interface AvoidViolation<TItem = ScoringItem> {
  criterion: AvoidCriterion;
  items: TItem[];
  /** Only may-contain items violate the entry, so it costs no points. */
  isMayContain: boolean;
}

export interface ScoreExplanation<TItem = ScoringItem> extends ProductScore {
  /** Avoid-list entries first, then by absolute points. Empty when `score` is null. */
  reasons: ScoreReason<TItem>[];
  arithmetic: ScoreArithmetic | null;
  violations: AvoidViolation<TItem>[];
  /** Unrecognized items, may-contain items included. */
  unknownCount: number;
}

export function explainScore<TItem extends ScoringItem>(
  label: Label<TItem>,
  model: ScoringModel,
): ScoreExplanation<TItem> {
  const productScore = calculateScore(label, model);
  const hasScore = productScore.score !== null;
  const matches = findMatches(label.ingredients, model);
  const mayContainMatches = findMatches(label.mayContain, model);
  for (const criterion of matches.keys()) mayContainMatches.delete(criterion);

  return {
    ...productScore,
    reasons: hasScore ? listReasons(label.ingredients, matches, model.rules) : [],
    arithmetic: hasScore ? calculateArithmetic(matches, model.rules) : null,
    violations: [
      ...listViolations(label.ingredients, matches, { isMayContain: false }),
      ...listViolations(label.mayContain, mayContainMatches, { isMayContain: true }),
    ],
    unknownCount: [...label.ingredients, ...label.mayContain].filter(isUnknownItem).length,
  };
}

function listReasons<TItem>(items: TItem[], matches: Matches, rules: ScoringRules) {
  const ingredients = items.map((item, index) => ({
    item,
    position: index + 1,
    weight: getPositionWeight(index, rules),
  }));
  const reasons: ScoreReason<TItem>[] = Array.from(matches, ([criterion, indexes]) => ({
    criterion,
    points: calculatePoints(criterion, indexes, rules),
    ingredients: ingredients.filter((_, index) => indexes.includes(index)),
  }));
  return reasons.sort(
    (first, second) =>
      Number(isAvoidCriterion(second.criterion)) - Number(isAvoidCriterion(first.criterion)) ||
      Math.abs(second.points) - Math.abs(first.points),
  );
}

function listViolations<TItem>(
  items: TItem[],
  matches: Matches,
  { isMayContain }: { isMayContain: boolean },
): AvoidViolation<TItem>[] {
  return Array.from(matches).flatMap(([criterion, indexes]) =>
    isAvoidCriterion(criterion)
      ? [{ criterion, items: items.filter((_, index) => indexes.includes(index)), isMayContain }]
      : [],
  );
}
