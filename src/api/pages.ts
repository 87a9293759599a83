/** An item that is added between two requests shifts the offsets, which would repeat a row. */
export function mergePageItems<TItem extends { id: string }>(pages: { items: TItem[] }[]): TItem[] {
  const itemsById = new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item]));
  return [...itemsById.values()];
}
