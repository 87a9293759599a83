import type { LabelAnalysis, LabelItem, ScoringItem, ScoringLabel } from '@/api/schema';
import { isUnknownItem } from '@/domain/score/scoringModel';

/** Gives a summary's label the shape of a full one, with no claims and no explanations. */
export function expandScoringLabel(label: ScoringLabel): LabelAnalysis {
  return {
    ingredients: label.ingredients.map(expandItem),
    mayContain: label.mayContain.map(expandItem),
    unscoredReason: label.unscoredReason,
    claimChecks: [],
    goalChecks: [],
  };
}

function expandItem(item: ScoringItem): LabelItem {
  const matchKind = isUnknownItem(item) ? 'unknown' : 'exact';
  return { ...item, matchKind, inciName: null, commonName: null, explanation: null };
}
