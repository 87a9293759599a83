import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/AppProvider';
import { LoadErrorState } from '@/components/ui/LoadErrorState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { reviewFormCopy as copy } from '@/copy/reviewForm';
import type { RootScreenProps } from '@/navigation/routes';
import { useOwnReview } from '@/store/ownReviews';
import { useProduct } from '@/store/products';
import { radii } from '@/theme/layout';

import { ReviewForm } from './ReviewForm';

/** Opens the member's existing review of the product, if there is one. */
export function ReviewFormScreen({ navigation, route }: RootScreenProps<'ReviewForm'>) {
  const { productId } = route.params;
  const { state, refreshReviews } = useStores().ownReviews;
  const areReviewsLoading = useStore(state, ({ isLoaded, fetchError }) => !isLoaded && !fetchError);
  const { product: fetchedProduct, error, refetch } = useProduct(productId);
  const product = useOwnReview(productId)?.product ?? fetchedProduct;

  useEffect(() => {
    void refreshReviews();
  }, [refreshReviews]);

  if (product && !areReviewsLoading) return <ReviewForm product={product} />;
  if (!product && error) {
    return (
      <Screen onClose={navigation.goBack}>
        <LoadErrorState error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <Screen onClose={navigation.goBack} title={copy.title} emphasis={copy.emphasis}>
      <SkeletonGroup>
        <Skeleton height={250} radius={radii.card} />
        <Skeleton width="30%" />
        <Skeleton height={120} radius={radii.field} />
      </SkeletonGroup>
    </Screen>
  );
}
