import { ChecksIcon } from 'phosphor-react-native/src/icons/Checks';
import { QuestionIcon } from 'phosphor-react-native/src/icons/Question';
import { useState } from 'react';

import type { UnknownName } from '@/api/schema';
import { UnknownNameSheet } from '@/components/dictionary/UnknownNameSheet';
import { CardList } from '@/components/loading/CardList';
import { LoadingState } from '@/components/loading/LoadingState';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { dictionaryCopy as copy } from '@/copy/dictionary';
import { editorCopy } from '@/copy/editor';
import { getPrintedName } from '@/copy/ingredientNames';
import { useUnknownNames } from '@/store/dictionary';

import { RowSkeleton } from './RowSkeleton';

export function UnknownNameList() {
  const { data: unknownNames, error, refetch } = useUnknownNames();
  const [selectedName, setSelectedName] = useState<string | null>(null);

  function renderName(item: UnknownName) {
    return (
      <ListCard>
        <ListRow
          leading={<IconCircle icon={QuestionIcon} tone="amber" />}
          title={getPrintedName(item)}
          subtitle={copy.formatProductCount(item.productCount)}
          onPress={() => setSelectedName(item.name)}
        />
      </ListCard>
    );
  }

  function renderEmptyState() {
    if (unknownNames) return <EmptyState {...copy.noUnknownNames} icon={ChecksIcon} tone="green" />;
    return (
      <LoadingState
        error={error}
        onRetry={refetch}
        skeleton={<RowSkeleton />}
        offlineCopy={editorCopy.offline}
      />
    );
  }

  return (
    <>
      <CardList
        items={unknownNames}
        getKey={({ name }) => name}
        renderItem={renderName}
        header={
          Boolean(unknownNames?.length) && (
            <Text variant="small" color="secondary">
              {copy.unknownIntro}
            </Text>
          )
        }
        emptyState={renderEmptyState()}
      />
      {selectedName !== null && (
        <UnknownNameSheet name={selectedName} onClose={() => setSelectedName(null)} />
      )}
    </>
  );
}
