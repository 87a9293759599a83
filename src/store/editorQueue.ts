import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { unwrapData, type ApiClient } from '@/api/client';
import { ApiError } from '@/api/errors';
import { mergePageItems, OFFSET_PAGING_OPTIONS } from '@/api/pages';
import { restartQueries } from '@/api/queryClient';
import type {
  SubmissionApproval,
  SubmissionEdit,
  SubmissionKind,
  SubmissionRejection,
} from '@/api/schema';
import { useAppContext } from '@/AppProvider';
import { getErrorMessage } from '@/copy/errors';

import { getProductQueryKey } from './products';

type EditorRequest =
  | { action: 'edit'; body: SubmissionEdit }
  | { action: 'approve'; body: SubmissionApproval }
  | { action: 'reject'; body: SubmissionRejection };

const QUEUE_QUERY_KEY = ['editor', 'queue'];

const getSubmissionQueryKey = (submissionId: string) => ['editor', 'submission', submissionId];

/** The pending submissions of one kind, oldest first. */
export function useEditorQueue(kind: SubmissionKind) {
  const { api } = useAppContext();
  return useInfiniteQuery({
    queryKey: [...QUEUE_QUERY_KEY, kind],
    queryFn: ({ pageParam: offset, signal }) =>
      unwrapData(api.GET('/editor/submissions', { params: { query: { kind, offset } }, signal })),
    ...OFFSET_PAGING_OPTIONS,
    select: ({ pages }) => ({
      items: mergePageItems(pages),
      totalCount: pages[0]?.totalCount ?? 0,
    }),
  });
}

export function useEditorSubmission(submissionId: string) {
  const { api } = useAppContext();
  const params = { path: { submissionId } };
  return useQuery({
    queryKey: getSubmissionQueryKey(submissionId),
    queryFn: ({ signal }) =>
      unwrapData(api.GET('/editor/submissions/{submissionId}', { params, signal })),
  });
}

/** Sends an edit or a decision at once. It is never queued, since it could go stale offline. */
export function useEditorRequest(submissionId: string, onAccepted: () => void) {
  const { api, queryClient } = useAppContext();
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (request: EditorRequest) => unwrapData(callRoute(api, submissionId, request)),
    onSuccess(result) {
      queryClient.setQueryData(getSubmissionQueryKey(submissionId), result);
      const queryKeys = [QUEUE_QUERY_KEY, getProductQueryKey(result.product.id), ['productSearch']];
      for (const queryKey of queryKeys) void restartQueries(queryClient, queryKey);
      onAccepted();
    },
    onError(cause) {
      if (cause instanceof ApiError) void restartQueries(queryClient, ['editor']);
    },
  });
  const errorMessage = error ? getErrorMessage(error) : undefined;
  return { sendRequest: mutate, isPending, isSuccess, errorMessage };
}

function callRoute(api: ApiClient, submissionId: string, { action, body }: EditorRequest) {
  const params = { path: { submissionId } };
  switch (action) {
    case 'edit':
      return api.POST('/editor/submissions/{submissionId}/edit', { params, body });
    case 'approve':
      return api.POST('/editor/submissions/{submissionId}/approve', { params, body });
    case 'reject':
      return api.POST('/editor/submissions/{submissionId}/reject', { params, body });
  }
}
