import { useNavigation } from '@react-navigation/native';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';

import { PagedList } from '@/components/loading/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { dictionaryCopy as copy, unknownNameCopy } from '@/copy/dictionary';
import { editorCopy } from '@/copy/editor';
import { useIngredientSearch } from '@/store/dictionary';

import { IngredientCard } from './IngredientCard';
import { RowSkeleton } from './RowSkeleton';

export function IngredientList({ queryText }: { queryText: string }) {
  const { navigate } = useNavigation();
  const search = useIngredientSearch(queryText);
  const addAction = {
    label: unknownNameCopy.addIngredient,
    onPress: () => navigate('IngredientForm', { name: queryText }),
  };

  return (
    <PagedList
      // Remounting returns the list to the top for each query.
      key={queryText}
      query={search}
      items={search.data}
      renderItem={(ingredient) => <IngredientCard ingredient={ingredient} />}
      Skeleton={RowSkeleton}
      emptyState={<EmptyState {...copy.noMatch} icon={MagnifyingGlassIcon} action={addAction} />}
      nextPageErrorTitle={editorCopy.nextPageFailed}
      offlineCopy={editorCopy.offline}
    />
  );
}
