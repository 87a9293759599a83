import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { productReferenceSchema } from '@/api/recordSchemas';
import type { ProductSummary } from '@/api/schema';
import { ProductPickerSheet } from '@/components/catalog/ProductPickerSheet';
import { useOpenProduct } from '@/components/catalog/useOpenProduct';
import { ProductRow } from '@/components/product/ProductRow';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { routineStepCopy as copy } from '@/copy/routineStep';
import { ACTIONS_BY_CATEGORY } from '@/domain/routines/productSteps';

import type { StepFormValues } from './stepForm';

/** In a new step, the product's category also sets the action, unless the member chose one. */
export function ProductField({ isNewStep }: { isNewStep: boolean }) {
  const { control, getFieldState, setValue } = useFormContext<StepFormValues>();
  const { value: product, onChange } = useController({
    control,
    name: 'product',
    rules: { deps: 'text' },
  }).field;
  const openProduct = useOpenProduct();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openPicker = () => setIsPickerVisible(true);

  function selectProduct(selectedProduct: ProductSummary) {
    onChange(productReferenceSchema.parse(selectedProduct));
    if (isNewStep && !getFieldState('action').isTouched) {
      setValue('action', ACTIONS_BY_CATEGORY[selectedProduct.category]);
    }
  }

  return (
    <>
      {product ? (
        <ListCard>
          <ProductRow
            product={product}
            trailing={
              <IconButton
                variant="plain"
                icon={XIcon}
                aria-label={copy.removeProduct}
                onPress={() => onChange(null)}
              />
            }
          />
          <ButtonRow>
            <Button variant="link" label={copy.changeProduct} onPress={openPicker} />
            <Button
              variant="link"
              label={copy.viewProduct}
              onPress={() => openProduct(product.id)}
            />
          </ButtonRow>
        </ListCard>
      ) : (
        <ListCard>
          <ListRow
            icon={MagnifyingGlassIcon}
            title={copy.chooseProduct}
            subtitle={copy.chooseProductHint}
            onPress={openPicker}
          />
        </ListCard>
      )}
      <ProductPickerSheet
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onSelect={selectProduct}
      />
    </>
  );
}
