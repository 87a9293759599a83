import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { ProductSummary } from '@/api/schema';
import { ProductImage } from '@/components/product/ProductImage';
import { radii, spacing } from '@/theme/layout';

import { useHeroLayout } from './useHeroLayout';

/** Keeps a wide jar clear of the header's buttons. */
const IMAGE_INSET = 84;

interface ProductHeroProps {
  product: ProductSummary;
  scrollOffset: SharedValue<number>;
}

export function ProductHero({ product, scrollOffset }: ProductHeroProps) {
  const { heroHeight, topInset } = useHeroLayout();
  // iOS scrolls past the top edge. The image grows to fill that gap.
  const stretchStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + Math.max(-scrollOffset.get(), 0) / heroHeight }],
  }));

  return (
    <Animated.View style={[styles.container, stretchStyle]}>
      <ProductImage
        product={product}
        style={[styles.image, { height: heroHeight, paddingTop: topInset - spacing.sm }]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { transformOrigin: 'bottom' },
  image: {
    paddingBottom: spacing.xs,
    paddingHorizontal: IMAGE_INSET,
    borderRadius: 0,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
});
