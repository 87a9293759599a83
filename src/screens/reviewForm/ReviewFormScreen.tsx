import { useStore } from 'zustand';

import { useStores } from '@/AppProvider';
import { LoadingState } from '@/components/loading/LoadingState';
import { Screen } from '@/components/ui/Screen';
import type { RootScreenProps } from '@/navigation/routes';
import { useOwnReview, useOwnReviewsRefresh } from '@/store/ownReviews';
import { useProduct } from '@/store/products';

import { ReviewForm } from './ReviewForm';

/** Opens the member's existing review of the product, if there is one. */
export function ReviewFormScreen({ navigation, route }: RootScreenProps<'ReviewForm'>) {
  const { productId } = route.params;
  const { state } = useStores().ownReviews;
  const areReviewsLoading = useStore(state, ({ isLoaded, fetchError }) => !isLoaded && !fetchError);
  const { product: fetchedProduct, error, refetch } = useProduct(productId);
  const product = useOwnReview(productId)?.product ?? fetchedProduct;
  useOwnReviewsRefresh();

  if (product && !areReviewsLoading) return <ReviewForm product={product} />;
  return (
    <Screen onClose={navigation.goBack}>
      <LoadingState error={error} onRetry={refetch} />
    </Screen>
  );
}
