import { ColumnsIcon } from 'phosphor-react-native/src/icons/Columns';
import { useState } from 'react';

import type { ProductSummary } from '@/api/schema';
import { ProductPickerSheet } from '@/components/catalog/ProductPickerSheet';
import { useCompareActions } from '@/components/compare/useCompareActions';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { compareCopy as copy } from '@/copy/compare';
import { MAX_COMPARE_COUNT } from '@/domain/comparison';
import type { RootScreenProps } from '@/navigation/routes';
import { useCompareSet } from '@/store/compareSet';

import { Comparison } from './Comparison';

export function CompareScreen({ navigation }: RootScreenProps<'Compare'>) {
  const productIds = useCompareSet();
  const { addProducts } = useCompareActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [pickedProducts, setPickedProducts] = useState<ProductSummary[]>([]);
  const addAction = {
    label: copy.getAddLabel(productIds.length),
    onPress: () => setIsPickerOpen(true),
  };

  function addPickedProduct(product: ProductSummary) {
    setPickedProducts([...pickedProducts, product]);
    void addProducts([product.id]);
  }

  return (
    <Screen
      onBack={navigation.goBack}
      title={copy.title}
      actions={
        productIds.length === MAX_COMPARE_COUNT ? (
          <Text variant="overline" color="secondary">
            {copy.fullCount}
          </Text>
        ) : (
          productIds.length > 0 && <Button {...addAction} variant="link" />
        )
      }
    >
      {productIds.length === 0 ? (
        <EmptyState {...copy.empty} icon={ColumnsIcon} action={addAction} />
      ) : (
        <Comparison
          productIds={productIds}
          pickedProducts={pickedProducts}
          onAdd={addAction.onPress}
        />
      )}
      <ProductPickerSheet
        visible={isPickerOpen}
        addedProductIds={productIds}
        onSelect={addPickedProduct}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}
