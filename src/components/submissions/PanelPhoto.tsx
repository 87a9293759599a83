import { useNavigation } from '@react-navigation/native';
import { MagnifyingGlassPlusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassPlus';
import { StyleSheet } from 'react-native';

import { Photo } from '@/components/photos/Photo';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { Pressable } from '@/components/ui/Pressable';
import { editorSubmissionCopy as copy } from '@/copy/editor';
import { photoSlotCopy } from '@/copy/submissions';
import { spacing } from '@/theme/layout';

/** A submission's ingredient photo, at full width for the editor to read. */
export function PanelPhoto({ photoId }: { photoId: string | null }) {
  const { navigate } = useNavigation();
  if (photoId === null) return <Notice variant="warning" message={copy.noPanelPhoto} />;

  return (
    <Pressable
      aria-label={photoSlotCopy.describeOpen(photoSlotCopy.panel.name)}
      onPress={() => navigate('PhotoViewer', { photoIds: [photoId], initialIndex: 0 })}
      style={styles.frame}
    >
      <Photo isLarge photoId={photoId} style={StyleSheet.absoluteFill} />
      <Badge tone="onDark" icon={MagnifyingGlassPlusIcon} label={copy.zoom} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.sm,
  },
});
