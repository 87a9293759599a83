import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProductSummary } from '@/api/schema';
import { describeProduct } from '@/components/product/describeProduct';
import { ProductImage } from '@/components/product/ProductImage';
import { ScoreBadge } from '@/components/product/ScoreBadge';
import { joinLabels } from '@/components/ui/joinLabels';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import type { ProductScore } from '@/domain/score/calculateScore';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';
import { maxFontScales } from '@/theme/typography';

interface ProductTileProps {
  product: ProductSummary;
  onPress: () => void;
  score?: ProductScore;
  /** A line under the name, such as the reason for a recommendation. */
  caption: string;
  /** A 44-point control at the top right. It is the tile's sibling, so that buttons do not nest. */
  trailingAction: ReactNode;
}

/** The tiles of a row share its width equally. */
export function ProductTile({
  product,
  onPress,
  score,
  caption,
  trailingAction,
}: ProductTileProps) {
  const textProps = { numberOfLines: 3, maxFontSizeMultiplier: maxFontScales.title };
  return (
    <View style={styles.tile}>
      <Pressable
        aria-label={joinLabels(describeProduct(product, score), caption)}
        onPress={onPress}
        style={styles.content}
      >
        <ProductImage product={product} style={styles.image} />
        <View style={styles.score}>
          {score && <ScoreBadge compact score={score} style={styles.scoreBadge} />}
        </View>
        <Text {...textProps} variant="caption" color="secondary" numberOfLines={1}>
          {product.brand}
        </Text>
        <Text {...textProps} variant="captionStrong">
          {product.name}
        </Text>
        <Text {...textProps} variant="caption" color="secondary" style={styles.caption}>
          {caption}
        </Text>
      </Pressable>
      <View style={styles.trailingAction}>{trailingAction}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1 },
  content: { flexGrow: 1 },
  image: { width: '100%', aspectRatio: 0.88, marginBottom: 6, paddingTop: spacing.gutter },
  score: { position: 'absolute', top: 6, left: 6 },
  scoreBadge: { backgroundColor: colors.card },
  // Aligns the captions of a row whose names differ in length.
  caption: { marginTop: 'auto', paddingTop: spacing.xs },
  trailingAction: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
});
