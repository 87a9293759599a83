const ALPHANUMERIC = /[\p{L}\p{N}]/gu;
/** What the label parser may have removed or changed between two characters of a name. */
const GAP_PATTERN = String.raw`[^\p{L}\p{N}]*`;
const ENDS_WITH_SEPARATOR = /(^|[,;:.|•·\n])[ \t*]*$/;
const STARTS_WITH_SEPARATOR = /^[ \t*]*($|[,;.|•·\r\n])/;

/**
 * Returns `text` with `replacement` in place of `name`, a printed name as the label parser cleaned
 * it. Returns null if the name cannot be located unambiguously.
 */
export function replaceIngredientName(
  text: string,
  name: string,
  replacement: string,
): string | null {
  const pattern = buildNamePattern(name);
  const isOnlyMatch = text.match(pattern)?.length === 1;

  // Among several matches, some can be part of a longer name: "Butter" in "Shea Butter".
  const replacedText = text.replace(pattern, (match: string, startIndex: number) => {
    const isWholeItem =
      ENDS_WITH_SEPARATOR.test(text.slice(0, startIndex)) &&
      STARTS_WITH_SEPARATOR.test(text.slice(startIndex + match.length));
    return isOnlyMatch || isWholeItem ? replacement : match;
  });
  return replacedText === text ? null : replacedText;
}

function buildNamePattern(name: string): RegExp {
  const body = (name.match(ALPHANUMERIC) ?? []).join(GAP_PATTERN);
  const start = name.startsWith('(') ? String.raw`[(\[]` : `(?<!${ALPHANUMERIC.source})`;
  const end = name.endsWith(')') ? String.raw`[\s*]*[)\]]` : `(?!${ALPHANUMERIC.source})`;
  return new RegExp(start + body + end, 'gu');
}
