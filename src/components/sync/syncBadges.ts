import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';

import type { BadgeProps } from '@/components/ui/Badge';
import { photosCopy } from '@/copy/photos';
import { syncStatusCopy } from '@/copy/syncStatus';
import type { SyncStatus } from '@/sync/collectionEntries';

export const RECORD_BADGES = {
  pending: { label: syncStatusCopy.waitingTitle, tone: 'grey', icon: ArrowsClockwiseIcon },
  failed: { label: syncStatusCopy.failedTitle, tone: 'red', icon: WarningIcon },
} satisfies Record<string, BadgeProps>;

export const PHOTO_BADGES = {
  pending: { label: photosCopy.pending, tone: 'amber', icon: CloudArrowUpIcon },
  failed: { label: photosCopy.failed, tone: 'red', icon: WarningIcon },
} satisfies Record<string, BadgeProps>;

export function getSyncLabel(status: SyncStatus): string | undefined {
  return status === 'synced' ? undefined : RECORD_BADGES[status].label;
}

export function listSyncBadges({
  status,
  photoStatus,
}: {
  status: SyncStatus;
  photoStatus: SyncStatus;
}): BadgeProps[] {
  return [
    ...(status === 'synced' ? [] : [RECORD_BADGES[status]]),
    ...(photoStatus === 'synced' ? [] : [PHOTO_BADGES[photoStatus]]),
  ];
}
