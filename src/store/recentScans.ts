import { z } from 'zod';
import { useStore } from 'zustand';

import { isRetryableError } from '@/api/errors';
import { productSummarySchema } from '@/api/recordSchemas';
import type { Product } from '@/api/schema';
import { useStores } from '@/AppProvider';
import { ignoreStorageError } from '@/storage/namespace';
import type { AccountScope } from '@/sync/accountScope';

import type { ProductsStore } from './products';

export const MAX_RECENT_SCAN_COUNT = 20;

const scanSchema = z.object({ barcode: z.string(), scannedAt: z.string() });

const recentScanSchema = z.discriminatedUnion('status', [
  scanSchema.extend({ status: z.literal('found'), product: productSummarySchema }),
  scanSchema.extend({ status: z.literal('notFound') }),
  scanSchema.extend({ status: z.literal('queued') }),
]);

export type RecentScan = z.infer<typeof recentScanSchema>;

export type BarcodeLookupResult =
  | { status: 'found'; product: Product }
  | { status: 'notFound' }
  | { status: 'queued'; error: unknown };

export function createRecentScansStore(scope: AccountScope, products: ProductsStore) {
  const { state, updateValue } = scope.addLocalStore({
    name: 'recentScans',
    version: 1,
    schema: z.array(recentScanSchema),
    initialValue: [],
  });

  async function findProduct(barcode: string): Promise<BarcodeLookupResult> {
    const product = await products.findByBarcode(barcode);
    return product ? { status: 'found', product } : { status: 'notFound' };
  }

  /** A queued scan is never dropped to make room, because the member awaits its result. */
  function addScan(barcode: string, result: BarcodeLookupResult) {
    const newScan = { barcode, scannedAt: new Date().toISOString(), ...result };
    return updateValue((scans) =>
      [newScan, ...scans.filter((scan) => scan.barcode !== barcode)].filter(
        (scan, index) => index < MAX_RECENT_SCAN_COUNT || scan.status === 'queued',
      ),
    );
  }

  function setScanResult(barcode: string, result: BarcodeLookupResult) {
    return updateValue((scans) =>
      scans.map((scan) => (scan.barcode === barcode ? { ...scan, ...result } : scan)),
    );
  }

  const queuedScansTask = scope.addSyncTask(async () => {
    for (const { barcode, status } of state.getState()) {
      if (status === 'queued') await setScanResult(barcode, await findProduct(barcode));
    }
  });

  products.subscribeToFetches((product) => {
    const scan = state.getState().find(({ barcode }) => barcode === product.barcode);
    if (!scan || product.status === 'rejected') return;
    setScanResult(scan.barcode, { status: 'found', product }).catch(ignoreStorageError);
  });

  return {
    state,

    /** Records a scan of a `barcode` from `parseBarcode`. Queues it if the server cannot answer. */
    async lookUpBarcode(barcode: string): Promise<BarcodeLookupResult> {
      try {
        const result = await findProduct(barcode);
        await addScan(barcode, result).catch(ignoreStorageError);
        return result;
      } catch (error) {
        if (!isRetryableError(error)) throw error;
        const result = { status: 'queued', error } as const;
        await addScan(barcode, result);
        queuedScansTask.scheduleRetry();
        return result;
      }
    },

    removeScan: (barcode: string) =>
      updateValue((scans) => scans.filter((scan) => scan.barcode !== barcode)),
  };
}

/** Most recent first, one per barcode. */
export function useRecentScans(): RecentScan[] {
  return useStore(useStores().recentScans.state);
}
