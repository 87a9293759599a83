import type { ScoringItem } from '@/api/schema';
import type { AvoidViolation } from '@/domain/score/explainScore';
import type { AvoidCriterion } from '@/domain/score/scoringModel';

import { capitalizeText, joinWords } from './format';
import { formatIngredientNames } from './ingredientNames';
import { avoidGroupLabels } from './profile';

/** Returns an avoid-list entry for use inside a sentence: "sulfates", or the member's own term. */
export function getAvoidEntryName(criterion: AvoidCriterion): string {
  if (criterion.kind === 'avoidTerm') return criterion.term;
  return avoidGroupLabels[criterion.group].toLowerCase();
}

/** Returns "Sulfates" or "May contain silicones". */
export function formatViolationLabel({ criterion, isMayContain }: AvoidViolation): string {
  const entryName = getAvoidEntryName(criterion);
  return isMayContain ? `May contain ${entryName}` : capitalizeText(entryName);
}

/** Sulfonates violate the "sulfates" entry although they are not sulfates. */
export function isSulfonateViolation(criterion: AvoidCriterion, items: readonly ScoringItem[]) {
  return (
    criterion.kind === 'avoidGroup' &&
    criterion.group === 'sulfates' &&
    items.every((item) => item.matchWords.some((word) => word.endsWith('sulfonate')))
  );
}

/** Returns a warning for the ingredients and one for the may-contain items, where each applies. */
export function listAvoidWarnings(violations: readonly AvoidViolation[]) {
  return [false, true]
    .map((isMayContain) => violations.filter((entry) => entry.isMayContain === isMayContain))
    .filter((group) => group.length > 0)
    .map(describeViolations);
}

function describeViolations(violations: readonly AvoidViolation[]) {
  const isMayContain = violations.every((violation) => violation.isMayContain);
  const sulfonate = violations.find((entry) => isSulfonateViolation(entry.criterion, entry.items));
  const entryNames = violations.map((violation) =>
    violation === sulfonate
      ? 'a sulfate-strength cleanser'
      : getAvoidEntryName(violation.criterion),
  );
  const items = violations.flatMap((violation) => violation.items);
  const details = [
    sulfonate &&
      `${capitalizeText(formatIngredientNames(sulfonate.items.slice(0, 1)))} isn’t a sulfate, but it cleans just as strongly.`,
    isMayContain && `The label says that some bottles have ${formatIngredientNames(items)}.`,
  ];
  return {
    headline: `${isMayContain ? 'May contain' : 'Contains'} ${joinWords(entryNames)}, which you avoid`,
    detail: details.filter(Boolean).join(' '),
  };
}
