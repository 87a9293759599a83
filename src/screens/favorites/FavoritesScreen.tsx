import { useNavigation } from '@react-navigation/native';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { useStore } from 'zustand';

import { useStores } from '@/AppProvider';
import { GuestState } from '@/components/account/GuestState';
import { LoadingState } from '@/components/loading/LoadingState';
import { ProductListSkeleton } from '@/components/product/ProductCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { favoritesCopy as copy } from '@/copy/favorites';
import type { TabStackScreenProps } from '@/navigation/routes';
import { useAuth } from '@/store/auth';
import { useFavorites } from '@/store/favorites';

import { FavoritesOverview } from './FavoritesOverview';

export function FavoritesScreen({ navigation }: TabStackScreenProps<'Favorites'>) {
  if (useFavorites().length > 0) return <FavoritesOverview />;
  return (
    <Screen onBack={navigation.goBack} title={copy.title}>
      <FavoritesFallback />
    </Screen>
  );
}

/** Says why there are no favorites to list. */
function FavoritesFallback() {
  const { navigate } = useNavigation();
  const { state, refreshFavorites } = useStores().favorites;
  const { isLoaded, fetchError } = useStore(state);
  const isMember = useAuth().status === 'member';

  if (!isMember) return <GuestState reason="favorite" />;
  if (isLoaded) {
    const { action: label, ...emptyCopy } = copy.empty;
    const openSearch = () => navigate('Tabs', { screen: 'SearchTab' });
    return <EmptyState {...emptyCopy} icon={HeartIcon} action={{ label, onPress: openSearch }} />;
  }
  return (
    <LoadingState
      error={fetchError}
      errorTitle={copy.loadFailed}
      offlineCopy={copy.offline}
      skeleton={<ProductListSkeleton />}
      onRetry={refreshFavorites}
    />
  );
}
