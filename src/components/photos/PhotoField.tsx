import { useNavigation } from '@react-navigation/native';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { photosCopy as copy } from '@/copy/photos';
import { colors } from '@/theme/colors';
import { radii, sizes, spacing } from '@/theme/layout';
import { maxFontScales } from '@/theme/typography';

import { Photo } from './Photo';
import { usePhotoPicker } from './usePhotoPicker';

interface PhotoFieldProps {
  photoIds: string[];
  onChange: (photoIds: string[]) => void;
  maxCount: number;
  /** Advice that fills the row until the first photo is added. */
  hint?: string;
  onImportingChange?: (isImporting: boolean) => void;
}

export function PhotoField({
  photoIds,
  onChange,
  maxCount,
  hint,
  onImportingChange,
}: PhotoFieldProps) {
  const { navigate } = useNavigation();
  const isFull = photoIds.length >= maxCount;
  const { openPicker, isImporting, pickerNotice, pickerSheet } = usePhotoPicker({
    maxCount: maxCount - photoIds.length,
    onPick: (pickedIds) => onChange([...photoIds, ...pickedIds]),
    onImportingChange,
  });

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        {photoIds.map((photoId, index) => (
          <View key={photoId} style={styles.cell}>
            <Pressable
              aria-label={copy.describePhoto(index, photoIds.length)}
              onPress={() => navigate('PhotoViewer', { photoIds, initialIndex: index })}
            >
              <Photo photoId={photoId} hasUploadMarker={false} style={styles.tile} />
            </Pressable>
            <Pressable
              aria-label={copy.describeRemoval(index)}
              disabled={isImporting}
              haptic="light"
              onPress={() => onChange(photoIds.filter((id) => id !== photoId))}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <XIcon size={12} color={colors.onDark} weight="bold" />
              </View>
            </Pressable>
          </View>
        ))}
        {!isFull && (
          <View style={styles.cell}>
            <Pressable
              aria-label={isImporting ? copy.adding : copy.add}
              aria-busy={isImporting}
              disabled={isImporting}
              onPress={openPicker}
              style={[styles.tile, styles.addTile]}
            >
              {isImporting ? (
                <ActivityIndicator aria-hidden color={colors.link} />
              ) : (
                <CameraIcon size={24} color={colors.link} />
              )}
              <Text
                variant="captionStrong"
                color="link"
                maxFontSizeMultiplier={maxFontScales.fixedLayout}
              >
                {copy.formatPosition(photoIds.length, maxCount)}
              </Text>
            </Pressable>
          </View>
        )}
        {photoIds.length === 0 && hint !== undefined && (
          <Text variant="small" color="secondary" style={styles.hint}>
            {hint}
          </Text>
        )}
      </View>
      {isFull && maxCount > 1 && (
        <Text variant="caption" color="secondary">
          {copy.describeLimit(maxCount)}
        </Text>
      )}
      {pickerNotice}
      {pickerSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.xs },
  cell: { width: '25%', paddingHorizontal: spacing.xs },
  tile: { aspectRatio: 4 / 5, borderRadius: radii.tile },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentLight,
    backgroundColor: colors.accentTint,
  },
  hint: { flex: 1, paddingHorizontal: spacing.sm },
  // The touch target overhangs the corner, so that a tap on the photo's center opens the photo.
  removeButton: {
    position: 'absolute',
    top: -spacing.md,
    right: -spacing.xs,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    paddingTop: spacing.lg,
    paddingRight: spacing.md,
  },
  removeIcon: { padding: 5, borderRadius: radii.capsule, backgroundColor: colors.darkControl },
});
