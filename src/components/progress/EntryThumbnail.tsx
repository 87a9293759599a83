import { StyleSheet, View } from 'react-native';

import type { ProgressEntry } from '@/api/schema';
import { Photo } from '@/components/photos/Photo';
import { Text } from '@/components/ui/Text';
import { formatDatePattern } from '@/copy/dates';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';
import { maxFontScales } from '@/theme/typography';

/** Fills its parent with the entry's first photo, or else with its weekday and day. */
export function EntryThumbnail({ entry: { date, photoIds } }: { entry: ProgressEntry }) {
  const [photoId, ...otherPhotoIds] = photoIds;
  if (!photoId) {
    return (
      <>
        <Text variant="overline" color="accent" maxFontSizeMultiplier={maxFontScales.fixedLayout}>
          {formatDatePattern(date, 'EEE')}
        </Text>
        <Text variant="headline">{formatDatePattern(date, 'd')}</Text>
      </>
    );
  }

  return (
    <>
      <Photo photoId={photoId} hasUploadMarker={false} style={styles.photo} />
      {otherPhotoIds.length > 0 && (
        <View style={styles.count}>
          <Text variant="micro" color="onDark" maxFontSizeMultiplier={maxFontScales.fixedLayout}>
            +{otherPhotoIds.length}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', inset: 0, borderRadius: 0 },
  count: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: radii.capsule,
    backgroundColor: colors.darkControl,
  },
});
