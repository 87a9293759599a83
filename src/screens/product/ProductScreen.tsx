import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';

import { hasErrorCode, NetworkError } from '@/api/errors';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { getErrorMessage } from '@/copy/errors';
import { productCopy as copy } from '@/copy/product';
import type { RootScreenProps } from '@/navigation/routes';
import { useProduct } from '@/store/products';

import { ProductDetail } from './ProductDetail';
import { ProductSkeleton } from './ProductSkeleton';

export function ProductScreen({ navigation, route }: RootScreenProps<'Product'>) {
  const { product, error, refetch } = useProduct(route.params.productId);

  if (product) return <ProductDetail product={product} onBack={navigation.goBack} />;
  if (!error) return <ProductSkeleton onBack={navigation.goBack} />;
  return (
    <Screen onBack={navigation.goBack}>
      <ProductError
        error={error}
        onRetry={() => void refetch()}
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
  if (error instanceof NetworkError)
    return <ErrorState offline {...copy.offline} onRetry={onRetry} />;
  return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
}
