import { MagnifyingGlassMinusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassMinus';
import { MagnifyingGlassPlusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassPlus';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { commonCopy } from '@/copy/common';
import { photosCopy as copy } from '@/copy/photos';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

interface ViewerHeaderProps {
  title: string | undefined;
  pageIndex: number;
  pageCount: number;
  isZoomed: boolean;
  onToggleZoom: () => void;
  onClose: () => void;
}

export function ViewerHeader({
  title,
  pageIndex,
  pageCount,
  isZoomed,
  onToggleZoom,
  onClose,
}: ViewerHeaderProps) {
  const top = useSafeAreaInsets().top + spacing.sm;
  return (
    <View style={[styles.header, { top }]}>
      <IconButton variant="dark" icon={XIcon} aria-label={commonCopy.close} onPress={onClose} />
      <View accessible role="heading" style={styles.caption}>
        {title !== undefined && (
          <Text variant="smallStrong" color="onDark" align="center">
            {title}
          </Text>
        )}
        <Text variant="caption" color="onDark" align="center">
          {copy.describePhoto(pageIndex, pageCount)}
        </Text>
      </View>
      <IconButton
        variant="dark"
        icon={isZoomed ? MagnifyingGlassMinusIcon : MagnifyingGlassPlusIcon}
        aria-label={isZoomed ? copy.zoomOut : copy.zoomIn}
        onPress={onToggleZoom}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  caption: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.darkControl,
  },
});
