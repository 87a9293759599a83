import { useNavigation } from '@react-navigation/native';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import type { ReactNode } from 'react';

import { SyncBadge } from '@/components/sync/SyncBadge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { ownReviewsCopy as copy } from '@/copy/ownReviews';
import type { CalendarDate } from '@/domain/calendarDate';
import { isRefusedDuplicate, type OwnReviewEntry } from '@/store/ownReviews';
import { colors } from '@/theme/colors';

import { AuthorRow } from './AuthorRow';
import { RefusalNotice } from './RefusalNotice';
import { ReviewBody } from './ReviewBody';

interface OwnReviewCardProps {
  entry: OwnReviewEntry;
  today: CalendarDate;
  header?: ReactNode;
}

/** The member's review, with its sync and moderation status. */
export function OwnReviewCard({ entry, today, header }: OwnReviewCardProps) {
  const { navigate } = useNavigation();
  const review = entry.record;
  const editButton = !isRefusedDuplicate(entry) && (
    <IconButton
      variant="plain"
      icon={PencilSimpleIcon}
      iconColor={colors.link}
      aria-label={copy.describeEdit(review.product.name)}
      onPress={() => navigate('ReviewForm', { productId: review.product.id })}
    />
  );

  return (
    <Card testID="own-review">
      {header}
      <AuthorRow name={copy.cardTitle} hairType={review.hairType} trailing={editButton} />
      <ReviewBody review={review} today={today} footerAccessory={<FooterStatus entry={entry} />} />
      {review.status === 'hidden' && (
        <Notice
          variant="warning"
          {...(review.isHiddenByEditor ? copy.hiddenByEditor : copy.hiddenByReports)}
        />
      )}
      {entry.status === 'failed' && <RefusalNotice entry={entry} />}
    </Card>
  );
}

function FooterStatus({ entry: { status, record } }: { entry: OwnReviewEntry }) {
  if (status === 'pending') return <SyncBadge status={status} />;
  if (record.helpfulCount === 0) return null;
  return (
    <Text variant="captionStrong" color="secondary">
      {copy.formatHelpfulCount(record.helpfulCount)}
    </Text>
  );
}
