import { useNavigation } from '@react-navigation/native';

import { Notice } from '@/components/ui/Notice';
import { syncStatusCopy } from '@/copy/syncStatus';
import { useIsOnline } from '@/store/syncStatus';

import { useSyncSummary } from './useSyncSummary';

/** Shows failed changes, and waiting ones only while offline, so that a normal save shows nothing. */
export function SyncNotice() {
  const { navigate } = useNavigation();
  const { status, message } = useSyncSummary();
  const isOnline = useIsOnline();
  if (status === 'synced' || (status === 'waiting' && isOnline)) return null;

  return (
    <Notice
      variant={status === 'failed' ? 'error' : 'offline'}
      message={message}
      action={{ label: syncStatusCopy.review, onPress: () => navigate('SyncStatus') }}
    />
  );
}
