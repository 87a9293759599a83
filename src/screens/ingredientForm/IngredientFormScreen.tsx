import { LoadingState } from '@/components/loading/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ingredientFormCopy as copy } from '@/copy/dictionary';
import { editorCopy } from '@/copy/editor';
import type { RootScreenProps } from '@/navigation/routes';
import { useIngredient } from '@/store/dictionary';

import { IngredientForm } from './IngredientForm';

export function IngredientFormScreen({ navigation, route }: RootScreenProps<'IngredientForm'>) {
  const { ingredientId, name } = route.params ?? {};
  const { data: ingredient, error, refetch } = useIngredient(ingredientId);

  if (ingredient || !ingredientId) return <IngredientForm ingredient={ingredient} newName={name} />;
  return (
    <Screen headerLabel={copy.headerLabel} onClose={navigation.goBack}>
      <LoadingState error={error} onRetry={refetch} offlineCopy={editorCopy.offline} />
    </Screen>
  );
}
