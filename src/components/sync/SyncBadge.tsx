import { Badge, type BadgeProps } from '@/components/ui/Badge';
import type { SyncStatus } from '@/sync/collectionEntries';

import { RECORD_BADGES } from './syncBadges';

/** Renders nothing for a synced record. */
export function SyncBadge({ status, style }: { status: SyncStatus; style?: BadgeProps['style'] }) {
  return status === 'synced' ? null : <Badge {...RECORD_BADGES[status]} style={style} />;
}
