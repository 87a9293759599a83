import { StyleSheet, View } from 'react-native';

import type { ProductSummary } from '@/api/schema';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { FlagIcon } from '@/components/product/FlagIcon';
import { ProductRow } from '@/components/product/ProductRow';
import { BadgeRow } from '@/components/ui/BadgeRow';
import { joinLabels } from '@/components/ui/joinLabels';
import { ListSection } from '@/components/ui/ListSection';
import { Text } from '@/components/ui/Text';
import { flagLabels, unscoredReasonLabels } from '@/copy/catalog';
import { compareCopy as copy } from '@/copy/compare';
import { joinWords } from '@/copy/format';
import { getDisplayName } from '@/copy/ingredientNames';
import { flagIngredients, type FlaggedItem } from '@/domain/score/flagIngredients';
import type { ScoringModel } from '@/domain/score/scoringModel';
import { colors, tones } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

interface LeadingIngredientsSectionProps {
  products: readonly ProductSummary[];
  model: ScoringModel;
}

/** A full-width row for each product, because ingredient names are too long for the columns. */
export function LeadingIngredientsSection({ products, model }: LeadingIngredientsSectionProps) {
  return (
    <ListSection title={copy.ingredientsTitle}>
      {products.map((product) => (
        <ProductIngredients key={product.id} product={product} model={model} />
      ))}
    </ListSection>
  );
}

function ProductIngredients({ product, model }: { product: ProductSummary; model: ScoringModel }) {
  const items = flagIngredients(product.label, model);
  const leadingItems = items.filter(
    ({ position }) => position !== null && position <= model.rules.leadingPositionCount,
  );
  const avoidedNames = items
    .filter(({ reason }) => reason.kind === 'avoided')
    .map(({ item }) => getDisplayName(item));

  return (
    <View style={styles.product}>
      <ProductRow product={product} trailing={<FavoriteButton product={product} />} />
      <BadgeRow>
        {leadingItems.map((flaggedItem) => (
          <IngredientTag key={flaggedItem.position} flaggedItem={flaggedItem} />
        ))}
      </BadgeRow>
      {leadingItems.length === 0 && (
        <Text variant="caption" color="secondary">
          {unscoredReasonLabels['ingredients-unknown']}
        </Text>
      )}
      {avoidedNames.length > 0 && (
        <Text variant="captionStrong" color="red" style={styles.avoidedNames}>
          {copy.formatAvoidedNames(joinWords([...new Set(avoidedNames)]))}
        </Text>
      )}
    </View>
  );
}

function IngredientTag({ flaggedItem: { item, flag } }: { flaggedItem: FlaggedItem }) {
  const name = getDisplayName(item);
  const backgroundColor = flag === 'green' ? colors.recessed : tones[flag].tint;
  return (
    <View
      accessible
      aria-label={joinLabels(name, flagLabels[flag])}
      style={[styles.tag, { backgroundColor }]}
    >
      <FlagIcon flag={flag} size={15} />
      <Text variant="caption" style={styles.tagName}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  product: { paddingBottom: spacing.lg },
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 5,
    paddingLeft: 6,
    paddingRight: 10,
    borderRadius: radii.field,
  },
  tagName: { flexShrink: 1 },
  avoidedNames: { paddingTop: spacing.sm },
});
