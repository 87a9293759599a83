import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { CloudArrowUpIcon } from 'phosphor-react-native/src/icons/CloudArrowUp';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';

import type { BadgeProps } from '@/components/ui/Badge';
import { photosCopy } from '@/copy/photos';
import { syncStatusCopy } from '@/copy/syncStatus';
import type { SyncStatus } from '@/sync/collectionEntries';

const ENTRY_BADGES: Record<SyncStatus, BadgeProps | null> = {
  synced: null,
  pending: { label: syncStatusCopy.waitingTitle, tone: 'grey', icon: ArrowsClockwiseIcon },
  failed: { label: syncStatusCopy.failedTitle, tone: 'red', icon: WarningIcon },
};

const PHOTO_BADGES: Record<SyncStatus, BadgeProps | null> = {
  synced: null,
  pending: { label: photosCopy.pending, tone: 'amber', icon: CloudArrowUpIcon },
  failed: { label: photosCopy.failed, tone: 'red', icon: WarningIcon },
};

export function listSyncBadges(state: { status: SyncStatus; photoStatus: SyncStatus }) {
  const badges = [ENTRY_BADGES[state.status], PHOTO_BADGES[state.photoStatus]];
  return badges.filter((badge) => badge !== null);
}
