import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useStores } from '@/AppProvider';
import { photosCopy } from '@/copy/photos';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

const MARKERS = {
  pending: { icon: CloudArrowUpIcon, backgroundColor: colors.darkControl },
  failed: { icon: WarningIcon, backgroundColor: colors.destructiveFill },
};

/** Marks the corner of a photo that this device has not uploaded. */
export function UploadMarker({ photoId }: { photoId: string }) {
  const { photos } = useStores();
  const status = useStore(photos.uploadQueue.state, () => photos.getUploadStatus([photoId]));
  if (status === 'synced') return null;

  const { icon: Icon, backgroundColor } = MARKERS[status];
  return (
    <View
      accessible
      role="img"
      aria-label={photosCopy[status]}
      style={[styles.marker, { backgroundColor }]}
    >
      <Icon size={14} color={colors.onDark} weight="bold" />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    bottom: spacing.sm,
    left: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.capsule,
  },
});
