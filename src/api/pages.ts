/** The options of an infinite query over a route that takes `offset`. */
export const OFFSET_PAGING_OPTIONS = {
  initialPageParam: 0,
  getNextPageParam: <TPage extends { nextOffset: number | null }>(lastPage: TPage) =>
    lastPage.nextOffset,
};

/** An item that is added between two requests shifts the offsets, which would repeat a row. */
export function mergePageItems<TItem extends { id: string }>(pages: { items: TItem[] }[]): TItem[] {
  const itemsById = new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item]));
  return [...itemsById.values()];
}
