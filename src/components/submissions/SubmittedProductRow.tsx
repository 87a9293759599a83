import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SubmittedProduct } from '@/api/schema';
import { Photo } from '@/components/photos/Photo';
import { ProductImage } from '@/components/product/ProductImage';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/layout';

interface SubmittedProductRowProps {
  product: SubmittedProduct;
  /** Replaces the product's catalog image. */
  frontPhotoId?: string | null;
  caption: string;
  /** Leaves room for a control at the top right. */
  hasTrailingAction?: boolean;
  /** Badges. */
  children?: ReactNode;
}

/** The image and name of a submission's product, at the top of a card. */
export function SubmittedProductRow({
  product,
  frontPhotoId,
  caption,
  hasTrailingAction = false,
  children,
}: SubmittedProductRowProps) {
  return (
    <View style={styles.row}>
      {frontPhotoId ? (
        <Photo photoId={frontPhotoId} hasUploadMarker={false} style={styles.image} />
      ) : (
        <ProductImage product={product} style={styles.image} />
      )}
      <View style={styles.details}>
        <View style={[styles.heading, hasTrailingAction && styles.headingBesideAction]}>
          <Text variant="overline" color="secondary" numberOfLines={1}>
            {product.brand}
          </Text>
          <Text variant="heading" numberOfLines={3}>
            {product.name}
          </Text>
        </View>
        <Text variant="caption" color="secondary" numberOfLines={2}>
          {caption}
        </Text>
        {Boolean(children) && <BadgeRow style={styles.badges}>{children}</BadgeRow>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, margin: -6 },
  image: { width: '27%', minHeight: 90 },
  details: { flex: 1, justifyContent: 'center', gap: spacing.xxs, paddingVertical: spacing.xs },
  heading: { gap: spacing.xxs },
  headingBesideAction: { paddingRight: spacing.xxl },
  badges: { marginTop: spacing.xs },
});
