import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScanLine } from '@/components/labels/ScanLine';
import { Badge } from '@/components/ui/Badge';
import { scanCopy as copy } from '@/copy/scan';
import type { ScanMode } from '@/domain/scanTarget';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

import { LabelArt } from './LabelArt';

const CORNER_STYLES = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

interface ViewfinderProps {
  mode: ScanMode;
  /** Without a camera, the frame shows LabelArt. */
  hasCamera: boolean;
  isScanning: boolean;
  isLastReadRepeat: boolean;
}

export function Viewfinder({ mode, hasCamera, isScanning, isLastReadRepeat }: ViewfinderProps) {
  const [frameHeight, setFrameHeight] = useState(0);
  const isFramingList = hasCamera && mode === 'ingredients';
  const barcodeHint = isLastReadRepeat ? copy.repeatHint : copy.barcodeHint;

  return (
    <View style={styles.viewfinder}>
      <View
        aria-hidden
        onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}
        style={[styles.frame, !isFramingList && styles.compactFrame]}
      >
        {CORNER_STYLES.map((cornerStyle, index) => (
          <View key={index} style={[styles.corner, cornerStyle]} />
        ))}
        {!hasCamera && <LabelArt mode={mode} />}
        {isScanning && <ScanLine parentHeight={frameHeight} />}
      </View>
      {hasCamera && (
        <Badge
          tone="onDark"
          label={isFramingList ? copy.ingredientsHint : barcodeHint}
          style={styles.hint}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.gutter,
  },
  frame: { flexGrow: 1, width: '92%', minHeight: 96 },
  compactFrame: { maxWidth: 290, maxHeight: 170 },
  corner: {
    position: 'absolute',
    width: 32,
    height: 32,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: radii.tile,
    borderColor: colors.viewfinder,
  },
  hint: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.darkRaised,
  },
});
