// Mirrors server/src/curlprint/labels/match_words.py. Change both together.

const COMBINING_MARKS = /[\u0300-\u036f]/g;
const WORD = /[\p{L}\p{N}]+/gu;
const PLURAL_SUFFIX = /(ch|sh|ss|x|[gt]o)es$|([^s])s$/;
const MIN_PLURAL_LENGTH = 4;

/** Returns the distinct singular words of `text`, in lower case and without accents. */
export function extractMatchWords(text: string): string[] {
  const unaccentedText = text.normalize('NFKD').replace(COMBINING_MARKS, '');
  const words = unaccentedText.toLowerCase().replaceAll('sulph', 'sulf').match(WORD) ?? [];
  return [...new Set(words.map(singularizeWord))];
}

function singularizeWord(word: string): string {
  if (word.length < MIN_PLURAL_LENGTH) return word;
  if (word.endsWith('ies')) return `${word.slice(0, -3)}y`;
  return word.replace(PLURAL_SUFFIX, '$1$2');
}
