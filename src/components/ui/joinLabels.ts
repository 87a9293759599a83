/** Joins the non-empty parts into one screen-reader label. */
export function joinLabels(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
