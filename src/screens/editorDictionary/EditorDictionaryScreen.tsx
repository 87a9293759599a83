import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { dictionaryCopy as copy } from '@/copy/dictionary';
import type { RootScreenProps } from '@/navigation/routes';
import { useDebouncedValue } from '@/store/useDebouncedValue';
import { spacing } from '@/theme/layout';

import { IngredientList } from './IngredientList';
import { UnknownNameList } from './UnknownNameList';

const TAB_OPTIONS = [
  { value: 'ingredients', label: copy.tabs.ingredients },
  { value: 'unknownNames', label: copy.tabs.unknownNames },
] as const;

export function EditorDictionaryScreen({ navigation }: RootScreenProps<'EditorDictionary'>) {
  const [tab, setTab] = useState<keyof typeof copy.tabs>('ingredients');
  const [text, setText] = useState('');
  const queryText = useDebouncedValue(text.trim());

  return (
    <Screen
      body="list"
      title={copy.title}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon={PlusIcon}
          aria-label={copy.add}
          onPress={() => navigation.navigate('IngredientForm')}
        />
      }
    >
      <View style={styles.controls}>
        <SegmentedControl
          aria-label={copy.tabsLabel}
          options={TAB_OPTIONS}
          value={tab}
          onChange={setTab}
        />
        {tab === 'ingredients' && (
          <SearchField
            aria-label={copy.search}
            placeholder={copy.searchPlaceholder}
            value={text}
            onChangeText={setText}
          />
        )}
      </View>
      {tab === 'ingredients' ? <IngredientList queryText={queryText} /> : <UnknownNameList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
