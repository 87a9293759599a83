import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { useState } from 'react';

import type { ReportedReview } from '@/api/schema';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { useToast } from '@/components/ui/useToast';
import { reportedReviewsCopy as copy } from '@/copy/reportedReviews';
import {
  useReportedReviews,
  useReviewDecision,
  type ReviewDecision,
} from '@/store/reportedReviews';
import { useIsOnline } from '@/store/syncStatus';
import { useToday } from '@/store/today';

import { PagedReviewList } from './PagedReviewList';
import { ReportedReviewCard } from './ReportedReviewCard';

/** The editor queue's reported reviews. It fills a Screen whose body is `list`. */
export function ReportedReviewList() {
  const today = useToday();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const showError = useErrorToast();
  const query = useReportedReviews();
  const decision = useReviewDecision();
  const [reviewToHide, setReviewToHide] = useState<ReportedReview | null>(null);

  function sendDecision(review: ReportedReview, action: ReviewDecision['action']) {
    const message = copy.decisionMessages[action];
    setReviewToHide(null);
    decision.mutate(
      { review, action },
      { onSuccess: () => showToast({ variant: 'success', message }), onError: showError },
    );
  }

  return (
    <>
      <PagedReviewList
        query={query}
        reviews={query.data?.reviews ?? []}
        header={!isOnline && query.data && <Notice variant="offline" message={copy.offline} />}
        emptyState={<EmptyState {...copy.empty} icon={FlagIcon} />}
        renderReview={(review) => (
          <ReportedReviewCard
            review={review}
            today={today}
            pendingDecision={decision.isPending ? decision.variables : undefined}
            onDismiss={() => sendDecision(review, 'dismiss')}
            onHide={() => setReviewToHide(review)}
          />
        )}
      />
      {reviewToHide && (
        <ConfirmSheet
          {...copy.hideSheet}
          visible
          destructive
          icon={EyeSlashIcon}
          onConfirm={() => sendDecision(reviewToHide, 'hide')}
          onClose={() => setReviewToHide(null)}
        />
      )}
    </>
  );
}
