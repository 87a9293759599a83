import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { useState } from 'react';

import { PagedList } from '@/components/loading/PagedList';
import { OfflineNotice } from '@/components/sync/OfflineNotice';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { useToast } from '@/components/ui/useToast';
import { editorCopy } from '@/copy/editor';
import { reportedReviewsCopy as copy } from '@/copy/reportedReviews';
import { reviewsCopy } from '@/copy/reviews';
import {
  useReportedReviews,
  useReviewDecision,
  type ReviewDecision,
} from '@/store/reportedReviews';
import { useToday } from '@/store/today';

import { ReportedReviewCard } from './ReportedReviewCard';
import { ReviewListSkeleton } from './ReviewSkeletons';

/** The editor queue's reported reviews. It fills a Screen whose body is `list`. */
export function ReportedReviewList() {
  const today = useToday();
  const showToast = useToast();
  const showError = useErrorToast();
  const query = useReportedReviews();
  const { mutate, isPending } = useReviewDecision();
  const [decision, setDecision] = useState<ReviewDecision | null>(null);
  const closeSheet = () => setDecision(null);

  function sendDecision(confirmedDecision: ReviewDecision) {
    const message = copy.decisionMessages[confirmedDecision.action];
    mutate(confirmedDecision, {
      onSuccess: () => showToast({ variant: 'success', message }),
      onError: showError,
      onSettled: closeSheet,
    });
  }

  return (
    <>
      <PagedList
        query={query}
        items={query.data?.reviews}
        header={query.data && <OfflineNotice message={editorCopy.decisionOffline} />}
        emptyState={<EmptyState {...copy.empty} icon={FlagIcon} />}
        Skeleton={ReviewListSkeleton}
        nextPageErrorTitle={reviewsCopy.nextPageFailed}
        renderItem={(review) => (
          <ReportedReviewCard review={review} today={today} onDecide={setDecision} />
        )}
      />
      {decision && (
        <ConfirmSheet
          {...copy.confirmations[decision.action]}
          visible
          destructive={decision.action === 'hide'}
          icon={decision.action === 'hide' ? EyeSlashIcon : EyeIcon}
          loading={isPending}
          onConfirm={() => sendDecision(decision)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
