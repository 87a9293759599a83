import { StyleSheet, View } from 'react-native';

import { useOpenProduct } from '@/components/catalog/useOpenProduct';
import { ProductImage } from '@/components/product/ProductImage';
import { ListRow } from '@/components/ui/ListRow';
import { routinesCopy } from '@/copy/routines';
import { ACTIONS_BY_CATEGORY, type SuggestionTarget } from '@/domain/routines/productSteps';
import { useRecommendations } from '@/components/recommendations/useRecommendations';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

const copy = routinesCopy.suggestion;

/** The best product for an action that the routines lack. A poor match is not suggested. */
export function StepSuggestion({ missing, categories }: SuggestionTarget) {
  const openProduct = useOpenProduct();
  const [recommendation] = useRecommendations(categories).recommendations;
  if (!recommendation) return null;

  const { product, productScore } = recommendation;
  if (productScore.score === null || productScore.matchLevel === 'poor') return null;
  return (
    <View style={styles.card}>
      <ListRow
        title={copy.formatTitle(missing, ACTIONS_BY_CATEGORY[product.category])}
        subtitle={copy.formatMessage(product.name, productScore.score)}
        leading={<ProductImage product={product} size={54} />}
        onPress={() => openProduct(product.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingLeft: 10,
    paddingRight: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.notice,
  },
});
