import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** An item that is added between two requests shifts the offsets, which would repeat a row. */
export function mergePageItems<TItem extends { id: string }>(pages: { items: TItem[] }[]): TItem[] {
  const itemsById = new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item]));
  return [...itemsById.values()];
}

/** After a failure only a retry button loads the page, so that scrolling cannot loop on it. */
export function loadNextPage(query: UseInfiniteQueryResult) {
  if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
    void query.fetchNextPage();
  }
}
