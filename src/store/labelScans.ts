import { createStore, useStore } from 'zustand';

import { useStores } from '@/AppProvider';
import type { ScanTarget } from '@/domain/scanTarget';
import type { Unsubscribe } from '@/services/types';
import { createMutex } from '@/storage/mutex';
import type { AccountScope } from '@/sync/accountScope';
import { requireUserId } from '@/sync/environment';

import { createLabelReader } from './labelReader';
import {
  isQueuedScan,
  labelScanSchema,
  type LabelScan,
  type QueuedLabelScan,
} from './labelScanSchema';
import { createScanHistory } from './scanHistory';

interface LabelTextInput {
  text: string;
  isPartial: boolean;
  photoId?: string;
}

/** Photographed and typed ingredient lists. Each is stored before it is sent, so none is lost. */
export function createLabelScansStore(scope: AccountScope) {
  const { photoSync, services, signal } = scope;
  const { readPhoto, analyzeText, processScan } = createLabelReader(scope);
  const { state, addScan, replaceScan, removeScan, clearScans } = createScanHistory<LabelScan>(
    scope,
    {
      name: 'labelScans',
      version: 1,
      schema: labelScanSchema,
      getKey: ({ id }) => id,
      isQueued: isQueuedScan,
    },
  );
  const additionListeners = new Set<() => void>();

  photoSync.registerOwner({
    subscribe: state.subscribe,
    getPhotoIds: () => state.getState().flatMap(({ photoId }) => photoId ?? []),
  });

  function createScanQueue(status: QueuedLabelScan['status']) {
    const lastAttempt = createStore<{ error: unknown }>(() => ({ error: null }));
    const runExclusive = createMutex();
    const findNextScan = () =>
      state.getState().find((scan): scan is QueuedLabelScan => scan.status === status);

    async function processScans() {
      try {
        for (let scan = findNextScan(); scan && !signal.aborted; scan = findNextScan()) {
          await replaceScan(scan, await processScan(scan));
          lastAttempt.setState({ error: null });
        }
      } catch (error) {
        lastAttempt.setState({ error });
        throw error;
      }
    }

    const task = scope.addSyncTask(() => runExclusive(processScans));

    function startProcessing() {
      lastAttempt.setState({ error: null });
      task.resetBackoff();
      void task.runTask();
    }

    return { lastAttempt, startProcessing };
  }

  // Separate queues, so that text never waits for the OCR engine.
  const queues = {
    photoQueued: createScanQueue('photoQueued'),
    textQueued: createScanQueue('textQueued'),
  };

  function buildScanFields({ scanId = services.generateId(), ...product }: ScanTarget) {
    return { ...product, id: scanId, scannedAt: new Date().toISOString() };
  }

  async function enqueueScan(scan: QueuedLabelScan): Promise<string> {
    await addScan(scan);
    queues[scan.status].startProcessing();
    for (const listener of additionListeners) listener();
    return scan.id;
  }

  return {
    state,
    queues,
    readPhoto,
    analyzeText,
    removeScan,
    clearScans,

    /** Queues an imported photo for reading, and returns the id of its scan. */
    async addPhoto(target: ScanTarget, photoId: string) {
      // The server reads the photo without storing it, so it is not an upload that awaits sync.
      await photoSync.uploadQueue.removeItem(photoId);
      return enqueueScan({ ...buildScanFields(target), status: 'photoQueued', photoId });
    },

    /** Returns the id of an uploadable copy. A media id can belong to only one server record. */
    async copyPhoto(photoId: string): Promise<string | undefined> {
      const uri = await services.photoStore.getPhotoUri(requireUserId(scope), photoId);
      return (uri && (await photoSync.importPhoto(uri))) ?? undefined;
    },

    /** Queues text for analysis, and returns the id of its scan. */
    addText: (target: ScanTarget, input: LabelTextInput) =>
      enqueueScan({ ...buildScanFields(target), status: 'textQueued', ...input }),

    subscribeToAdditions(listener: () => void): Unsubscribe {
      additionListeners.add(listener);
      return () => additionListeners.delete(listener);
    },
  };
}

/** Returns the target with which a new photo or text replaces `scan`. */
export function getScanTarget({ id, barcode, productId, productName }: LabelScan): ScanTarget {
  return { scanId: id, barcode, productId, productName };
}

export function useLabelScan(scanId: string | undefined): LabelScan | undefined {
  return useStore(useStores().labelScans.state, (scans) => scans.find(({ id }) => id === scanId));
}

/** `error` is why `scan` is still queued, or null while it is being processed. */
export function useScanQueue(scan: QueuedLabelScan) {
  const { lastAttempt, startProcessing } = useStores().labelScans.queues[scan.status];
  return { error: useStore(lastAttempt).error, retryScan: startProcessing };
}
