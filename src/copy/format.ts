const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** Returns "1 review" or "1,200 reviews". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${(!isTeen && ORDINAL_SUFFIXES[value % 10]) || 'th'}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns "a, b and c". */
export function joinWords(words: readonly string[]): string {
  if (words.length < 2) return words.join('');
  return `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;
}
