import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';

import { useStores } from '@/AppProvider';
import type { Action } from '@/components/ui/action';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useErrorToast } from '@/components/ui/useErrorToast';
import { commonCopy } from '@/copy/common';
import { getErrorCodeMessage } from '@/copy/errors';
import { labelScanCopy } from '@/copy/labelScan';
import { getScanTarget } from '@/store/labelScans';
import type { LabelScanWithStatus } from '@/store/labelScanSchema';

import { LabelScanLayout } from './LabelScanLayout';

interface FailedScanProps {
  scan: LabelScanWithStatus<'failed'>;
  retakeAction: Action;
  editAction: Action;
}

export function FailedScan({ scan, retakeAction, editAction }: FailedScanProps) {
  const { addPhoto } = useStores().labelScans;
  const showError = useErrorToast();
  const message = getErrorCodeMessage(scan.errorCode);
  useAnnouncement(message);

  const retryAction = {
    label: commonCopy.retry,
    onPress: () => void addPhoto(getScanTarget(scan), scan.photoId).catch(showError),
  };
  // Every other failure is caused by the photo, so the same one would fail again.
  const isEngineUnavailable = scan.errorCode === 'ocr-unavailable';

  return (
    <LabelScanLayout scanId={scan.id}>
      <EmptyState
        icon={WarningIcon}
        tone="amber"
        title={labelScanCopy.failedTitle}
        message={message}
        action={isEngineUnavailable ? editAction : retakeAction}
        secondaryAction={isEngineUnavailable ? retryAction : editAction}
      />
    </LabelScanLayout>
  );
}
