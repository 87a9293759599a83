import type { LabelAnalysis, LabelItem } from '@/api/schema';

export interface LabelChange {
  item: LabelItem;
  /** 1-based, in the label that has the item. Null for a "may contain" item. */
  position: number | null;
}

export interface LabelChanges {
  added: LabelChange[];
  removed: LabelChange[];
  /** The ingredients that both labels list are in a different order. */
  isReordered: boolean;
}

/** Compares by dictionary entry, so that "Aqua" in place of "Water" is no change. */
export function compareLabels(previous: LabelAnalysis, next: LabelAnalysis): LabelChanges {
  const previousOrder = listSharedKeys(previous.ingredients, next.ingredients);
  const nextOrder = listSharedKeys(next.ingredients, previous.ingredients);
  return {
    added: listExclusiveItems(next, previous),
    removed: listExclusiveItems(previous, next),
    isReordered: previousOrder.some((key, index) => key !== nextOrder[index]),
  };
}

/** Returns text that the server parses back into the items of `label`. */
export function formatLabelText({ ingredients, mayContain }: LabelAnalysis): string {
  const joinNames = (items: LabelItem[]) => items.map(({ name }) => name).join(', ');
  if (mayContain.length === 0) return joinNames(ingredients);
  return `${joinNames(ingredients)}. May contain: ${joinNames(mayContain)}`;
}

function getItemKey({ inciName, name }: LabelItem): string {
  return (inciName ?? name).toLowerCase();
}

function listSharedKeys(items: LabelItem[], otherItems: LabelItem[]): string[] {
  const otherKeys = new Set(otherItems.map(getItemKey));
  return [...new Set(items.map(getItemKey))].filter((key) => otherKeys.has(key));
}

function listExclusiveItems(label: LabelAnalysis, otherLabel: LabelAnalysis): LabelChange[] {
  return (['ingredients', 'mayContain'] as const).flatMap((section) => {
    const otherKeys = new Set(otherLabel[section].map(getItemKey));
    return label[section]
      .map((item, index) => ({ item, position: section === 'ingredients' ? index + 1 : null }))
      .filter(({ item }) => !otherKeys.has(getItemKey(item)));
  });
}
