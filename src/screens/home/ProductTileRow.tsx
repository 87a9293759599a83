import { StyleSheet, View } from 'react-native';

import type { ProductSummary } from '@/api/schema';
import { useOpenProduct } from '@/components/catalog/useOpenProduct';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { ProductTile } from '@/components/product/ProductTile';
import { FadeIn } from '@/components/ui/FadeIn';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import type { ProductScore } from '@/domain/score/calculateScore';
import { spacing } from '@/theme/layout';

export const TILE_COUNT = 3;

interface ProductTileRowProps {
  tiles: readonly { product: ProductSummary; score?: ProductScore; caption: string }[];
}

export function ProductTileRow({ tiles }: ProductTileRowProps) {
  const openProduct = useOpenProduct();
  return (
    <FadeIn style={styles.row}>
      {tiles.map((tile) => (
        <ProductTile
          {...tile}
          key={tile.product.id}
          trailingAction={<FavoriteButton product={tile.product} />}
          onPress={() => openProduct(tile.product.id)}
          style={styles.tile}
        />
      ))}
    </FadeIn>
  );
}

export function ProductTileRowSkeleton() {
  return (
    <SkeletonGroup style={styles.row}>
      {Array.from({ length: TILE_COUNT }, (_, index) => (
        <View key={index} style={[styles.tile, styles.skeletonTile]}>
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
  tile: { flex: 1, maxWidth: `${100 / TILE_COUNT}%` },
  skeletonTile: { gap: spacing.sm },
  skeletonImage: { height: 'auto', aspectRatio: 0.88 },
});
