import { useNavigation } from '@react-navigation/native';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RetryNotice } from '@/components/loading/RetryNotice';
import { Button } from '@/components/ui/Button';
import { DividedList } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { dictionaryCopy, unknownNameCopy as copy } from '@/copy/dictionary';
import { formatFunctions, getPrintedName } from '@/copy/ingredientNames';
import { useIngredientSearch } from '@/store/dictionary';
import { useDebouncedValue } from '@/store/useDebouncedValue';
import { spacing } from '@/theme/layout';

/** Leads from an unrecognized label name to a new dictionary entry, or to an alias of one. */
export function UnknownNameSheet({ name, onClose }: { name: string; onClose: () => void }) {
  const { navigate } = useNavigation();

  function openForm(ingredientId?: string) {
    onClose();
    navigate('IngredientForm', { ingredientId, name });
  }

  return (
    <Sheet visible overline={copy.overline} title={getPrintedName({ name })} onClose={onClose}>
      <Button icon={PlusIcon} label={copy.addIngredient} onPress={() => openForm()} />
      <IngredientPicker onSelect={openForm} />
    </Sheet>
  );
}

interface PickerProps {
  onSelect: (ingredientId: string) => void;
}

function IngredientPicker({ onSelect }: PickerProps) {
  const [text, setText] = useState('');
  const queryText = useDebouncedValue(text.trim());
  // The sheet is as tall as its content, so fewer results would move the field during typing.
  const minHeight = useWindowDimensions().height * 0.7;

  return (
    <View style={[styles.picker, { minHeight }]}>
      <SectionHeader variant="overline" title={copy.aliasTitle} />
      <SearchField
        aria-label={dictionaryCopy.search}
        placeholder={dictionaryCopy.searchPlaceholder}
        value={text}
        onChangeText={setText}
      />
      {queryText === '' ? (
        <Hint message={copy.searchHint} />
      ) : (
        <SearchResults queryText={queryText} onSelect={onSelect} />
      )}
    </View>
  );
}

function SearchResults({ queryText, onSelect }: PickerProps & { queryText: string }) {
  const { data: ingredients, error, refetch } = useIngredientSearch(queryText);

  if (error) return <RetryNotice title={copy.searchFailed} error={error} onRetry={refetch} />;
  if (!ingredients) {
    return (
      <SkeletonGroup>
        <Skeleton height={48} />
        <Skeleton height={48} />
      </SkeletonGroup>
    );
  }
  if (ingredients.length === 0) return <Hint message={copy.noMatch} />;
  return (
    <DividedList>
      {ingredients.map(({ id, inciName, commonName, functions }) => (
        <ListRow
          key={id}
          title={inciName}
          subtitle={commonName ?? formatFunctions(functions)}
          onPress={() => onSelect(id)}
        />
      ))}
    </DividedList>
  );
}

function Hint({ message }: { message: string }) {
  return (
    <Text variant="small" color="secondary">
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm, marginTop: spacing.sm },
});
