import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { useStore } from 'zustand';

import { useStores } from '@/AppProvider';
import { LoadingState } from '@/components/loading/LoadingState';
import { ReviewListSkeleton } from '@/components/reviews/ReviewSkeletons';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { myReviewsCopy as copy } from '@/copy/ownReviews';
import type { RootScreenProps } from '@/navigation/routes';
import { useOwnReviewsRefresh } from '@/store/ownReviews';

import { OwnReviewList } from './OwnReviewList';

export function MyReviewsScreen({ navigation }: RootScreenProps<'MyReviews'>) {
  const { state, refreshReviews } = useStores().ownReviews;
  const { records, isLoaded, fetchError } = useStore(state);
  const hasReviews = records.length > 0;
  useOwnReviewsRefresh();

  function renderContent() {
    if (hasReviews) return <OwnReviewList />;
    if (isLoaded) {
      const onPress = () => navigation.popTo('Tabs', { screen: 'SearchTab' });
      const action = { label: copy.findProduct, onPress };
      return <EmptyState {...copy.empty} icon={StarIcon} action={action} />;
    }
    const skeleton = <ReviewListSkeleton rowCount={3} />;
    return <LoadingState error={fetchError} onRetry={refreshReviews} skeleton={skeleton} />;
  }

  return (
    <Screen onBack={navigation.goBack} title={copy.title} body={hasReviews ? 'list' : 'scroll'}>
      {renderContent()}
    </Screen>
  );
}
