import { z } from 'zod';
import { useStore } from 'zustand';

import { isRetryableError } from '@/api/errors';
import { productSummarySchema } from '@/api/recordSchemas';
import type { ProductSummary } from '@/api/schema';
import { useStores } from '@/AppProvider';
import { ignoreStorageError } from '@/storage/namespace';
import type { AccountScope } from '@/sync/accountScope';

import type { FavoritesStore } from './favorites';
import type { LabelScan } from './labelScanSchema';
import type { ProductsStore } from './products';
import { compareByRecency, createScanHistory } from './scanHistory';

const baseSchema = z.object({ barcode: z.string(), scannedAt: z.string() });

const barcodeScanSchema = z.discriminatedUnion('status', [
  baseSchema.extend({ status: z.literal('found'), product: productSummarySchema }),
  baseSchema.extend({ status: z.literal('notFound') }),
  baseSchema.extend({ status: z.literal('queued') }),
]);

export type BarcodeScan = z.infer<typeof barcodeScanSchema>;
export type RecentScan = BarcodeScan | LabelScan;

export type BarcodeLookupResult =
  | { status: 'found'; product: ProductSummary }
  | { status: 'notFound' }
  | { status: 'queued'; error: unknown };

export function createRecentScansStore(
  scope: AccountScope,
  products: ProductsStore,
  favorites: FavoritesStore,
) {
  const { state, addScan, replaceScan, clearScans } = createScanHistory<BarcodeScan>(scope, {
    name: 'barcodeScans',
    version: 1,
    schema: barcodeScanSchema,
    getKey: ({ barcode }) => barcode,
    isQueued: ({ status }) => status === 'queued',
  });

  function findFavorite(barcode: string) {
    const { records } = favorites.state.getState();
    return records.find(
      ({ product }) => product.barcode === barcode && product.status !== 'rejected',
    );
  }

  /** If the server cannot answer, a favorite can: it outlives its entry in the product cache. */
  async function findProduct(barcode: string): Promise<BarcodeLookupResult> {
    const product = await products.findByBarcode(barcode).catch((error: unknown) => {
      const favorite = findFavorite(barcode);
      if (favorite && isRetryableError(error)) return favorite.product;
      throw error;
    });
    return product ? { status: 'found', product } : { status: 'notFound' };
  }

  function recordResult(barcode: string, result: BarcodeLookupResult) {
    return addScan({ barcode, scannedAt: new Date().toISOString(), ...result });
  }

  const queuedScansTask = scope.addSyncTask(async () => {
    for (const scan of state.getState().filter(({ status }) => status === 'queued')) {
      await replaceScan(scan, { ...scan, ...(await findProduct(scan.barcode)) });
    }
  });

  products.subscribeToFetches((product) => {
    const scan = state.getState().find(({ barcode }) => barcode === product.barcode);
    if (!scan || product.status === 'rejected') return;
    replaceScan(scan, { ...scan, status: 'found', product }).catch(ignoreStorageError);
  });

  return {
    state,
    clearScans,

    /** Records a scan of a `barcode` from `parseBarcode`. Queues it if the server cannot answer. */
    async lookUpBarcode(barcode: string): Promise<BarcodeLookupResult> {
      try {
        const result = await findProduct(barcode);
        await recordResult(barcode, result).catch(ignoreStorageError);
        return result;
      } catch (error) {
        if (!isRetryableError(error)) throw error;
        const result = { status: 'queued', error } as const;
        await recordResult(barcode, result);
        queuedScansTask.scheduleRetry();
        return result;
      }
    },
  };
}

export function isLabelScan(scan: RecentScan): scan is LabelScan {
  return 'id' in scan;
}

/** Barcode and label scans, most recent first. A label scan supersedes its unknown barcode. */
export function useRecentScans(): RecentScan[] {
  const stores = useStores();
  const labelScans = useStore(stores.labelScans.state);
  const barcodeScans = useStore(stores.recentScans.state).filter(
    ({ status, barcode }) =>
      status !== 'notFound' || !labelScans.some((scan) => scan.barcode === barcode),
  );
  return [...labelScans, ...barcodeScans].sort(compareByRecency);
}
