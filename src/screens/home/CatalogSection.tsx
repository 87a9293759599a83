import { useNavigation } from '@react-navigation/native';

import { RetryNotice } from '@/components/loading/RetryNotice';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { homeCopy } from '@/copy/home';
import { useProductSearch } from '@/store/productSearch';

import { FeaturedProducts, FeaturedProductsSkeleton, TILE_COUNT } from './FeaturedProducts';

const copy = homeCopy.catalog;

/** Replaces the recommendations while there are no scores to rank by. */
export function CatalogSection() {
  const { navigate } = useNavigation();
  const openSearch = () => navigate('Tabs', { screen: 'SearchTab' });
  return (
    <>
      <SectionHeader title={copy.title} action={{ label: copy.browse, onPress: openSearch }} />
      <CatalogProducts />
    </>
  );
}

function CatalogProducts() {
  const { data, error, isPending, refetch } = useProductSearch('');

  if (isPending) return <FeaturedProductsSkeleton />;
  if (!data) {
    return <RetryNotice title={copy.failed} error={error} onRetry={refetch} />;
  }
  if (data.products.length === 0) return <Notice message={copy.empty} />;

  const items = data.products.slice(0, TILE_COUNT).map((product) => ({ product }));
  return <FeaturedProducts items={items} />;
}
