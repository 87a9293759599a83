import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSyncRefreshControl } from '@/components/sync/useSyncRefreshControl';
import { useContentInsets } from '@/components/ui/useContentInsets';
import { spacing } from '@/theme/layout';

interface CardListProps<TItem> {
  items: readonly TItem[] | undefined;
  getKey: (item: TItem) => string;
  renderItem: (item: TItem) => ReactNode;
  header: ReactNode;
  emptyState?: ReactElement;
}

/** Fills a Screen whose body is `list` with items that load at once. For pages, see PagedList. */
export function CardList<TItem>({
  items,
  getKey,
  renderItem,
  header,
  emptyState,
}: CardListProps<TItem>) {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
      // Anchoring to a row would scroll the header away when a newer item is inserted.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={useContentInsets()}
      refreshControl={useSyncRefreshControl()}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  row: { paddingTop: spacing.md },
});
