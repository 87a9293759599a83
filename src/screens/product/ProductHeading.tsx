import { StyleSheet, View } from 'react-native';

import type { ProductSummary } from '@/api/schema';
import { RatingLabel } from '@/components/product/RatingLabel';
import { Text } from '@/components/ui/Text';
import { Title } from '@/components/ui/Title';
import { productCopy as copy } from '@/copy/product';
import { spacing } from '@/theme/layout';

/** A longer name is set smaller, so that it does not push the score off the first screen. */
const MAX_HEADLINE_LENGTH = 56;

interface ProductHeadingProps {
  product: ProductSummary;
  rebuyCount?: number;
}

export function ProductHeading({ product, rebuyCount }: ProductHeadingProps) {
  const { name, ratingAvg, reviewCount } = product;
  return (
    <View style={styles.heading}>
      <Text variant="overline" color="secondary">
        {copy.formatOverline(product)}
      </Text>
      <Title variant={name.length > MAX_HEADLINE_LENGTH ? 'section' : 'headline'}>{name}</Title>
      {reviewCount > 0 && (
        <View style={styles.rating}>
          <RatingLabel ratingAvg={ratingAvg} reviewCount={reviewCount} />
          {rebuyCount !== undefined && (
            <Text variant="caption" color="secondary">
              · {copy.formatRebuyShare(rebuyCount / reviewCount)}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  rating: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
