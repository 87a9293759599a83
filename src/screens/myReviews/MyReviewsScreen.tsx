import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/AppProvider';
import { ReviewListSkeleton } from '@/components/reviews/ReviewSkeletons';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { Screen } from '@/components/ui/Screen';
import { myReviewsCopy as copy } from '@/copy/ownReviews';
import type { RootScreenProps } from '@/navigation/routes';

import { OwnReviewList } from './OwnReviewList';

export function MyReviewsScreen({ navigation }: RootScreenProps<'MyReviews'>) {
  const { state, refreshReviews } = useStores().ownReviews;
  const { records, isLoaded, fetchError } = useStore(state);
  const hasReviews = records.length > 0;

  // Other members' votes and reports change the reviews while the app is open.
  useEffect(() => {
    void refreshReviews();
  }, [refreshReviews]);

  function renderContent() {
    if (hasReviews) return <OwnReviewList />;
    if (isLoaded) {
      const onPress = () => navigation.popTo('Tabs', { screen: 'SearchTab' });
      const action = { label: copy.findProduct, onPress };
      return <EmptyState {...copy.empty} icon={StarIcon} action={action} />;
    }
    if (fetchError) return <LoadErrorState error={fetchError} onRetry={refreshReviews} />;
    return <ReviewListSkeleton rowCount={3} />;
  }

  return (
    <Screen onBack={navigation.goBack} title={copy.title} body={hasReviews ? 'list' : 'scroll'}>
      {renderContent()}
    </Screen>
  );
}
