import { useNavigation } from '@react-navigation/native';
import type { CameraView } from 'expo-camera';
import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { KeyboardIcon } from 'phosphor-react-native/src/icons/Keyboard';
import type { RefObject } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Action } from '@/components/ui/action';
import { Chip } from '@/components/ui/Chip';
import { IconCircle } from '@/components/ui/IconCircle';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { formatBarcode } from '@/copy/barcode';
import { scanCopy as copy } from '@/copy/scan';
import type { ScanTarget } from '@/domain/scanTarget';
import { colors } from '@/theme/colors';
import { radii, shadows, spacing } from '@/theme/layout';

import type { Camera } from './useCamera';
import { useLabelCapture } from './useLabelCapture';

interface IngredientsControlsProps {
  camera: Camera;
  cameraRef: RefObject<CameraView | null>;
  target: ScanTarget;
  onClearTarget: () => void;
}

export function IngredientsControls({
  camera,
  cameraRef,
  target,
  onClearTarget,
}: IngredientsControlsProps) {
  const { navigate } = useNavigation();
  const { isCapturing, capturePhoto } = useLabelCapture(cameraRef, target);
  const targetName = target.productName || formatBarcode(target.barcode ?? '');

  return (
    <>
      {targetName !== '' && (
        <View style={styles.target}>
          <Chip
            icon={BarcodeIcon}
            label={copy.formatTarget(targetName)}
            aria-label={copy.describeTargetRemoval(targetName)}
            trailing="remove"
            onPress={onClearTarget}
          />
        </View>
      )}
      <View style={styles.controls}>
        <SideButton
          icon={ImagesIcon}
          label={copy.choosePhoto}
          disabled={isCapturing}
          onPress={() => capturePhoto('library')}
        />
        {!camera.unavailableReason && (
          <Pressable
            aria-label={copy.takePhoto}
            aria-busy={isCapturing}
            disabled={!camera.isReady || isCapturing}
            haptic="medium"
            onPress={() => capturePhoto('camera')}
            style={styles.shutterRing}
          >
            <View style={styles.shutter}>
              {isCapturing ? (
                <ActivityIndicator aria-hidden color={colors.onDark} />
              ) : (
                <CameraIcon size={26} color={colors.onDark} />
              )}
            </View>
          </Pressable>
        )}
        <SideButton
          icon={KeyboardIcon}
          label={copy.enterText}
          disabled={isCapturing}
          onPress={() => navigate('LabelEntry', target)}
        />
      </View>
    </>
  );
}

function SideButton({ icon, label, ...props }: Required<Action> & { disabled: boolean }) {
  return (
    <Pressable {...props} aria-label={label} style={styles.sideButton}>
      <IconCircle icon={icon} size={48} />
      <Text variant="captionStrong" align="center">
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  sideButton: { flex: 1, alignItems: 'center', gap: 6 },
  shutterRing: {
    padding: spacing.xs,
    borderRadius: radii.capsule,
    borderWidth: 3,
    borderColor: colors.accentTintStrong,
  },
  shutter: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.accentFill,
    boxShadow: shadows.accentGlow,
  },
});
