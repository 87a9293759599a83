import { useNavigation } from '@react-navigation/native';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Photo } from '@/components/photos/Photo';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { photosCopy } from '@/copy/photos';
import { photoSlotCopy as copy } from '@/copy/submissions';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

export type PhotoSubject = 'front' | 'panel';

interface PhotoSlotProps {
  subject: PhotoSubject;
  photoId: string | null;
  isImporting: boolean;
  onAdd: () => void;
  onRemove: () => void;
}

export function PhotoSlot({ subject, photoId, isImporting, onAdd, onRemove }: PhotoSlotProps) {
  const { navigate } = useNavigation();
  const { label, hint, name } = copy[subject];

  if (photoId === null) {
    return (
      <View style={styles.slot}>
        <Pressable
          aria-label={isImporting ? photosCopy.adding : copy.describeAdd(name)}
          disabled={isImporting}
          onPress={onAdd}
          style={[styles.tile, styles.emptyTile]}
        >
          {isImporting ? (
            <ActivityIndicator aria-hidden color={colors.link} />
          ) : (
            <CameraIcon size={30} color={colors.link} weight="duotone" />
          )}
          <Text variant="heading" color="link">
            {label}
          </Text>
          <Text variant="caption" color="accent" align="center">
            {hint}
          </Text>
        </Pressable>
      </View>
    );
  }

  return (
    <View style={styles.slot}>
      <Pressable
        aria-label={copy.describeOpen(name)}
        onPress={() => navigate('PhotoViewer', { photoIds: [photoId], initialIndex: 0 })}
        style={styles.tile}
      >
        <Photo photoId={photoId} hasUploadMarker={false} style={StyleSheet.absoluteFill} />
        <Badge tone="onDark" label={label} />
      </Pressable>
      <View style={styles.removeButton}>
        <IconButton
          variant="dark"
          icon={XIcon}
          aria-label={copy.describeRemove(name)}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1 },
  tile: { flexGrow: 1, minHeight: 132, justifyContent: 'flex-end', padding: spacing.sm },
  emptyTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accentLight,
    backgroundColor: colors.accentTint,
  },
  removeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
