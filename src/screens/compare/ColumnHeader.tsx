import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { StyleSheet, View } from 'react-native';

import type { ProductSummary } from '@/api/schema';
import { useOpenProduct } from '@/components/catalog/useOpenProduct';
import { ProductImage } from '@/components/product/ProductImage';
import { joinLabels } from '@/components/ui/joinLabels';
import { Pressable } from '@/components/ui/Pressable';
import { compareCopy as copy } from '@/copy/compare';
import { colors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';

import { CellText } from './CellText';

const MAX_IMAGE_HEIGHT = 132;
const IMAGE_ASPECT_RATIO = 0.86;

interface ColumnHeaderProps {
  product: ProductSummary;
  width: number;
  isBest: boolean;
  onRemove: (productId: string) => void;
}

export function ColumnHeader({ product, width, isBest, onRemove }: ColumnHeaderProps) {
  const openProduct = useOpenProduct();
  const height = Math.min(width / IMAGE_ASPECT_RATIO, MAX_IMAGE_HEIGHT);
  return (
    <View style={{ width }}>
      <Pressable
        aria-label={joinLabels(product.name, product.brand, isBest && copy.best)}
        onPress={() => openProduct(product.id)}
      >
        <ProductImage
          product={product}
          style={[styles.image, isBest && styles.bestImage, { height }]}
        />
        <CellText color="secondary" numberOfLines={1}>
          {product.brand}
        </CellText>
        <CellText isStrong numberOfLines={4}>
          {product.name}
        </CellText>
      </Pressable>
      <Pressable
        aria-label={copy.describeRemove(product.name)}
        haptic="light"
        onPress={() => onRemove(product.id)}
        style={styles.removeButton}
      >
        <View style={styles.removeIcon}>
          <XIcon size={12} color={colors.textSecondary} weight="bold" />
        </View>
      </Pressable>
    </View>
  );
}

/** Heads the second column while there is only one product. */
export function EmptyColumnHeader({ onPress }: { onPress: () => void }) {
  return (
    <Pressable aria-label={copy.emptySlot} onPress={onPress} style={styles.emptyColumn}>
      <PlusIcon size={26} color={colors.link} />
      <CellText isStrong color="link">
        {copy.emptySlot}
      </CellText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  image: { marginBottom: 6, paddingTop: spacing.sm },
  bestImage: { borderWidth: 2, borderColor: colors.accentFill },
  removeButton: {
    position: 'absolute',
    top: -spacing.sm,
    right: -6,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeIcon: { padding: 5, borderRadius: radii.capsule, backgroundColor: colors.card },
  emptyColumn: {
    flex: 1,
    height: MAX_IMAGE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentLight,
  },
});
