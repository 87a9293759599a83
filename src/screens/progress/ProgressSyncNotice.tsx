import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useStores } from '@/AppProvider';
import { RetryNotice } from '@/components/loading/RetryNotice';
import { Notice } from '@/components/ui/Notice';
import { progressCopy as copy } from '@/copy/progress';
import { useProgressFetchState } from '@/store/progress';
import { useIsOnline } from '@/store/syncStatus';
import type { SyncStatus } from '@/sync/collectionEntries';

/** Summarizes the sync badges of the timeline, which starts below the charts. */
export function ProgressSyncNotice() {
  const { navigate } = useNavigation();
  const isOnline = useIsOnline();
  const { isLoaded, fetchError, retryFetch } = useProgressFetchState();
  const entries = useStore(useStores().progress.state, (state) => state.entries);

  function listEntryIds(syncStatus: SyncStatus) {
    return [...entries.values()]
      .filter(({ status, photoStatus }) => status === syncStatus || photoStatus === syncStatus)
      .map(({ record }) => record.id);
  }

  function createViewAction([entryId]: string[]) {
    if (!entryId) return undefined;
    return { label: copy.viewEntry, onPress: () => navigate('ProgressEntry', { entryId }) };
  }

  const failedIds = listEntryIds('failed');
  if (failedIds.length > 0) {
    const message = copy.describeFailed(failedIds.length);
    return <Notice variant="error" message={message} action={createViewAction(failedIds)} />;
  }
  if (!isLoaded && fetchError) {
    return (
      <RetryNotice title={copy.earlierEntriesFailed} error={fetchError} onRetry={retryFetch} />
    );
  }
  if (isOnline) return null;

  const pendingIds = listEntryIds('pending');
  const message = pendingIds.length > 0 ? copy.describePending(pendingIds.length) : copy.offline;
  return <Notice variant="offline" message={message} action={createViewAction(pendingIds)} />;
}
