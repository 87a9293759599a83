import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { ProductSummary } from '@/api/schema';
import { RatingLabel } from '@/components/product/RatingLabel';
import { joinLabels } from '@/components/ui/joinLabels';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { Title } from '@/components/ui/Title';
import { catalogCopy } from '@/copy/catalog';
import { productCopy as copy } from '@/copy/product';
import { sizes, spacing } from '@/theme/layout';

/** A longer name is set smaller, so that it does not push the score off the first screen. */
const MAX_HEADLINE_LENGTH = 56;

interface ProductHeadingProps {
  product: ProductSummary;
  rebuyCount?: number;
}

export function ProductHeading({ product, rebuyCount }: ProductHeadingProps) {
  const { name } = product;
  return (
    <View style={styles.heading}>
      <Text variant="overline" color="secondary">
        {copy.formatOverline(product)}
      </Text>
      <Title variant={name.length > MAX_HEADLINE_LENGTH ? 'section' : 'headline'}>{name}</Title>
      <RatingLink product={product} rebuyCount={rebuyCount} />
    </View>
  );
}

function RatingLink({ product, rebuyCount }: ProductHeadingProps) {
  const { navigate } = useNavigation();
  const { id: productId, ratingAvg, reviewCount } = product;
  if (ratingAvg === null) return null;

  const rebuyShare = rebuyCount !== undefined && copy.formatRebuyShare(rebuyCount / reviewCount);
  return (
    <Pressable
      aria-label={joinLabels(catalogCopy.describeRating(ratingAvg, reviewCount), rebuyShare)}
      onPress={() => navigate('Reviews', { productId })}
      style={styles.rating}
    >
      <RatingLabel ratingAvg={ratingAvg} reviewCount={reviewCount} />
      {rebuyShare && (
        <Text variant="caption" color="secondary">
          · {rebuyShare}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  // The touch target overhangs its line of text.
  rating: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 6,
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
});
