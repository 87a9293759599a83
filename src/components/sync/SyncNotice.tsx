import { useNavigation } from '@react-navigation/native';

import { Notice } from '@/components/ui/Notice';
import { syncStatusCopy } from '@/copy/syncStatus';

import { OfflineNotice } from './OfflineNotice';
import { useSyncSummary } from './useSyncSummary';

/** Shows failed changes, or else that the device is offline. A normal save shows nothing. */
export function SyncNotice() {
  const { navigate } = useNavigation();
  const { status, message } = useSyncSummary();

  if (status !== 'failed') {
    return (
      <OfflineNotice message={status === 'waiting' ? message : syncStatusCopy.offlineSummary} />
    );
  }
  const action = { label: syncStatusCopy.review, onPress: () => navigate('SyncStatus') };
  return <Notice variant="error" message={message} action={action} />;
}
