import { ColumnsIcon } from 'phosphor-react-native/src/icons/Columns';
import { useState } from 'react';

import type { ProductSummary } from '@/api/schema';
import { ProfilePrompt } from '@/components/account/ProfilePrompt';
import { ProductPickerSheet } from '@/components/catalog/ProductPickerSheet';
import { useCompareActions } from '@/components/compare/useCompareActions';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/useToast';
import { commonCopy } from '@/copy/common';
import { compareCopy as copy } from '@/copy/compare';
import { MAX_COMPARE_COUNT, MIN_COMPARE_COUNT } from '@/domain/comparison';
import type { RootScreenProps } from '@/navigation/routes';
import { useCompareSet } from '@/store/compareSet';
import { useScoringModel } from '@/store/scores';
import { useIsOnline } from '@/store/syncStatus';

import { ComparisonTable, ComparisonTableSkeleton } from './ComparisonTable';
import { LeadingIngredientsSection } from './LeadingIngredientsSection';
import { OutcomeCard } from './OutcomeCard';
import { UnavailableProductNotice } from './UnavailableProductNotice';
import { useComparedProducts } from './useComparedProducts';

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

interface ComparisonProps {
  productIds: readonly string[];
  pickedProducts: readonly ProductSummary[];
  onAdd: () => void;
}

function Comparison({ productIds, pickedProducts, onAdd }: ComparisonProps) {
  const { products, unavailableProducts, isLoading } = useComparedProducts(
    productIds,
    pickedProducts,
  );
  const { addProducts, removeProducts } = useCompareActions();
  const model = useScoringModel();
  const isOnline = useIsOnline();
  const showToast = useToast();

  async function removeWithUndo(removedIds: readonly string[], message: string) {
    if (!(await removeProducts(removedIds))) return;
    showToast({
      message,
      action: { label: commonCopy.undo, onPress: () => addProducts(removedIds) },
    });
  }

  const removeProduct = (productId: string) => removeWithUndo([productId], copy.removed);

  if (isLoading) return <ComparisonTableSkeleton columnCount={productIds.length} />;
  return (
    <>
      {!isOnline && products.length > 0 && <Notice variant="offline" message={copy.offline} />}
      {unavailableProducts.map((product) => (
        <UnavailableProductNotice
          key={product.productId}
          product={product}
          onRemove={removeProduct}
        />
      ))}
      {model?.profile && products.length >= MIN_COMPARE_COUNT && (
        <OutcomeCard products={products} model={model} profile={model.profile} />
      )}
      {products.length > 0 && (
        <>
          <ComparisonTable
            products={products}
            model={model}
            onAdd={onAdd}
            onRemove={removeProduct}
          />
          <ProfilePrompt />
          {model && <LeadingIngredientsSection products={products} model={model} />}
        </>
      )}
      <Button
        variant="destructiveLink"
        label={copy.clear}
        onPress={() => removeWithUndo(productIds, copy.cleared)}
      />
    </>
  );
}
