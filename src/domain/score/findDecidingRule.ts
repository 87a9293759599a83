import type { ScoringRuleId } from '@/api/schema';

import type { ScoreExplanation } from './explainScore';

/**
 * Returns the rule that moved the score furthest in the direction in which it ended.
 * An avoided product must not look approved, so only a penalty can decide it.
 */
export function findDecidingRule(explanation: ScoreExplanation): ScoringRuleId | null {
  const { arithmetic, isAvoided, reasons } = explanation;
  if (!arithmetic) return null;

  const direction = isAvoided ? -1 : Math.sign(arithmetic.subtotal - arithmetic.baseScore);
  for (const { criterion, points } of reasons) {
    if (criterion.kind === 'rule' && Math.sign(points) === direction) return criterion.ruleId;
  }
  return null;
}
