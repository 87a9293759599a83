import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Photo } from '@/components/photos/Photo';
import { PrivacyBadge } from '@/components/progress/PrivacyBadge';
import { Pressable } from '@/components/ui/Pressable';
import { photosCopy } from '@/copy/photos';
import { radii, spacing } from '@/theme/layout';

/** The first photo beside a column of the others. `title` labels them in the viewer. */
export function EntryPhotos({ photoIds, title }: { photoIds: string[]; title: string }) {
  const { navigate } = useNavigation();
  const [firstTile, ...otherTiles] = photoIds.map((photoId, index) => (
    <Pressable
      key={photoId}
      aria-label={photosCopy.describePhoto(index, photoIds.length)}
      onPress={() => navigate('PhotoViewer', { photoIds, initialIndex: index, title })}
      style={styles.tile}
    >
      <Photo photoId={photoId} isLarge={index === 0} style={styles.photo} />
    </Pressable>
  ));
  if (!firstTile) return null;

  return (
    <View style={[styles.grid, otherTiles.length === 1 && styles.pairGrid]}>
      <View style={{ flex: otherTiles.length > 1 ? 2 : 1 }}>
        {firstTile}
        <PrivacyBadge />
      </View>
      {otherTiles.length > 0 && <View style={styles.column}>{otherTiles}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    aspectRatio: 1.1,
    flexDirection: 'row',
    gap: spacing.xs,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  pairGrid: { aspectRatio: 1.5 },
  column: { flex: 1, gap: spacing.xs },
  tile: { flex: 1 },
  photo: { flex: 1, borderRadius: spacing.xs },
});
