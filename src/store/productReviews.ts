import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { unwrapData } from '@/api/client';
import { mergePageItems, OFFSET_PAGING_OPTIONS } from '@/api/pages';
import type { CurlPattern, Porosity, Review, ReviewSort } from '@/api/schema';
import { useAppContext, useStores } from '@/AppProvider';

import { useAuth } from './auth';

export const REVIEWS_QUERY_KEY = ['reviews'];

export const getReviewsQueryKey = (productId: string) => [...REVIEWS_QUERY_KEY, productId];

interface ReviewListOptions {
  sort: ReviewSort;
  curlPatterns?: CurlPattern[];
  porosity?: Porosity;
}

export function useReviewSummary(productId: string) {
  const { api } = useAppContext();
  return useQuery({
    queryKey: [...getReviewsQueryKey(productId), 'summary'],
    queryFn: ({ signal }) =>
      unwrapData(api.GET('/reviews/summary', { params: { query: { productId } }, signal })),
  });
}

/** Pages through other members' reviews. The previous list stays while new `options` load. */
export function useProductReviews(productId: string, options: ReviewListOptions) {
  const { api } = useAppContext();
  const query = useInfiniteQuery({
    queryKey: [...getReviewsQueryKey(productId), options],
    queryFn({ pageParam: offset, signal }) {
      const params = { query: { ...options, productId, offset } };
      return unwrapData(api.GET('/reviews', { params, signal }));
    },
    ...OFFSET_PAGING_OPTIONS,
    placeholderData: keepPreviousData,
    select: ({ pages }) => mergePageItems(pages),
  });
  return { query, reviews: useFilteredReviews(query.data) };
}

/** Omits what the member wrote, reported or blocked, whether or not the server has it yet. */
function useFilteredReviews(reviews: Review[] | undefined): Review[] {
  const userId = useAuth().user?.id;
  const { reports, blocks } = useStores().reviewFeedback;
  const reportsByReviewId = useStore(reports.state, (state) => state.entries);
  const blocksByMemberId = useStore(blocks.state, (state) => state.entries);

  return useMemo(() => {
    const hasOmittedAuthor = ({ author }: Review) =>
      author !== null && (author.id === userId || blocksByMemberId.has(author.id));
    return (reviews ?? []).filter(
      (review) => !reportsByReviewId.has(review.id) && !hasOmittedAuthor(review),
    );
  }, [reviews, userId, reportsByReviewId, blocksByMemberId]);
}
