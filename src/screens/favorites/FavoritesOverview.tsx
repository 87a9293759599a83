import { useNavigation } from '@react-navigation/native';
import { ColumnsIcon } from 'phosphor-react-native/src/icons/Columns';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { favoritesCopy as copy } from '@/copy/favorites';
import { spacing } from '@/theme/layout';

import { SelectionFooter } from './CompareSelection';
import { FavoritesList } from './FavoritesList';
import { SearchBar } from './SearchBar';
import { SortButton } from './SortButton';
import { useFavoritesView } from './useFavoritesView';

/** The scroll offset at which the list's title has left the screen. */
const TITLE_HEIGHT = 44;

/** The Favorites screen of a member who has at least one. */
export function FavoritesOverview() {
  const navigation = useNavigation();
  const view = useFavoritesView();
  const { searchText, setSearchText } = view;
  const [isSelecting, setIsSelecting] = useState(false);
  const [isScrolledPastTitle, setIsScrolledPastTitle] = useState(false);
  const stopSelecting = useCallback(() => setIsSelecting(false), []);

  // A covered screen stays mounted, and would still be selecting on return.
  useEffect(() => navigation.addListener('blur', stopSelecting), [navigation, stopSelecting]);

  const searchButton = searchText === null && (
    <IconButton
      icon={MagnifyingGlassIcon}
      aria-label={copy.search.label}
      onPress={() => setSearchText('')}
    />
  );
  const selectionHeader: ScreenHeaderProps = {
    onClose: stopSelecting,
    headerLabel: copy.selection.title,
    actions: searchButton,
  };
  const defaultHeader: ScreenHeaderProps = {
    onBack: navigation.goBack,
    headerTitle: isScrolledPastTitle || searchText !== null ? copy.title : undefined,
    actions: (
      <View style={styles.actions}>
        {searchButton}
        <SortButton />
        <IconButton
          icon={ColumnsIcon}
          aria-label={copy.selection.start}
          onPress={() => setIsSelecting(true)}
        />
      </View>
    ),
  };

  return (
    <Screen
      {...(isSelecting ? selectionHeader : defaultHeader)}
      body="list"
      footer={
        isSelecting && (
          <SelectionFooter
            onCompare={() => navigation.navigate('Compare')}
            onCancel={stopSelecting}
          />
        )
      }
    >
      {searchText !== null && (
        <SearchBar
          text={searchText}
          resultCount={view.visibleFavorites.length}
          onChangeText={setSearchText}
          onCancel={() => setSearchText(null)}
        />
      )}
      <FavoritesList
        view={view}
        isSelecting={isSelecting}
        onScroll={(offset) => setIsScrolledPastTitle(offset > TITLE_HEIGHT)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The header's own gap would truncate its title on a 320-point screen.
  actions: { flexDirection: 'row', gap: spacing.xs },
});
