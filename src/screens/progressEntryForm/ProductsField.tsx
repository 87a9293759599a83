import { ClockCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ClockCounterClockwise';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import type { ProductReference } from '@/api/schema';
import { ProductPickerSheet } from '@/components/catalog/ProductPickerSheet';
import { ProductRow } from '@/components/product/ProductRow';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { progressEntryCopy } from '@/copy/progressEntry';
import { progressEntryFormCopy as copy } from '@/copy/progressEntryForm';
import { colors } from '@/theme/colors';

import { ENTRY_LIMITS, type EntryFormControl } from './entryFormSchema';

const MAX_PRODUCT_COUNT = ENTRY_LIMITS.productIds.maxItems;

interface ProductsFieldProps {
  control: EntryFormControl;
  previousProducts: ProductReference[] | undefined;
}

export function ProductsField({ control, previousProducts }: ProductsFieldProps) {
  const { value: products, onChange } = useController({ control, name: 'products' }).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isFull = products.length >= MAX_PRODUCT_COUNT;

  return (
    <>
      <SectionHeader title={progressEntryCopy.products} />
      <ListCard>
        {products.map((product) => (
          <ProductRow
            key={product.id}
            product={product}
            trailing={
              <IconButton
                variant="plain"
                icon={XIcon}
                iconColor={colors.textSecondary}
                aria-label={copy.describeProductRemoval(product.name)}
                onPress={() => onChange(products.filter(({ id }) => id !== product.id))}
              />
            }
          />
        ))}
        {products.length === 0 && previousProducts && (
          <ListRow
            icon={ClockCounterClockwiseIcon}
            title={copy.repeatProducts}
            subtitle={previousProducts.map(({ name }) => name).join(', ')}
            trailing={null}
            onPress={() => onChange(previousProducts)}
          />
        )}
        <ListRow
          icon={MagnifyingGlassIcon}
          title={copy.addProduct}
          subtitle={isFull ? copy.describeProductLimit(MAX_PRODUCT_COUNT) : copy.addProductHint}
          disabled={isFull}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
      <ProductPickerSheet
        visible={isPickerOpen}
        addedProductIds={products.map(({ id }) => id)}
        onSelect={(product) => onChange([...products, product])}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
