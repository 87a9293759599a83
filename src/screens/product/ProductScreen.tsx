import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';

import { hasErrorCode } from '@/api/errors';
import { LoadingState } from '@/components/loading/LoadingState';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { productCopy as copy } from '@/copy/product';
import type { RootScreenProps } from '@/navigation/routes';
import { useProduct } from '@/store/products';
import { useStoredSummaries } from '@/store/storedSummaries';

import { ProductDetail } from './ProductDetail';
import { ProductLoadNotice } from './ProductLoadNotice';
import { ProductSkeleton } from './ProductSkeleton';

export function ProductScreen({ navigation, route }: RootScreenProps<'Product'>) {
  const { productId } = route.params;
  const { product, error, refetch } = useProduct(productId);
  const storedSummary = useStoredSummaries().get(productId);
  const summary = hasErrorCode(error, 'not-found') ? undefined : (product ?? storedSummary);
  const reloadProduct = () => void refetch();

  if (summary) {
    return (
      <ProductDetail
        summary={summary}
        product={product}
        loadNotice={<ProductLoadNotice error={error} onRetry={reloadProduct} />}
        onBack={navigation.goBack}
      />
    );
  }
  if (!error) return <ProductSkeleton onBack={navigation.goBack} />;
  return (
    <Screen onBack={navigation.goBack}>
      <ProductError
        error={error}
        onRetry={reloadProduct}
        onSearch={() => navigation.popTo('Tabs', { screen: 'SearchTab' })}
      />
    </Screen>
  );
}

interface ProductErrorProps {
  error: Error;
  onRetry: () => void;
  onSearch: () => void;
}

function ProductError({ error, onRetry, onSearch }: ProductErrorProps) {
  if (hasErrorCode(error, 'not-found')) {
    const { title, message, search } = copy.notFound;
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title={title}
        message={message}
        action={{ label: search, onPress: onSearch }}
      />
    );
  }
  return <LoadingState error={error} offlineCopy={copy.offline} onRetry={onRetry} />;
}
