import { Image } from 'expo-image';
import { createContext, use, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ProductSummary } from '@/api/schema';
import { getBrandPalette } from '@/components/art/brandIdentity';
import { Container } from '@/components/art/Container';
import { RadialGlow } from '@/components/art/RadialGlow';
import { artColors } from '@/theme/artColors';
import { radii } from '@/theme/layout';

/** The prefix of an `imageUrl` that is a path on the API. */
export const ImageBaseUrlContext = createContext('');

interface ProductImageProps {
  product: Pick<ProductSummary, 'brand' | 'category' | 'imageUrl'>;
  /** The side of a square. Without it, `style` must give a height or an aspect ratio. */
  size?: number;
  /** Padding insets the photo or container, and not the tint. */
  style?: StyleProp<ViewStyle>;
}

/** The product's photo, or its drawn container when it has none or the photo fails to load. */
export function ProductImage({ product, size, style }: ProductImageProps) {
  const { brand, category } = product;
  const baseUrl = use(ImageBaseUrlContext);
  const imageUrl = product.imageUrl?.startsWith('/')
    ? baseUrl + product.imageUrl
    : product.imageUrl;
  // The URL is stored, and not a flag, because lists recycle this component for other products.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const backgroundColor = getBrandPalette(brand).background;
  const squareStyle = size !== undefined && {
    width: size,
    height: size,
    borderRadius: Math.min(radii.tile, size / 4),
  };

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor }, squareStyle, style]}>
      <RadialGlow color={artColors.highlight} opacity={0.9} radius={58} />
      <View style={styles.content}>
        {imageUrl && imageUrl !== failedUrl ? (
          <Image
            testID="product-photo"
            source={imageUrl}
            recyclingKey={imageUrl}
            contentFit="contain"
            onError={() => setFailedUrl(imageUrl)}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <View testID="product-container" style={styles.container}>
            <Container category={category} brand={brand} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.tile, overflow: 'hidden' },
  content: { flex: 1 },
  container: { position: 'absolute', inset: '7%' },
});
