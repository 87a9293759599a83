import { StyleSheet, View } from 'react-native';

import type { ProductReference } from '@/api/schema';
import { ProductImage } from '@/components/product/ProductImage';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { spacing } from '@/theme/layout';

interface ReviewedProductRowProps {
  product: ProductReference;
  onPress?: () => void;
}

/** The first row of a card, which names the product that the card is about. */
export function ReviewedProductRow({ product, onPress }: ReviewedProductRowProps) {
  return (
    <View style={styles.row}>
      <ListRow
        title={product.name}
        subtitle={product.brand}
        leading={<ProductImage product={product} size={48} />}
        onPress={onPress}
      />
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, marginTop: -spacing.md },
});
