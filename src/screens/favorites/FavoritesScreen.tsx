import { useNavigation } from '@react-navigation/native';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { useStore } from 'zustand';

import { NetworkError } from '@/api/errors';
import { useStores } from '@/AppProvider';
import { GuestState } from '@/components/account/GuestState';
import { ProductListSkeleton } from '@/components/product/ProductCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { getErrorMessage } from '@/copy/errors';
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
  if (!fetchError) return <ProductListSkeleton />;
  return (
    <ErrorState
      offline={fetchError instanceof NetworkError}
      message={`${getErrorMessage(fetchError)} ${copy.keptInAccount}`}
      onRetry={refreshFavorites}
    />
  );
}
