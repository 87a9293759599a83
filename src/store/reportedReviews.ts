import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import { unwrapData } from '@/api/client';
import { mergePageItems, OFFSET_PAGING_OPTIONS } from '@/api/pages';
import { restartQueries } from '@/api/queryClient';
import type { ReportedReview } from '@/api/schema';
import { useAppContext } from '@/AppProvider';

import { getReviewsQueryKey } from './productReviews';
import { getProductQueryKey } from './products';

const QUERY_KEY = ['editor', 'reviews'];

export interface ReviewDecision {
  review: ReportedReview;
  action: 'hide' | 'dismiss';
}

export function useReportedReviews() {
  const { api } = useAppContext();
  return useInfiniteQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ pageParam: offset, signal }) =>
      unwrapData(api.GET('/editor/reviews', { params: { query: { offset } }, signal })),
    ...OFFSET_PAGING_OPTIONS,
    select: ({ pages }) => ({ reviews: mergePageItems(pages), totalCount: pages[0]?.totalCount }),
  });
}

export function useReportedReviewCount(): number | undefined {
  return useReportedReviews().data?.totalCount;
}

/** Decisions are not queued. One stays pending until the list shows its result. */
export function useReviewDecision() {
  const { api, queryClient } = useAppContext();
  return useMutation({
    mutationFn: ({ review, action }: ReviewDecision) =>
      api.POST(`/editor/reviews/{reviewId}/${action}`, {
        params: { path: { reviewId: review.id } },
      }),
    onSuccess(_response, { review }) {
      void restartQueries(queryClient, getReviewsQueryKey(review.product.id));
      void restartQueries(queryClient, getProductQueryKey(review.product.id));
    },
    onSettled: () => restartQueries(queryClient, QUERY_KEY),
  });
}
