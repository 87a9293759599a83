import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';

import { loadNextPage } from '@/api/pages';
import { LoadingState } from '@/components/submissions/LoadingState';
import { EmptyState } from '@/components/ui/EmptyState';
import { RetryNotice } from '@/components/ui/RetryNotice';
import { useContentInsets } from '@/components/ui/useContentInsets';
import { dictionaryCopy as copy, unknownNameCopy } from '@/copy/dictionary';
import { editorCopy } from '@/copy/editor';
import { useIngredientSearch, type IngredientSearch } from '@/store/dictionary';

import { IngredientCard } from './IngredientCard';
import { RowSkeleton } from './RowSkeleton';

export function IngredientList({ queryText }: { queryText: string }) {
  const search = useIngredientSearch(queryText);
  const contentInsets = useContentInsets();

  return (
    <FlashList
      // Remounting returns the list to the top for each query.
      key={queryText}
      data={search.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <IngredientCard ingredient={item} />}
      onEndReached={() => loadNextPage(search)}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentInsets}
      ListEmptyComponent={<EmptyList search={search} queryText={queryText} />}
      ListFooterComponent={<ListFooter search={search} />}
    />
  );
}

function EmptyList({ search, queryText }: { search: IngredientSearch; queryText: string }) {
  const { navigate } = useNavigation();
  if (!search.data) {
    return (
      <LoadingState
        error={search.error}
        onRetry={search.refetch}
        skeleton={<RowSkeleton />}
        offlineCopy={editorCopy.offline}
      />
    );
  }
  const addIngredient = () => navigate('IngredientForm', { name: queryText });
  return (
    <EmptyState
      {...copy.noMatch}
      icon={MagnifyingGlassIcon}
      action={{ label: unknownNameCopy.addIngredient, onPress: addIngredient }}
    />
  );
}

function ListFooter({ search }: { search: IngredientSearch }) {
  if (search.isFetchNextPageError && !search.isFetching) {
    const { error, fetchNextPage } = search;
    return <RetryNotice title={editorCopy.nextPageFailed} error={error} onRetry={fetchNextPage} />;
  }
  return search.hasNextPage && <RowSkeleton rowCount={1} />;
}
