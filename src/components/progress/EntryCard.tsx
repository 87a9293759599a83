import type { ReactNode } from 'react';

import type { ProgressEntry } from '@/api/schema';
import { listSyncBadges } from '@/components/sync/syncBadges';
import type { BadgeProps } from '@/components/ui/Badge';
import { joinLabels } from '@/components/ui/joinLabels';
import { describeRatings } from '@/copy/hairRatings';
import { formatLength } from '@/copy/length';
import { progressEntryCopy } from '@/copy/progressEntry';
import { useProgressEntry } from '@/store/progress';
import { useSettings } from '@/store/settings';

import { EntryThumbnail } from './EntryThumbnail';
import { SummaryCard } from './SummaryCard';

interface EntryCardProps {
  entry: ProgressEntry;
  dateText: string;
  onPress: () => void;
  /** Shown before the badges of the sync status. */
  badges?: BadgeProps[];
  children?: ReactNode;
}

export function EntryCard({ entry, dateText, badges = [], ...props }: EntryCardProps) {
  const { lengthCm, note, photoIds, products } = entry;
  const { lengthUnit } = useSettings();
  const syncState = useProgressEntry(entry.id);
  const allBadges = syncState ? [...badges, ...listSyncBadges(syncState)] : badges;
  const lengthText = lengthCm !== null && formatLength(lengthCm, lengthUnit);

  return (
    <SummaryCard
      {...props}
      aria-label={joinLabels(
        dateText,
        lengthText,
        describeRatings(entry),
        photoIds.length > 0 && progressEntryCopy.formatPhotoCount(photoIds.length),
        ...allBadges.map(({ label }) => label),
      )}
      thumbnail={<EntryThumbnail entry={entry} />}
      title={lengthText ? `${dateText} · ${lengthText}` : dateText}
      message={note || products.map(({ name }) => name).join(', ')}
      badges={allBadges}
    />
  );
}
