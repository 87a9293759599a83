import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { ColumnsIcon } from 'phosphor-react-native/src/icons/Columns';
import { StyleSheet } from 'react-native';

import type { ProductSummary } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useToast } from '@/components/ui/useToast';
import { compareCopy as copy } from '@/copy/compare';
import { useCompareSet } from '@/store/compareSet';
import { colors } from '@/theme/colors';
import { sizes } from '@/theme/layout';

import { useCompareActions } from './useCompareActions';

interface CompareButtonProps {
  product: ProductSummary;
  /** Omits the label, for a row that is too narrow for it. */
  iconOnly?: boolean;
}

/** Adds the product to the compare set, or removes it. */
export function CompareButton({ product, iconOnly = false }: CompareButtonProps) {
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

  const buttonProps = {
    icon: isAdded ? CheckIcon : ColumnsIcon,
    'aria-label': isAdded ? copy.addedToCompare : copy.addToCompare,
    accessibilityHint: isAdded ? copy.removeHint : undefined,
    haptic: 'selection',
    onPress: isAdded ? removeProduct : addProduct,
  } as const;

  if (iconOnly) return <IconButton {...buttonProps} style={styles.iconButton} />;
  return (
    <Button {...buttonProps} variant="secondary" label={isAdded ? copy.added : copy.compare} />
  );
}

const styles = StyleSheet.create({
  iconButton: { width: sizes.button, height: sizes.button, borderColor: colors.borderStrong },
});
