import { useNavigation } from '@react-navigation/native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Photo } from '@/components/photos/Photo';
import { Pressable } from '@/components/ui/Pressable';
import { labelScanCopy } from '@/copy/labelScan';
import { colors } from '@/theme/colors';
import { radii } from '@/theme/layout';

/** A scan's photo, as a thumbnail unless `style` sizes it. A tap opens it in the viewer. */
export function LabelPhoto({ photoId, style }: { photoId: string; style?: StyleProp<ViewStyle> }) {
  const { navigate } = useNavigation();
  return (
    <Pressable
      aria-label={labelScanCopy.viewPhoto}
      onPress={() => navigate('PhotoViewer', { photoIds: [photoId], initialIndex: 0 })}
      style={[styles.frame, style]}
    >
      <Photo photoId={photoId} style={styles.photo} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 56,
    height: 56,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    overflow: 'hidden',
  },
  photo: { flex: 1, borderRadius: 0 },
});
