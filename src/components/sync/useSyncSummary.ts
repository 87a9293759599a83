import { syncStatusCopy as copy } from '@/copy/syncStatus';
import { useUnsentChanges } from '@/store/syncStatus';

interface SyncSummary {
  status: 'failed' | 'waiting' | 'synced';
  message: string;
}

/** Summarizes the unsent changes in one line. A failure takes precedence. */
export function useSyncSummary(): SyncSummary {
  const changes = useUnsentChanges();
  const failedCount = changes.filter(({ error }) => error).length;

  if (failedCount > 0) return { status: 'failed', message: copy.formatFailedCount(failedCount) };
  if (changes.length === 0) return { status: 'synced', message: copy.empty.title };
  return { status: 'waiting', message: copy.formatWaitingCount(changes.length) };
}
