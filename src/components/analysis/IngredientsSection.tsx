import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LabelAnalysis, LabelItem } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProportionBar } from '@/components/ui/ProportionBar';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { describeFlagCounts, ingredientsCopy as copy } from '@/copy/ingredients';
import { countFlags, INGREDIENT_FLAGS } from '@/domain/score/countFlags';
import { flagIngredients, type FlaggedItem } from '@/domain/score/flagIngredients';
import type { ScoringModel } from '@/domain/score/scoringModel';
import { spacing } from '@/theme/layout';

import { IngredientGroup } from './IngredientGroup';
import { IngredientSheet } from './IngredientSheet';

/** A longer list starts collapsed to its first COLLAPSED_ROW_COUNT rows and its red flags. */
const MAX_EXPANDED_ROW_COUNT = 16;
const COLLAPSED_ROW_COUNT = 10;

export function IngredientsSection({
  label,
  model,
}: {
  label: LabelAnalysis;
  model: ScoringModel;
}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedItem, setSelectedItem] = useState<FlaggedItem<LabelItem> | null>(null);
  const items = flagIngredients(label, model);
  if (items.length === 0) return null;

  const ingredientCount = label.ingredients.length;
  const ingredients = items.slice(0, ingredientCount);
  const isCollapsed = !isExpanded && ingredientCount > MAX_EXPANDED_ROW_COUNT;
  const visibleIngredients = ingredients.filter(
    ({ flag }, index) => !isCollapsed || index < COLLAPSED_ROW_COUNT || flag === 'red',
  );
  const hasScore = model.profile !== null && label.unscoredReason === null;
  const groupTitles = hasScore ? copy.scoredGroups : copy.unscoredGroups;
  const { leadingPositionCount } = model.rules;

  return (
    <>
      <SectionHeader title={copy.title} detail={copy.formatTotal(ingredientCount)} />
      <Card style={styles.card}>
        <FlagSummary items={ingredients} hasScore={hasScore} />
        <IngredientGroup
          title={groupTitles.leading}
          items={visibleIngredients.slice(0, leadingPositionCount)}
          onSelect={setSelectedItem}
        />
        <IngredientGroup
          title={groupTitles.trailing}
          items={visibleIngredients.slice(leadingPositionCount)}
          onSelect={setSelectedItem}
        />
        {isCollapsed && (
          <Button
            compact
            variant="secondary"
            icon={CaretDownIcon}
            label={copy.showAll(ingredientCount)}
            onPress={() => setIsExpanded(true)}
            style={styles.expandButton}
          />
        )}
        <IngredientGroup
          title={copy.mayContain}
          hint={copy.mayContainHint}
          items={items.slice(ingredientCount)}
          onSelect={setSelectedItem}
        />
      </Card>
      {selectedItem && (
        <IngredientSheet
          flaggedItem={selectedItem}
          ingredientCount={ingredientCount}
          hasScore={hasScore}
          onClose={() => setSelectedItem(null)}
        />
      )}
    </>
  );
}

function FlagSummary({ items, hasScore }: { items: FlaggedItem[]; hasScore: boolean }) {
  const counts = countFlags(items);
  const description = describeFlagCounts(counts, hasScore);
  return (
    <View style={styles.summary}>
      <ProportionBar
        aria-label={description}
        segments={INGREDIENT_FLAGS.map((flag) => ({ tone: flag, count: counts[flag] }))}
      />
      <Text aria-hidden variant="caption" color="secondary">
        {description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  summary: { gap: spacing.sm },
  expandButton: { marginTop: -spacing.sm, marginBottom: spacing.md },
});
