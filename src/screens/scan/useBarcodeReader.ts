import type { BarcodeScanningResult } from 'expo-camera';
import { useEffect, useState } from 'react';

import { triggerHaptic } from '@/components/ui/haptics';
import { parseBarcode } from '@/domain/barcode';
import { createBarcodeReadFilter } from '@/domain/barcodeReadFilter';

/** Calls `onBarcode` once for each valid code that comes into view while `isEnabled`. */
export function useBarcodeReader(isEnabled: boolean, onBarcode: (barcode: string) => void) {
  const [filter] = useState(createBarcodeReadFilter);
  const [isLastReadRepeat, setIsLastReadRepeat] = useState(false);

  useEffect(() => {
    if (!isEnabled) return;
    filter.resumeReads(Date.now());
    return filter.pauseReads;
  }, [filter, isEnabled]);

  function handleCameraRead({ type, data }: BarcodeScanningResult) {
    const result = parseBarcode(data, { isUpcE: type === 'upc_e' });
    if (!result.isValid) return;
    const readKind = filter.classifyRead(result.barcode, Date.now());
    setIsLastReadRepeat(readKind === 'repeat');
    if (readKind !== 'new') return;
    triggerHaptic('medium');
    onBarcode(result.barcode);
  }

  /** For a code that was typed or tapped. Its bottle may be in view, so it counts as read. */
  function submitBarcode(barcode: string) {
    filter.recordRead(barcode, Date.now());
    onBarcode(barcode);
  }

  return { isLastReadRepeat, handleCameraRead, submitBarcode };
}
