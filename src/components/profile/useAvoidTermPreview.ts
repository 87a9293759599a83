import { skipToken, useQuery } from '@tanstack/react-query';

import { unwrapData } from '@/api/client';
import { useAppContext } from '@/AppProvider';
import { customAvoidCopy as copy } from '@/copy/profileSetup';

/** Describes the dictionary entries that `term` matches. Without a term, it stays loading. */
export function useAvoidTermPreview(term: string | undefined) {
  const { api } = useAppContext();
  const { data, isError } = useQuery({
    queryKey: ['avoidTermPreview', term],
    queryFn: term
      ? ({ signal }) =>
          unwrapData(api.GET('/ingredients/avoid-preview', { params: { query: { term } }, signal }))
      : skipToken,
  });

  if (data) return { message: copy.describePreview(data), hasNoMatch: data.matchCount === 0 };
  return { message: isError ? copy.previewUnavailable : copy.previewLoading, hasNoMatch: false };
}
