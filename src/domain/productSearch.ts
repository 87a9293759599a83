import type { ProductSummary } from '@/api/schema';

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = { æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', ß: 'ss' };

/** Returns whether each word of `text` starts a word of the name, brand, category or `note`. */
export function matchesSearchText(product: ProductSummary, text: string, note = ''): boolean {
  // People type "and" for a printed "&", which is not a word.
  const queries = listSpellings(text).map((words) => words.filter((word) => word !== 'and'));
  if (queries.flat().length === 0) return true;
  const words = listSpellings(
    [product.name, product.brand, product.category, note].join(' '),
  ).flat();
  const hasPrefix = (prefix: string) => words.some((word) => word.startsWith(prefix));
  return queries.some((queryWords) => queryWords.every(hasPrefix));
}

/** Returns the words split at punctuation and joined across it: "co", "wash" and "cowash". */
function listSpellings(text: string): string[][] {
  return [extractWords(text), extractWords(text.replace(/\p{P}/gu, ''))];
}

/** Returns the words of `text` in lower case and without accents. */
function extractWords(text: string): string[] {
  const normalizedText = text
    .normalize('NFD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[^ -~]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
  return normalizedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}
