import { useNavigation } from '@react-navigation/native';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';

import { useStores } from '@/AppProvider';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { commonCopy } from '@/copy/common';
import { getErrorMessage } from '@/copy/errors';
import { photosCopy } from '@/copy/photos';
import { progressEntryCopy as copy } from '@/copy/progressEntry';
import { syncStatusCopy } from '@/copy/syncStatus';
import { useProgressEntry } from '@/store/progress';
import { useUnsentChanges } from '@/store/syncStatus';

/** Says what the server still lacks of an entry, and why. */
export function EntrySyncNotice({ entryId }: { entryId: string }) {
  const { navigate } = useNavigation();
  const { progress } = useStores();
  const showError = useErrorToast();
  const unsentChanges = useUnsentChanges();
  const syncState = useProgressEntry(entryId);
  if (!syncState) return null;

  const { record, status, photoStatus } = syncState;
  const failedUpload = unsentChanges.find(
    ({ key, error }) => error && record.photoIds.includes(key),
  );
  const error = syncState.error ?? failedUpload?.error;
  if (error) {
    return (
      <>
        <Notice
          variant="error"
          title={status === 'failed' ? syncStatusCopy.failedTitle : photosCopy.failed}
          message={copy.describeFailure(getErrorMessage(error))}
        />
        <ButtonRow>
          <Button
            compact
            label={commonCopy.retry}
            onPress={() => void progress.retryEntry(record).catch(showError)}
          />
          <Button
            compact
            variant="secondary"
            label={syncStatusCopy.review}
            onPress={() => navigate('SyncStatus')}
          />
        </ButtonRow>
      </>
    );
  }
  if (status === 'synced' && photoStatus === 'synced') return null;
  return (
    <Notice
      variant="offline"
      icon={CloudArrowUpIcon}
      title={status === 'pending' ? syncStatusCopy.waitingTitle : photosCopy.pending}
      message={copy.pendingMessage}
    />
  );
}
