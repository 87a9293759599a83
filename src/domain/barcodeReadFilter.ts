/** How long a code must be out of view before it counts as new again. */
export const REPEAT_TIMEOUT_MS = 3000;

/** Separates new barcodes from the reads that a camera repeats while a code stays in view. */
export function createBarcodeReadFilter() {
  const lastReadTimes = new Map<string, number>();
  let isPaused = true;

  function recordRead(barcode: string, timeMs: number) {
    lastReadTimes.set(barcode, timeMs);
  }

  return {
    recordRead,

    classifyRead(barcode: string, timeMs: number): 'new' | 'repeat' | 'paused' {
      if (isPaused) return 'paused';
      for (const [previousBarcode, readTimeMs] of lastReadTimes) {
        if (timeMs - readTimeMs >= REPEAT_TIMEOUT_MS) lastReadTimes.delete(previousBarcode);
      }
      const isRepeat = lastReadTimes.has(barcode);
      recordRead(barcode, timeMs);
      return isRepeat ? 'repeat' : 'new';
    },

    pauseReads() {
      isPaused = true;
    },

    /** Restarts the timeouts, because a code may have stayed in view during the pause. */
    resumeReads(timeMs: number) {
      isPaused = false;
      for (const barcode of lastReadTimes.keys()) recordRead(barcode, timeMs);
    },
  };
}
