import { LinearGradient } from 'expo-linear-gradient';
import { FlashlightIcon } from 'phosphor-react-native/src/icons/Flashlight';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { commonCopy } from '@/copy/common';
import { scanCopy as copy } from '@/copy/scan';
import type { ScanMode } from '@/domain/scanTarget';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import type { Camera } from './useCamera';

const MODE_OPTIONS = [
  { value: 'barcode', label: copy.modes.barcode },
  { value: 'ingredients', label: copy.modes.ingredients },
] as const;

interface ScanHeaderProps {
  mode: ScanMode;
  camera: Camera;
  onChangeMode: (mode: ScanMode) => void;
  onClose: () => void;
}

export function ScanHeader({ mode, camera, onChangeMode, onClose }: ScanHeaderProps) {
  const insets = useSafeAreaInsets();
  const { isReady, isTorchOn, toggleTorch } = camera;
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      {/* Keeps the status bar legible over a bright scene. */}
      <LinearGradient
        colors={[colors.darkControl, 'transparent']}
        style={StyleSheet.absoluteFill}
      />
      <IconButton variant="dark" icon={XIcon} aria-label={commonCopy.close} onPress={onClose} />
      <SegmentedControl
        variant="dark"
        aria-label={copy.modeGroup}
        options={MODE_OPTIONS}
        value={mode}
        onChange={onChangeMode}
        style={styles.modes}
      />
      <IconButton
        variant={isTorchOn ? 'light' : 'dark'}
        icon={FlashlightIcon}
        filled={isTorchOn}
        role="switch"
        aria-label={copy.torch}
        aria-checked={isTorchOn}
        haptic="selection"
        disabled={!isReady}
        onPress={toggleTorch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  modes: { flexBasis: 208, flexShrink: 1 },
});
