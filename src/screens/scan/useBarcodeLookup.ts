import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/AppProvider';
import { useOpenProduct } from '@/components/catalog/useOpenProduct';
import { useErrorToast } from '@/components/ui/useErrorToast';
import type { BarcodeLookupResult } from '@/store/recentScans';

/** A lookup that did not end on Product detail. */
export type UnresolvedLookup = Exclude<BarcodeLookupResult, { status: 'found' }> & {
  barcode: string;
};

/** Looks a barcode up and opens its product. A lookup that is reset still reaches recent scans. */
export function useBarcodeLookup() {
  const { recentScans } = useStores();
  const openProduct = useOpenProduct();
  const showError = useErrorToast();
  const mutation = useMutation({
    mutationFn: recentScans.lookUpBarcode,
    onError: showError,
  });
  const { data: result, variables: barcode, mutate, reset } = mutation;

  function lookUpBarcode(newBarcode: string) {
    mutate(newBarcode, {
      onSuccess(newResult) {
        if (newResult.status === 'found') openProduct(newResult.product.id);
      },
    });
  }

  // If the queue resolves the barcode while the offline sheet is open, the result replaces it.
  const isResolvedByQueue = useStore(
    recentScans.state,
    (scans) =>
      result?.status === 'queued' &&
      scans.some((scan) => scan.barcode === barcode && scan.status !== 'queued'),
  );
  const repeatLookup = useEffectEvent(lookUpBarcode);
  useEffect(() => {
    if (isResolvedByQueue && barcode) repeatLookup(barcode);
  }, [isResolvedByQueue, barcode]);

  const unresolvedLookup: UnresolvedLookup | null =
    result && result.status !== 'found' ? { ...result, barcode } : null;

  return {
    pendingBarcode: mutation.isPending ? mutation.variables : null,
    unresolvedLookup,
    lookUpBarcode,
    resetLookup: reset,
  };
}
