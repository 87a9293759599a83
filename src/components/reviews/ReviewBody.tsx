import { useNavigation } from '@react-navigation/native';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { OwnReview, ReportedReview, Review } from '@/api/schema';
import { Photo } from '@/components/photos/Photo';
import { Stars } from '@/components/product/Stars';
import { Badge } from '@/components/ui/Badge';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { formatTimestamp } from '@/copy/dates';
import { photosCopy } from '@/copy/photos';
import { reviewCardCopy as copy } from '@/copy/reviews';
import type { CalendarDate } from '@/domain/calendarDate';
import { radii, spacing } from '@/theme/layout';

import { ReviewText } from './ReviewText';

interface ReviewBodyProps {
  review: Review | OwnReview | ReportedReview;
  today: CalendarDate;
  /** Guests can read public photos. Authors and editors use private URLs, which work if hidden. */
  hasPublicPhotos?: boolean;
  footerAccessory?: ReactNode;
}

/** The rows that every review card has. The card provides the gap between them. */
export function ReviewBody({ review, today, hasPublicPhotos, footerAccessory }: ReviewBodyProps) {
  const { stars, text, photoIds, wouldRebuy, createdAt, updatedAt } = review;
  const date = formatTimestamp(createdAt, today);
  return (
    <>
      <View style={styles.row}>
        <Stars rating={stars} />
        <Text variant="caption" color="secondary">
          {updatedAt === createdAt ? date : copy.formatEditedDate(date)}
        </Text>
      </View>
      {text !== '' && <ReviewText text={text} />}
      {photoIds.length > 0 && <ReviewPhotos photoIds={photoIds} isPublic={hasPublicPhotos} />}
      <View style={styles.row}>
        {wouldRebuy ? (
          <Badge tone="green" icon={CheckIcon} label={copy.wouldRebuy} />
        ) : (
          <Badge tone="grey" icon={XIcon} label={copy.wouldNotRebuy} />
        )}
        {footerAccessory}
      </View>
    </>
  );
}

function ReviewPhotos({ photoIds, isPublic }: { photoIds: string[]; isPublic?: boolean }) {
  const { navigate } = useNavigation();
  return (
    <View style={styles.photos}>
      {photoIds.map((photoId, index) => (
        <Pressable
          key={photoId}
          aria-label={photosCopy.describePhoto(index, photoIds.length)}
          onPress={() => navigate('PhotoViewer', { photoIds, initialIndex: index, isPublic })}
          style={styles.photoButton}
        >
          <Photo photoId={photoId} isPublic={isPublic} style={styles.photo} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  photos: { flexDirection: 'row', gap: spacing.sm },
  photoButton: { flex: 1, maxWidth: '33%' },
  photo: { aspectRatio: 1, borderRadius: radii.field },
});
