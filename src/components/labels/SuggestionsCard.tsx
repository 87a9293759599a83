import { StyleSheet, View } from 'react-native';

import type { LabelItem, LabelPreview } from '@/api/schema';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { DividedList } from '@/components/ui/Divider';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { labelPreviewCopy as copy } from '@/copy/labels';
import { spacing } from '@/theme/layout';

export type SuggestionHandler = (name: string, suggestion: string) => void;

interface SuggestionsCardProps {
  preview: LabelPreview;
  disabled: boolean;
  onSelect: SuggestionHandler;
}

export function SuggestionsCard({ preview, disabled, onSelect }: SuggestionsCardProps) {
  const items = [...preview.ingredients, ...preview.mayContain];
  const names = preview.doubtfulNames.filter(({ suggestions }) => suggestions.length > 0);
  if (names.length === 0) return null;

  return (
    <Card style={styles.card}>
      <SectionHeader variant="overline" title={copy.formatDoubtfulCount(names.length)} />
      <DividedList>
        {names.map(({ name, suggestions }) => (
          <View key={name} style={styles.row}>
            <Text variant="quote">“{name}”</Text>
            <Text variant="caption" color="secondary">
              {getPrompt(items.find((item) => item.name === name))}
            </Text>
            <ChipRow wrap>
              {suggestions.map((suggestion) => (
                <Chip
                  key={suggestion}
                  label={suggestion}
                  aria-label={copy.describeSuggestion(name, suggestion)}
                  disabled={disabled}
                  onPress={() => onSelect(name, suggestion)}
                />
              ))}
            </ChipRow>
          </View>
        ))}
      </DividedList>
    </Card>
  );
}

function getPrompt(item: LabelItem | undefined): string {
  if (item?.inciName) return copy.describeReading(item.inciName);
  return item?.matchKind === 'inferred' ? copy.misspelledPrompt : copy.unknownPrompt;
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  row: { gap: spacing.xxs, paddingVertical: spacing.sm },
});
