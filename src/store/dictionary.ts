import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';

import { unwrapData } from '@/api/client';
import { mergePageItems, OFFSET_PAGING_OPTIONS } from '@/api/pages';
import { restartQueries } from '@/api/queryClient';
import type { IngredientInput } from '@/api/schema';
import { useAppContext } from '@/AppProvider';

export function useIngredientSearch(queryText: string) {
  const { api } = useAppContext();
  return useInfiniteQuery({
    queryKey: ['dictionary', 'search', queryText],
    queryFn: ({ pageParam: offset, signal }) =>
      unwrapData(api.GET('/ingredients', { params: { query: { q: queryText, offset } }, signal })),
    ...OFFSET_PAGING_OPTIONS,
    placeholderData: keepPreviousData,
    select: ({ pages }) => mergePageItems(pages),
  });
}

export function useUnknownNames() {
  const { api } = useAppContext();
  return useQuery({
    queryKey: ['dictionary', 'unknownNames'],
    queryFn: ({ signal }) => unwrapData(api.GET('/editor/unknown-names', { signal })),
  });
}

export function useIngredient(ingredientId: string | undefined) {
  const { api } = useAppContext();
  return useQuery({
    queryKey: ['ingredient', ingredientId],
    queryFn: ingredientId
      ? () =>
          unwrapData(
            api.GET('/editor/ingredients/{ingredientId}', { params: { path: { ingredientId } } }),
          )
      : skipToken,
    // A form that started from a cached entry would undo another editor's change.
    gcTime: 0,
  });
}

export function useSaveIngredient(ingredientId: string) {
  const { api, queryClient } = useAppContext();
  const params = { path: { ingredientId } };
  return useMutation({
    mutationFn: (body: IngredientInput) =>
      api.PUT('/editor/ingredients/{ingredientId}', { params, body }),
    onSuccess() {
      for (const keyPrefix of ['dictionary', 'editor', 'labelPreview']) {
        void restartQueries(queryClient, [keyPrefix]);
      }
    },
  });
}
