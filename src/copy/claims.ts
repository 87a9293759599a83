import type { ClaimCheck, ClaimKind, ClaimStatus, LabelAnalysis } from '@/api/schema';

import { capitalizeText, formatCount } from './format';
import {
  formatIngredientNames,
  formatPosition,
  getDisplayName,
  type NamedItem,
} from './ingredientNames';

export const claimsCopy = {
  title: 'What the label promises',
  formatClaim: (claim: string) => `“${capitalizeText(claim)}”`,
  statusLabels: {
    supported: 'Supported',
    'partly-supported': 'Partly supported',
    unsupported: 'Not supported',
    unverifiable: 'Can’t tell',
  } satisfies Record<ClaimStatus, string>,
};

export const goalNotesCopy = {
  title: 'For your goals',
  detail: 'Not part of the score',
  growth: 'No ingredient list can show growth. Gentle handling helps you keep your length.',
  statusLabels: {
    supported: 'Can help',
    'partly-supported': 'Helps a little',
    unsupported: 'Unlikely to help',
    unverifiable: 'Can’t tell',
  } satisfies Record<ClaimStatus, string>,
};

/** What a claim of each kind looks for on the label. */
const SEARCH_TARGETS: Partial<Record<ClaimKind, string>> = {
  moisture: 'humectant or emollient',
  repair: 'protein',
  definition: 'hold ingredient',
  'frizz-control': 'smoothing ingredient',
  volume: 'butter, oil, wax or heavy silicone',
  detangling: 'conditioning agent',
};

const BENEFITS: Partial<Record<ClaimKind, string>> = {
  repair: 'protein',
  definition: 'hold',
  detangling: 'slip',
};

/** Returns the sentence that gives the evidence for the status of `check`. */
export function describeClaimCheck(check: ClaimCheck, { ingredients }: LabelAnalysis): string {
  // Evidence carries the printed name only. The label's item adds the common name.
  const items = check.evidence.map(
    (evidence): NamedItem => (evidence.position && ingredients[evidence.position - 1]) || evidence,
  );
  const names = formatIngredientNames(items);
  const subject = `${capitalizeText(names)} ${new Set(items.map(getDisplayName)).size > 1 ? 'are' : 'is'}`;
  const firstItem = describeFirstItem(check, items, ingredients.length);
  const target = check.freeOfGroup?.replace('-', ' ') ?? SEARCH_TARGETS[check.kind];
  const benefit = BENEFITS[check.kind];

  switch (check.reason) {
    case 'present':
      return benefit ? `Gets its ${benefit} from ${names}.` : firstItem;
    case 'in-first-five':
      return `${subject} in the first five.`;
    case 'only-after-first-five':
      return `No ${target} in the first five. ${firstItem}`;
    case 'absent':
    case 'group-absent':
      return target
        ? `No ${target} found on the list.`
        : 'An ingredient it names isn’t on our list.';
    case 'protein-alternative':
      return `No protein, but ${names} can support the strand.`;
    case 'no-heavy-in-first-five':
      return `No ${target} in the first five.`;
    case 'heavy-in-first-five':
      return `${subject} in the first five, and may weigh hair down.`;
    case 'sulfonate-present':
      return `No sulfates, but ${names} can clean just as strongly.`;
    case 'fatty-alcohol-present':
      return `No drying alcohols. ${subject} the fatty kind, which softens hair.`;
    case 'contradicted':
      return `This claim and our ingredient list disagree. Check your bottle for ${names}.`;
    case 'may-contain':
      return `The label says that it may contain ${names}.`;
    case 'unknown-ingredients':
      return `${target ? `No ${target} found` : 'Not found'}, but ${formatCount(items.length, 'ingredient is', 'ingredients are')} unknown.`;
    case 'incomplete-label':
      return 'We need the full ingredient list to check this.';
    case 'not-checkable':
      return 'We can’t check this from an ingredient list.';
  }
}

/** Returns "Shea butter is 19th of 22.", or an empty string if no evidence has a position. */
function describeFirstItem(check: ClaimCheck, items: NamedItem[], ingredientCount: number) {
  const position = check.evidence[0]?.position;
  if (!position) return '';
  const name = capitalizeText(formatIngredientNames(items.slice(0, 1)));
  return `${name} is ${formatPosition(position, ingredientCount)}.`;
}
