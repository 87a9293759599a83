import { z } from 'zod';
import { useStore } from 'zustand';

import { unwrapData } from '@/api/client';
import { hasErrorCode } from '@/api/errors';
import {
  reportReasonValues,
  type HelpfulVote,
  type Review,
  type ReviewAuthor,
  type ReviewReport,
} from '@/api/schema';
import { useStores } from '@/AppProvider';
import { reviewFeedbackCopy as copy } from '@/copy/reviewFeedback';
import type { AccountScope } from '@/sync/accountScope';

import { REVIEWS_QUERY_KEY } from './productReviews';

/** The member's helpful votes, reports and blocked authors. */
export function createReviewFeedbackStore({ api, addCollection }: AccountScope) {
  const votes = addCollection<HelpfulVote>({
    name: 'helpfulVotes',
    version: 1,
    schema: z.object({ reviewId: z.string() }),
    getId: ({ reviewId }) => reviewId,
    getPartitionKey: ({ reviewId }) => reviewId.slice(0, 1),
    describeRecord: () => copy.voteDescription,
    fetchRecords: () => unwrapData(api.GET('/me/helpful-votes')),
    async sendSave(vote) {
      const params = { path: vote };
      await api.PUT('/reviews/{reviewId}/helpful', { params }).catch(ignoreDeletedTarget);
      return vote;
    },
    sendDelete: (vote) => api.DELETE('/reviews/{reviewId}/helpful', { params: { path: vote } }),
  });

  const reports = addCollection<ReviewReport>({
    name: 'reviewReports',
    version: 1,
    schema: z.object({ reviewId: z.string(), reason: z.enum(reportReasonValues) }),
    getId: ({ reviewId }) => reviewId,
    describeRecord: () => copy.reportDescription,
    fetchRecords: () => unwrapData(api.GET('/me/review-reports')),
    async sendSave(report) {
      const { reviewId, ...body } = report;
      const params = { path: { reviewId } };
      await api.PUT('/reviews/{reviewId}/report', { params, body }).catch(ignoreDeletedTarget);
      return report;
    },
  });

  const blocks = addCollection<ReviewAuthor>({
    name: 'blockedMembers',
    version: 1,
    schema: z.object({ id: z.string(), displayName: z.string() }),
    getId: ({ id }) => id,
    describeRecord: ({ displayName }) => copy.describeBlock(displayName),
    fetchRecords: () => unwrapData(api.GET('/me/blocked-members')),
    async sendSave(member) {
      const params = { path: { memberId: member.id } };
      await api.PUT('/me/blocked-members/{memberId}', { params }).catch(ignoreDeletedTarget);
      return member;
    },
    sendDelete: ({ id }) =>
      api.DELETE('/me/blocked-members/{memberId}', { params: { path: { memberId: id } } }),
    getAffectedQueryKeys: () => [REVIEWS_QUERY_KEY],
  });

  return { votes, reports, blocks };
}

/** If the review or author was deleted while the edit was queued, nothing is left to retry. */
function ignoreDeletedTarget(error: unknown) {
  if (!hasErrorCode(error, 'not-found')) throw error;
}

/** The fetched review answers until this device has loaded the member's votes. */
export function useHasVoted({ id, hasViewerVote }: Review): boolean {
  return useStore(
    useStores().reviewFeedback.votes.state,
    ({ entries, isLoaded }) => entries.has(id) || (!isLoaded && hasViewerVote),
  );
}
