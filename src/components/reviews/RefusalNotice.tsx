import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useStores } from '@/AppProvider';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { commonCopy } from '@/copy/common';
import { getErrorMessage } from '@/copy/errors';
import { ownReviewsCopy as copy } from '@/copy/ownReviews';
import { syncStatusCopy } from '@/copy/syncStatus';
import { isRefusedDuplicate, type OwnReviewEntry } from '@/store/ownReviews';

/** Says why the server refused a change to a review, and offers to resend or discard it. */
export function RefusalNotice({ entry }: { entry: OwnReviewEntry }) {
  const { retryChange, discardChange, replaceEarlierReview } = useStores().ownReviews;
  const showError = useErrorToast();
  const [reviewIdToDiscard, setReviewIdToDiscard] = useState<string | null>(null);
  const review = entry.record;
  const isDuplicate = isRefusedDuplicate(entry);
  const resend = useMutation({
    mutationFn: () => (isDuplicate ? replaceEarlierReview(review) : retryChange(review.id)),
    onError: showError,
  });

  function confirmDiscard(reviewId: string) {
    setReviewIdToDiscard(null);
    discardChange(reviewId).catch(showError);
  }

  return (
    <>
      <Notice
        variant="error"
        title={copy.refused}
        message={isDuplicate ? copy.duplicate : getErrorMessage(entry.error)}
      />
      <ButtonRow>
        <Button
          compact
          label={isDuplicate ? copy.replaceEarlier : commonCopy.retry}
          loading={resend.isPending}
          onPress={resend.mutate}
        />
        <Button
          compact
          variant="secondary"
          label={syncStatusCopy.discard}
          onPress={() => setReviewIdToDiscard(review.id)}
        />
      </ButtonRow>
      {reviewIdToDiscard !== null && (
        <ConfirmSheet
          {...syncStatusCopy.discardSheet}
          visible
          destructive
          onConfirm={() => confirmDiscard(reviewIdToDiscard)}
          onClose={() => setReviewIdToDiscard(null)}
        />
      )}
    </>
  );
}
