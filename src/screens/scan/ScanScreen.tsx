import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStores } from '@/AppProvider';
import { DarkBackground } from '@/components/art/DarkBackground';
import { useOpenProduct } from '@/components/catalog/useOpenProduct';
import { LightStatusBar } from '@/components/ui/LightStatusBar';
import type { ScanMode } from '@/domain/scanTarget';
import type { RootScreenProps } from '@/navigation/routes';
import { isLabelScan, type RecentScan } from '@/store/recentScans';
import { colors } from '@/theme/colors';
import { radii, spacing } from '@/theme/layout';

import { BarcodeControls } from './BarcodeControls';
import { CameraAccessPrompt } from './CameraAccessPrompt';
import { IngredientsControls } from './IngredientsControls';
import { LookupSheet } from './LookupSheet';
import { ManualEntrySheet } from './ManualEntrySheet';
import { RecentScansSheet } from './RecentScansSheet';
import { ScanHeader } from './ScanHeader';
import { useBarcodeLookup } from './useBarcodeLookup';
import { useBarcodeReader } from './useBarcodeReader';
import { useCamera } from './useCamera';
import { Viewfinder } from './Viewfinder';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

type SheetName = 'manualEntry' | 'recentScans';

export function ScanScreen({ navigation, route }: RootScreenProps<'Scan'>) {
  const { mode = 'barcode', ...target } = route.params ?? {};
  const { labelScans } = useStores();
  const insets = useSafeAreaInsets();
  const openProduct = useOpenProduct();
  const cameraRef = useRef<CameraView>(null);
  const camera = useCamera();
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null);
  const { pendingBarcode, unresolvedLookup, lookUpBarcode, resetLookup } = useBarcodeLookup();
  const isBusy = Boolean(visibleSheet ?? pendingBarcode ?? unresolvedLookup);
  const isScanning = camera.isReady && mode === 'barcode' && !isBusy;
  const reader = useBarcodeReader(isScanning, lookUpBarcode);

  // A target applies to one list. The next list is of another bottle.
  useEffect(
    () => labelScans.subscribeToAdditions(() => navigation.replaceParams({ mode })),
    [labelScans, navigation, mode],
  );

  const closeSheet = () => setVisibleSheet(null);

  // Without the reset, a pending lookup could open its product underneath the sheet.
  function openSheet(name: SheetName) {
    resetLookup();
    setVisibleSheet(name);
  }

  function changeMode(newMode: ScanMode, barcode?: string) {
    resetLookup();
    if (newMode !== mode) navigation.replaceParams({ mode: newMode, barcode });
  }

  function submitBarcode(barcode: string) {
    closeSheet();
    reader.submitBarcode(barcode);
  }

  function openRecentScan(scan: RecentScan) {
    closeSheet();
    resetLookup();
    if (isLabelScan(scan)) navigation.navigate('LabelScan', { scanId: scan.id });
    else if (scan.status === 'found') openProduct(scan.product.id);
    else submitBarcode(scan.barcode);
  }

  function openSubmissionForm(barcode: string) {
    resetLookup();
    navigation.navigate('SubmitProduct', { barcode });
  }

  return (
    <View style={styles.screen}>
      <LightStatusBar />
      <DarkBackground />
      {camera.isActive && (
        <CameraView
          {...camera.viewProps}
          ref={cameraRef}
          barcodeScannerSettings={BARCODE_SETTINGS}
          // Always set: Android restarts the camera when this prop is added or removed.
          onBarcodeScanned={reader.handleCameraRead}
          style={StyleSheet.absoluteFill}
        />
      )}
      <ScanHeader
        mode={mode}
        camera={camera}
        onChangeMode={changeMode}
        onClose={navigation.goBack}
      />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <Viewfinder
          mode={mode}
          hasCamera={!camera.unavailableReason}
          isScanning={isScanning}
          isLastReadRepeat={reader.isLastReadRepeat}
        />
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.lg }]}>
          {camera.unavailableReason && (
            <CameraAccessPrompt unavailableReason={camera.unavailableReason} camera={camera} />
          )}
          {mode === 'barcode' ? (
            <BarcodeControls
              hasCamera={!camera.unavailableReason}
              pendingBarcode={pendingBarcode}
              onCancelLookup={resetLookup}
              onEnterBarcode={() => openSheet('manualEntry')}
              onShowAllScans={() => openSheet('recentScans')}
              onOpenScan={openRecentScan}
            />
          ) : (
            <IngredientsControls
              camera={camera}
              cameraRef={cameraRef}
              target={target}
              onClearTarget={() => navigation.replaceParams({ mode })}
            />
          )}
        </View>
      </ScrollView>
      <ManualEntrySheet
        visible={visibleSheet === 'manualEntry'}
        onSubmit={submitBarcode}
        onClose={closeSheet}
      />
      <RecentScansSheet
        visible={visibleSheet === 'recentScans'}
        onOpenScan={openRecentScan}
        onClose={closeSheet}
      />
      {unresolvedLookup && (
        <LookupSheet
          lookup={unresolvedLookup}
          onScoreIngredients={() => changeMode('ingredients', unresolvedLookup.barcode)}
          onSubmitProduct={() => openSubmissionForm(unresolvedLookup.barcode)}
          onRetry={() => lookUpBarcode(unresolvedLookup.barcode)}
          onClose={resetLookup}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.dark },
  content: { flexGrow: 1 },
  panel: {
    gap: spacing.sm,
    paddingTop: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
});
