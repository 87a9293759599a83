import { useStores } from '@/AppProvider';
import { FailedChangeActions } from '@/components/sync/FailedChangeActions';
import { Notice } from '@/components/ui/Notice';
import { getErrorMessage } from '@/copy/errors';
import { ownReviewsCopy as copy } from '@/copy/ownReviews';
import { isRefusedDuplicate, type OwnReviewEntry } from '@/store/ownReviews';

/** Says why the server refused a change to a review, and offers to resend or discard it. */
export function RefusalNotice({ entry }: { entry: OwnReviewEntry }) {
  const { retryChange, discardChange, replaceEarlierReview } = useStores().ownReviews;
  const review = entry.record;
  const isDuplicate = isRefusedDuplicate(entry);

  return (
    <>
      <Notice
        variant="error"
        title={copy.refused}
        message={isDuplicate ? copy.duplicate : getErrorMessage(entry.error)}
      />
      <FailedChangeActions
        // A recycled list row must not keep the open confirmation of another review.
        key={review.id}
        retryLabel={isDuplicate ? copy.replaceEarlier : undefined}
        onRetry={() => (isDuplicate ? replaceEarlierReview(review) : retryChange(review.id))}
        onDiscard={() => discardChange(review.id)}
      />
    </>
  );
}
