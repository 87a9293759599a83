import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Photo } from '@/components/photos/Photo';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/copy/dates';
import { progressComparisonCopy as copy } from '@/copy/progressComparison';
import {
  COMPARISON_SIDES,
  type ComparisonSide,
  type EntryPhoto,
  type PhotoComparison,
} from '@/domain/progress/photoComparison';
import { useToday } from '@/store/today';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';
import { maxFontScales } from '@/theme/typography';

const PHOTO_SIZE = 76;
const LABEL_PROPS = {
  variant: 'micro',
  align: 'center',
  maxFontSizeMultiplier: maxFontScales.fixedLayout,
} as const;

interface PhotoStripProps {
  photos: EntryPhoto[];
  comparison: PhotoComparison;
  /** The side that a selection replaces. */
  side: ComparisonSide;
  onSelect: (photo: EntryPhoto) => void;
}

export function PhotoStrip({ photos, comparison, side, onSelect }: PhotoStripProps) {
  const today = useToday();
  const [initialIndex] = useState(() =>
    photos.findIndex(({ photoId }) => photoId === comparison[side].photoId),
  );

  function renderPhoto({ item }: { item: EntryPhoto }) {
    const { photoId, entry } = item;
    const dateText = formatDate(entry.date, today);
    const photoSide = COMPARISON_SIDES.find((name) => comparison[name].photoId === photoId);
    const isSelected = photoSide === side;
    return (
      <Pressable
        role="radio"
        aria-label={copy.describePhoto(dateText, entry.photoIds.indexOf(photoId))}
        aria-checked={isSelected}
        haptic="selection"
        onPress={() => onSelect(item)}
        style={styles.option}
      >
        <View style={[styles.outline, isSelected && styles.selectedOutline]}>
          <Photo photoId={photoId} hasUploadMarker={false} style={styles.photo} />
          {photoSide && (
            <View style={[styles.sideLabel, isSelected && styles.selectedSideLabel]}>
              <Text {...LABEL_PROPS} color="onDark">
                {copy.sideLabels[photoSide]}
              </Text>
            </View>
          )}
        </View>
        <Text {...LABEL_PROPS} color={isSelected ? 'link' : 'secondary'}>
          {dateText}
        </Text>
      </Pressable>
    );
  }

  return (
    <View style={styles.strip}>
      <FlashList
        horizontal
        data={photos}
        keyExtractor={({ photoId }) => photoId}
        renderItem={renderPhoto}
        initialScrollIndex={initialIndex}
        initialScrollIndexParams={{ viewOffset: -PHOTO_SIZE }}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: PHOTO_SIZE + 30, marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.lg },
  option: { gap: spacing.xxs, paddingHorizontal: 1 },
  outline: { padding: 2, borderRadius: radii.tile, borderWidth: 2, borderColor: colors.page },
  selectedOutline: { borderColor: colors.accentFill },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radii.field },
  sideLabel: {
    position: 'absolute',
    bottom: 6,
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.capsule,
    backgroundColor: colors.darkControl,
  },
  selectedSideLabel: { backgroundColor: colors.accentFill },
});
