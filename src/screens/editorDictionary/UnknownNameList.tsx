import { FlashList } from '@shopify/flash-list';
import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { UnknownName } from '@/api/schema';
import { UnknownNameSheet } from '@/components/dictionary/UnknownNameSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { LoadingState } from '@/components/ui/LoadingState';
import { Text } from '@/components/ui/Text';
import { useContentInsets } from '@/components/ui/useContentInsets';
import { dictionaryCopy as copy } from '@/copy/dictionary';
import { editorCopy } from '@/copy/editor';
import { getPrintedName } from '@/copy/ingredientNames';
import { useUnknownNames } from '@/store/dictionary';
import { spacing } from '@/theme/layout';

import { RowSkeleton } from './RowSkeleton';

export function UnknownNameList() {
  const { data: unknownNames, error, refetch } = useUnknownNames();
  const contentInsets = useContentInsets();
  const [selectedName, setSelectedName] = useState<string | null>(null);

  function renderName({ item }: { item: UnknownName }) {
    return (
      <View style={styles.row}>
        <ListCard>
          <ListRow
            leading={<IconCircle icon={QuestionIcon} tone="amber" />}
            title={getPrintedName(item)}
            subtitle={copy.formatProductCount(item.productCount)}
            onPress={() => setSelectedName(item.name)}
          />
        </ListCard>
      </View>
    );
  }

  return (
    <>
      <FlashList
        data={unknownNames}
        keyExtractor={({ name }) => name}
        renderItem={renderName}
        contentContainerStyle={contentInsets}
        ListHeaderComponent={
          unknownNames?.length ? (
            <Text variant="small" color="secondary" style={styles.intro}>
              {copy.unknownIntro}
            </Text>
          ) : null
        }
        ListEmptyComponent={
          unknownNames ? (
            <EmptyState {...copy.noUnknownNames} icon={ChecksIcon} tone="green" />
          ) : (
            <LoadingState
              error={error}
              onRetry={refetch}
              skeleton={<RowSkeleton />}
              offlineCopy={editorCopy.offline}
            />
          )
        }
      />
      {selectedName !== null && (
        <UnknownNameSheet name={selectedName} onClose={() => setSelectedName(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  intro: { paddingBottom: spacing.md },
  row: { paddingBottom: spacing.sm },
});
