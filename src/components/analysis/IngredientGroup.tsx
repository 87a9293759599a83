import { StyleSheet, View } from 'react-native';

import type { LabelItem } from '@/api/schema';
import { FlagIcon } from '@/components/product/FlagIcon';
import { DividedList } from '@/components/ui/Divider';
import { joinLabels } from '@/components/ui/joinLabels';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { flagLabels } from '@/copy/catalog';
import { formatFunctions, getPrintedName } from '@/copy/ingredientNames';
import { ingredientsCopy as copy } from '@/copy/ingredients';
import { getReasonTitle } from '@/copy/score';
import type { FlaggedItem } from '@/domain/score/flagIngredients';
import { extractMatchWords } from '@/domain/score/matchWords';
import { spacing } from '@/theme/layout';

interface IngredientGroupProps {
  title: string;
  hint?: string;
  items: FlaggedItem<LabelItem>[];
  onSelect: (flaggedItem: FlaggedItem<LabelItem>) => void;
}

export function IngredientGroup({ title, hint, items, onSelect }: IngredientGroupProps) {
  if (items.length === 0) return null;

  return (
    <View style={styles.group}>
      <SectionHeader variant="overline" title={title} />
      {hint !== undefined && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
      <DividedList>
        {items.map((flaggedItem, index) => (
          <IngredientRow
            key={index}
            flaggedItem={flaggedItem}
            onPress={() => onSelect(flaggedItem)}
          />
        ))}
      </DividedList>
    </View>
  );
}

interface IngredientRowProps {
  flaggedItem: FlaggedItem<LabelItem>;
  onPress: () => void;
}

function IngredientRow({ flaggedItem, onPress }: IngredientRowProps) {
  const { item, position, flag } = flaggedItem;
  const title = getPrintedName(item);
  const subtitle = describeItem(flaggedItem);
  return (
    <ListRow
      aria-label={joinLabels(title, flag !== 'grey' && flagLabels[flag], subtitle)}
      title={title}
      subtitle={subtitle}
      onPress={onPress}
      leading={
        <View aria-hidden style={styles.leading}>
          <Text variant="caption" color="secondary" style={styles.position}>
            {position ?? '±'}
          </Text>
          <FlagIcon flag={flag} />
        </View>
      }
    />
  );
}

/** Returns "Shea butter · Butter, emollient", without repeating the title or itself. */
function describeItem({ item, reason }: FlaggedItem<LabelItem>): string {
  const { name, inciName, commonName, functions, matchKind } = item;
  const printedWords = extractMatchWords(name);
  const isCommonNamePrinted = extractMatchWords(commonName ?? '').every((word) =>
    printedWords.includes(word),
  );
  const parts = [
    reason.kind === 'avoided' && getReasonTitle(reason.criterion),
    matchKind === 'misspelling' && inciName && copy.formatReadAs(inciName),
    !isCommonNamePrinted && commonName,
    functions.length > 0 ? formatFunctions(functions) : copy.notRecognized,
  ];
  return [...new Set(parts.filter(Boolean))].join(' · ');
}

const styles = StyleSheet.create({
  group: { gap: spacing.xxs, paddingTop: spacing.xs },
  leading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  position: { minWidth: spacing.gutter },
});
