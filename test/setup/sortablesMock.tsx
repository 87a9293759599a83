import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

interface GridProps<TItem> {
  data: TItem[];
  keyExtractor: (item: TItem) => string;
  renderItem: (info: { item: TItem; index: number }) => ReactNode;
}

/** Renders the items in order. Dragging needs native views, so Playwright tests it. */
export function Grid<TItem>({ data, keyExtractor, renderItem }: GridProps<TItem>) {
  return data.map((item, index) => (
    <Fragment key={keyExtractor(item)}>{renderItem({ item, index })}</Fragment>
  ));
}

export const Handle = View;
