import { INPUT_LIMITS } from '@/api/limits';
import type { AvoidGroup, HairProfile } from '@/api/schema';
import { extractMatchWords } from '@/domain/score/matchWords';

const LIMITS = INPUT_LIMITS.HairProfile.customAvoid;

// A comma between two digits is part of a name, as in "1,2-Hexanediol".
const TERM_SEPARATOR = /(?<!\d),|,(?!\d)|[;\n\r\t•·，、]|\s(?:and|or|&)\s/i;
const WHITESPACE = /[\s\p{Cc}]+/gu;
const SURROUNDING_PUNCTUATION = /^[ .*"“”-]+|[ .*"“”-]+$/g;

const GROUPS_BY_TERM_KEY = new Map<string, AvoidGroup>([
  [getTermKey('sulfates'), 'sulfates'],
  [getTermKey('silicones'), 'silicones'],
  [getTermKey('fragrance'), 'fragrance'],
  [getTermKey('protein'), 'protein'],
  [getTermKey('drying alcohols'), 'drying-alcohols'],
]);

export type AvoidList = Pick<HairProfile, 'avoid' | 'customAvoid'>;
export type AvoidTermError = 'noWords' | 'tooLong' | 'tooMany';

type AddTermsResult =
  { isValid: true; avoidList: AvoidList } | { isValid: false; error: AvoidTermError };

/** Splits a typed or pasted list into its distinct terms. */
export function splitAvoidTerms(text: string): string[] {
  const terms = text
    .split(TERM_SEPARATOR)
    .map((term) => term.replace(WHITESPACE, ' ').replace(SURROUNDING_PUNCTUATION, ''))
    .filter((term) => getTermKey(term) !== '');
  return deduplicateTerms(terms);
}

/** Returns the avoid group that `term` names, such as `silicones` for "Silicone". */
export function findAvoidGroup(term: string): AvoidGroup | undefined {
  return GROUPS_BY_TERM_KEY.get(getTermKey(term));
}

/**
 * Adds the terms of `text`. Each entry costs points separately, so a repeated term is dropped, and
 * a term that names a group selects that group.
 */
export function addAvoidTerms(avoidList: AvoidList, text: string): AddTermsResult {
  const terms = splitAvoidTerms(text);
  if (terms.length === 0 && text.trim() !== '') return { isValid: false, error: 'noWords' };
  if (terms.some((term) => term.length > LIMITS.items.maxLength)) {
    return { isValid: false, error: 'tooLong' };
  }

  const groups = terms.flatMap((term) => findAvoidGroup(term) ?? []);
  const customTerms = terms.filter((term) => !findAvoidGroup(term));
  const avoid = [...new Set([...avoidList.avoid, ...groups])];
  const customAvoid = deduplicateTerms([...avoidList.customAvoid, ...customTerms]);
  if (customAvoid.length > LIMITS.maxItems) return { isValid: false, error: 'tooMany' };
  return { isValid: true, avoidList: { avoid, customAvoid } };
}

function deduplicateTerms(terms: string[]): string[] {
  const keys = terms.map(getTermKey);
  return terms.filter((term, index) => keys.indexOf(getTermKey(term)) === index);
}

/** Terms with equal keys match the same ingredients. */
function getTermKey(term: string): string {
  return extractMatchWords(term).sort().join(' ');
}
