import { StyleSheet, View } from 'react-native';

import { Photo } from '@/components/photos/Photo';
import { Pressable } from '@/components/ui/Pressable';
import { useBottomInset } from '@/components/ui/useContentInsets';
import { photosCopy } from '@/copy/photos';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

interface ThumbnailBarProps {
  photoIds: string[];
  isPublic: boolean | undefined;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function ThumbnailBar({ photoIds, isPublic, selectedIndex, onSelect }: ThumbnailBarProps) {
  const bottom = useBottomInset() + spacing.md;
  return (
    <View role="radiogroup" style={[styles.bar, { bottom }]}>
      {photoIds.map((photoId, index) => (
        <Pressable
          key={photoId}
          role="radio"
          aria-label={photosCopy.describePhoto(index, photoIds.length)}
          aria-checked={index === selectedIndex}
          haptic="selection"
          onPress={() => onSelect(index)}
          style={[styles.outline, index === selectedIndex && styles.selectedOutline]}
        >
          <Photo
            photoId={photoId}
            isPublic={isPublic}
            hasUploadMarker={false}
            style={styles.photo}
          />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.xxs,
    padding: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.darkControl,
  },
  outline: { padding: 2, borderRadius: radii.field, borderWidth: 2, borderColor: 'transparent' },
  selectedOutline: { borderColor: colors.onDark },
  photo: { width: 46, height: 56, borderRadius: 10 },
});
