import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';

import type { Review } from '@/api/schema';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { getAuthorName, reviewCardCopy as copy } from '@/copy/reviews';
import type { CalendarDate } from '@/domain/calendarDate';
import { isSimilarHair } from '@/domain/reviews';
import { useProfile } from '@/store/profile';

import { AuthorRow } from './AuthorRow';
import { HelpfulButton } from './HelpfulButton';
import { ReviewBody } from './ReviewBody';
import type { ReviewActions } from './useReviewActions';

interface ReviewCardProps {
  review: Review;
  today: CalendarDate;
  actions: ReviewActions;
}

/** Another member's review. */
export function ReviewCard({ review, today, actions }: ReviewCardProps) {
  const { profile } = useProfile();
  const { hairType } = review;
  const authorName = getAuthorName(review.author);
  return (
    <Card testID="review">
      <AuthorRow
        name={authorName}
        hairType={hairType}
        hasSimilarHair={profile !== null && hairType !== null && isSimilarHair(profile, hairType)}
        trailing={
          <IconButton
            variant="plain"
            icon={DotsThreeIcon}
            aria-label={copy.describeMenu(authorName)}
            onPress={() => actions.openMenu(review)}
          />
        }
      />
      <ReviewBody
        review={review}
        today={today}
        hasPublicPhotos
        footerAccessory={
          <HelpfulButton review={review} onChange={(value) => actions.setVote(review, value)} />
        }
      />
    </Card>
  );
}
