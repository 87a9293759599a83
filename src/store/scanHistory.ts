import type { LocalTableDefinition } from '@/storage/localTable';
import type { AccountScope } from '@/sync/accountScope';

export const MAX_RECENT_SCAN_COUNT = 20;

interface Scan {
  scannedAt: string;
}

type ScanHistoryDefinition<TScan> = Omit<LocalTableDefinition<TScan>, 'compareRecords'> & {
  isQueued: (scan: TScan) => boolean;
};

export function compareByRecency(first: Scan, second: Scan): number {
  return Date.parse(second.scannedAt) - Date.parse(first.scannedAt);
}

/** The latest scans of one kind, most recent first. */
export function createScanHistory<TScan extends Scan>(
  scope: AccountScope,
  { isQueued, ...definition }: ScanHistoryDefinition<TScan>,
) {
  const { getKey } = definition;
  const { state, updateRecords } = scope.addLocalTable<TScan>({
    ...definition,
    compareRecords: compareByRecency,
  });

  return {
    state,

    /** Replaces the scan with the same key. A queued scan is never evicted. */
    addScan: (newScan: TScan) =>
      updateRecords((scans) =>
        [newScan, ...scans.filter((scan) => getKey(scan) !== getKey(newScan))].filter(
          (scan, index) => index < MAX_RECENT_SCAN_COUNT || isQueued(scan),
        ),
      ),

    /** Does nothing if `previousScan` has been changed or removed since it was read from `state`. */
    replaceScan: (previousScan: TScan, nextScan: TScan) =>
      updateRecords((scans) => scans.map((scan) => (scan === previousScan ? nextScan : scan))),

    removeScan: (key: string) =>
      updateRecords((scans) => scans.filter((scan) => getKey(scan) !== key)),

    clearScans: () => updateRecords(() => []),
  };
}
