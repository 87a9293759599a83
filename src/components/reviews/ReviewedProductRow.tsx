import { StyleSheet, View } from 'react-native';

import type { ProductReference } from '@/api/schema';
import { ProductRow } from '@/components/product/ProductRow';
import { Divider } from '@/components/ui/Divider';
import { spacing } from '@/theme/layout';

interface ReviewedProductRowProps {
  product: ProductReference;
  onPress?: () => void;
}

/** The first row of a card, which names the product that the card is about. */
export function ReviewedProductRow({ product, onPress }: ReviewedProductRowProps) {
  return (
    <View style={styles.row}>
      <ProductRow product={product} onPress={onPress} />
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, marginTop: -spacing.md },
});
