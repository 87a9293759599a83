import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Favorite } from '@/api/schema';
import { FavoriteNoteSheet } from '@/components/favorites/FavoriteNoteSheet';
import { useSyncRefreshControl } from '@/components/sync/useSyncRefreshControl';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useContentInsets } from '@/components/ui/useContentInsets';
import { favoritesCopy as copy } from '@/copy/favorites';
import { useRoutineProductIds } from '@/store/routines';
import { spacing } from '@/theme/layout';

import { SelectableRow } from './CompareSelection';
import { FavoriteRow } from './FavoriteRow';
import { ListHeader } from './ListHeader';
import type { FavoritesView } from './useFavoritesView';

interface FavoritesListProps {
  view: FavoritesView;
  isSelecting: boolean;
  onScroll: (offset: number) => void;
}

export function FavoritesList({ view, isSelecting, onScroll }: FavoritesListProps) {
  const { visibleFavorites, searchText, sortOrder } = view;
  const routineProductIds = useRoutineProductIds();
  const contentInsets = useContentInsets({ hasFooter: isSelecting });
  const refreshControl = useSyncRefreshControl();
  const listRef = useRef<FlashListRef<Favorite>>(null);
  // The list owns the sheet, because a row can be recycled while its note is being edited.
  const [editedFavorite, setEditedFavorite] = useState<Favorite | null>(null);
  const isCompact = isSelecting || searchText !== null;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText, sortOrder]);

  function renderFavorite({ item }: { item: Favorite }) {
    return (
      <View testID="favorite-row" style={styles.row}>
        {isSelecting ? (
          <SelectableRow product={item.product} />
        ) : (
          <FavoriteRow
            favorite={item}
            isInRoutine={routineProductIds.has(item.product.id)}
            onEditNote={setEditedFavorite}
          />
        )}
      </View>
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        testID="favorites-list"
        data={visibleFavorites}
        keyExtractor={({ product }) => product.id}
        renderItem={renderFavorite}
        onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
        refreshControl={refreshControl}
        contentContainerStyle={contentInsets}
        // By default the list follows a visible row to its position in the next sort order.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<ListHeader view={view} isCompact={isCompact} />}
        ListEmptyComponent={
          <EmptyState
            icon={MagnifyingGlassIcon}
            title={copy.search.emptyTitle}
            message={copy.search.emptyMessage}
            action={{ label: copy.search.showAll, onPress: () => view.setSearchText(null) }}
          />
        }
        ListFooterComponent={
          <Text variant="caption" color="secondary" align="center">
            {!isCompact && copy.swipeHint}
          </Text>
        }
      />
      {editedFavorite && (
        <FavoriteNoteSheet favorite={editedFavorite} onClose={() => setEditedFavorite(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
});
