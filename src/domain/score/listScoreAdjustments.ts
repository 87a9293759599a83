import type { ScoreArithmetic } from './calculateScore';

export interface ScoreAdjustment {
  kind: 'subtotal' | 'cap' | 'rounding' | 'maximum' | 'minimum';
  /** The running score after this step. */
  value: number;
}

/** Returns the subtotal and each step that changed it, or nothing if the subtotal is the score. */
export function listScoreAdjustments(arithmetic: ScoreArithmetic): ScoreAdjustment[] {
  const { subtotal, appliedCap, unclampedScore, score } = arithmetic;
  if (subtotal === score) return [];

  const adjustments: ScoreAdjustment[] = [{ kind: 'subtotal', value: subtotal }];
  if (appliedCap !== null) adjustments.push({ kind: 'cap', value: appliedCap });
  else if (unclampedScore !== subtotal)
    adjustments.push({ kind: 'rounding', value: unclampedScore });
  if (score < unclampedScore) adjustments.push({ kind: 'maximum', value: score });
  if (score > unclampedScore) adjustments.push({ kind: 'minimum', value: score });
  return adjustments;
}
