import { StyleSheet, View } from 'react-native';

import type { ProductSummary } from '@/api/schema';
import { ScoredProductCard } from '@/components/catalog/ScoredProductCard';
import { useOpenProduct } from '@/components/catalog/useOpenProduct';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { ProductTile } from '@/components/product/ProductTile';
import { FadeIn } from '@/components/ui/FadeIn';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import { categoryLabels } from '@/copy/catalog';
import { useProductScore } from '@/store/scores';
import { spacing } from '@/theme/layout';

export const TILE_COUNT = 3;
/** The window width below which a tile would break its words. */
const MIN_TILE_LAYOUT_WIDTH = 320;

interface FeaturedProduct {
  product: ProductSummary;
  caption?: string;
}

/** Tiles if they fill their row and have room for their text, and otherwise full-width cards. */
export function FeaturedProducts({ items }: { items: readonly FeaturedProduct[] }) {
  const isNarrow = useIsNarrow(MIN_TILE_LAYOUT_WIDTH);
  if (isNarrow || items.length < TILE_COUNT) {
    return items.map((item) => <ScoredProductCard key={item.product.id} {...item} />);
  }
  return (
    <FadeIn style={styles.row}>
      {items.map((item) => (
        <ScoredProductTile key={item.product.id} {...item} />
      ))}
    </FadeIn>
  );
}

function ScoredProductTile({ product, caption }: FeaturedProduct) {
  const score = useProductScore(product);
  const openProduct = useOpenProduct();
  return (
    <ProductTile
      product={product}
      score={score ?? undefined}
      caption={caption ?? categoryLabels[product.category]}
      trailingAction={<FavoriteButton product={product} />}
      onPress={() => openProduct(product.id)}
    />
  );
}

export function FeaturedProductsSkeleton() {
  return (
    <SkeletonGroup style={styles.row}>
      {Array.from({ length: TILE_COUNT }, (_, index) => (
        <View key={index} style={styles.skeletonTile}>
          <Skeleton style={styles.skeletonImage} />
          <Skeleton width="55%" height={11} />
          <Skeleton width="90%" height={13} />
          <Skeleton width="70%" height={13} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingBottom: spacing.xs },
  skeletonTile: { flex: 1, gap: spacing.sm },
  skeletonImage: { height: 'auto', aspectRatio: 0.88 },
});
