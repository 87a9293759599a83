import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { useState } from 'react';

import type { ReportReason, Review, ReviewAuthor } from '@/api/schema';
import { useStores } from '@/AppProvider';
import { useMemberAction } from '@/components/account/useMemberAction';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { useToast } from '@/components/ui/useToast';
import { commonCopy } from '@/copy/common';
import { getErrorCodeMessage } from '@/copy/errors';
import { reviewFeedbackCopy as copy } from '@/copy/reviewFeedback';
import { getAuthorName } from '@/copy/reviews';
import { useAuth } from '@/store/auth';

import { ReportSheet } from './ReportSheet';

/** Voting, reporting and blocking for one list of reviews, which must render `sheets`. */
export function useReviewActions() {
  const { votes, reports, blocks } = useStores().reviewFeedback;
  const showToast = useToast();
  const [menuReview, setMenuReview] = useState<Review | null>(null);
  const [reviewToReport, setReviewToReport] = useState<Review | null>(null);

  const setVote = useReaderAction(({ id }, hasVoted: boolean) =>
    hasVoted ? votes.saveRecord({ reviewId: id }) : votes.deleteRecord(id),
  );
  const startReport = useReaderAction((review) => setReviewToReport(review));
  const sendReport = useReaderAction(async ({ id }, reason: ReportReason) => {
    await reports.saveRecord({ reviewId: id, reason });
    setReviewToReport(null);
    showToast({ variant: 'success', message: copy.reported });
  });
  const unblockAuthor = useReaderAction((_review, { id }: ReviewAuthor) => blocks.deleteRecord(id));
  const blockAuthor = useReaderAction(async (review, author: ReviewAuthor) => {
    await blocks.saveRecord(author);
    showToast({
      message: copy.formatBlocked(author.displayName),
      action: { label: commonCopy.undo, onPress: () => unblockAuthor(review, author) },
    });
  });

  function listMenuActions(review: Review): SheetAction[] {
    const { author } = review;
    const reportAction = { ...copy.report, icon: FlagIcon, onPress: () => startReport(review) };
    if (!author) return [reportAction];
    const onPress = () => blockAuthor(review, author);
    return [reportAction, { ...copy.block, icon: ProhibitIcon, destructive: true, onPress }];
  }

  const sheets = (
    <>
      {menuReview && (
        <ActionSheet
          visible
          title={copy.formatMenuTitle(getAuthorName(menuReview.author))}
          actions={listMenuActions(menuReview)}
          onClose={() => setMenuReview(null)}
        />
      )}
      {reviewToReport && (
        <ReportSheet
          onSubmit={(reason) => sendReport(reviewToReport, reason)}
          onClose={() => setReviewToReport(null)}
        />
      )}
    </>
  );

  return { setVote, openMenu: setMenuReview, sheets };
}

export type ReviewActions = ReturnType<typeof useReviewActions>;

/** Runs `action` for any member but the review's author, as whom a guest may have signed in. */
function useReaderAction<TArguments extends unknown[]>(
  action: (review: Review, ...actionArguments: TArguments) => unknown,
) {
  const userId = useAuth().user?.id;
  const showToast = useToast();
  const showError = useErrorToast();

  return useMemberAction('review', async (review: Review, ...actionArguments: TArguments) => {
    try {
      if (review.author?.id === userId) showToast({ message: getErrorCodeMessage('own-review') });
      else await action(review, ...actionArguments);
    } catch (error) {
      showError(error);
    }
  });
}
