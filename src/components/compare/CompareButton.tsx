import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ColumnsIcon } from 'phosphor-react-native/src/icons/Columns';

import type { ProductSummary } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { useToast } from '@/components/ui/useToast';
import { compareCopy as copy } from '@/copy/compare';
import { useCompareSet } from '@/store/compareSet';

import { useCompareActions } from './useCompareActions';

/** Adds the product to the compare set, or removes it. */
export function CompareButton({ product }: { product: ProductSummary }) {
  const productIds = useCompareSet();
  const { addProducts, removeProducts, viewAction } = useCompareActions();
  const showToast = useToast();
  const isAdded = productIds.includes(product.id);

  async function addProduct() {
    if (!(await addProducts([product.id]))) return;
    const message = copy.formatAdded(productIds.length + 1);
    showToast({ variant: 'success', message, action: viewAction });
  }

  async function removeProduct() {
    if (await removeProducts([product.id])) showToast({ message: copy.removed });
  }

  return (
    <Button
      variant="secondary"
      icon={isAdded ? CheckIcon : ColumnsIcon}
      label={isAdded ? copy.added : copy.compare}
      aria-label={isAdded ? copy.addedToCompare : copy.addToCompare}
      accessibilityHint={isAdded ? copy.removeHint : undefined}
      haptic="selection"
      onPress={isAdded ? removeProduct : addProduct}
    />
  );
}
