import { ColumnsIcon } from 'phosphor-react-native/src/icons/Columns';
import { StyleSheet, View } from 'react-native';

import type { ProductSummary } from '@/api/schema';
import { ScoredProductCard } from '@/components/catalog/ScoredProductCard';
import { useCompareActions } from '@/components/compare/useCompareActions';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Text } from '@/components/ui/Text';
import { useHardwareBack } from '@/components/ui/useHardwareBack';
import { compareCopy } from '@/copy/compare';
import { favoritesCopy } from '@/copy/favorites';
import { MIN_COMPARE_COUNT } from '@/domain/comparison';
import { useCompareSet } from '@/store/compareSet';
import { useFavorites } from '@/store/favorites';
import { spacing } from '@/theme/layout';

const copy = favoritesCopy.selection;

/** A favorite that a tap adds to the compare set, or removes from it. */
export function SelectableRow({ product }: { product: ProductSummary }) {
  const isSelected = useCompareSet().includes(product.id);
  const { addProducts, removeProducts } = useCompareActions();
  const toggleProduct = () =>
    isSelected ? removeProducts([product.id]) : addProducts([product.id]);

  return (
    <ScoredProductCard
      product={product}
      role="checkbox"
      aria-checked={isSelected}
      haptic="selection"
      onPress={toggleProduct}
      trailingAction={
        // The card is the checkbox that a screen reader finds.
        <View aria-hidden>
          <Checkbox aria-label={product.name} checked={isSelected} onChange={toggleProduct} />
        </View>
      }
    />
  );
}

interface SelectionFooterProps {
  onCompare: () => void;
  /** Called for Android's back button. */
  onCancel: () => void;
}

export function SelectionFooter({ onCompare, onCancel }: SelectionFooterProps) {
  const productIds = useCompareSet();
  const { removeProducts } = useCompareActions();
  const selectedFavorites = useFavorites().filter(({ product }) => productIds.includes(product.id));
  const otherCount = productIds.length - selectedFavorites.length;
  const canCompare = productIds.length >= MIN_COMPARE_COUNT;
  useHardwareBack(onCancel);

  return (
    <>
      {otherCount > 0 && (
        <Text variant="caption" color="secondary" align="center">
          {copy.formatOtherCount(otherCount)}
        </Text>
      )}
      <View style={styles.buttons}>
        {productIds.length > 0 && (
          <Button
            variant="secondary"
            label={copy.clear}
            onPress={() => removeProducts(productIds)}
          />
        )}
        <Button
          icon={ColumnsIcon}
          label={
            canCompare
              ? copy.formatCompare(productIds.length)
              : copy.formatMissingCount(MIN_COMPARE_COUNT - productIds.length)
          }
          aria-label={canCompare ? compareCopy.formatOpen(productIds.length) : undefined}
          disabled={!canCompare}
          onPress={onCompare}
          style={styles.compareButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  compareButton: { flex: 1 },
});
