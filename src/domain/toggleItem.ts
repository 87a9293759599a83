/** Returns `items` without `item` if it is present, and with it appended otherwise. */
export function toggleItem<TItem>(items: readonly TItem[], item: TItem): TItem[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
