import { useNavigation } from '@react-navigation/native';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';

import { RetryNotice } from '@/components/loading/RetryNotice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { formatRelativeDate } from '@/copy/dates';
import { progressCopy as copy } from '@/copy/progress';
import { findLargestImprovement } from '@/domain/progress/ratings';
import { useProgressEntries, useProgressFetchState } from '@/store/progress';
import { useToday } from '@/store/today';
import { colors } from '@/theme/colors';
import { radii } from '@/theme/layout';

import { EntryCard } from './EntryCard';
import { getChangeBadge } from './getChangeBadge';
import { SummaryCard } from './SummaryCard';

/** Home's summary of the member's latest entry. */
export function LatestProgressSection({ onOpenTimeline }: { onOpenTimeline: () => void }) {
  const { navigate } = useNavigation();
  const today = useToday();
  const entries = useProgressEntries();
  const latestEntry = entries.at(-1);
  const previousEntry = entries.at(-2);
  const improvement =
    previousEntry && latestEntry && findLargestImprovement(previousEntry, latestEntry);
  const openForm = () => navigate('ProgressEntryForm');

  return (
    <>
      <SectionHeader title={copy.home.title} action={{ label: copy.addEntry, onPress: openForm }} />
      {latestEntry ? (
        <EntryCard
          entry={latestEntry}
          dateText={formatRelativeDate(latestEntry.date, today)}
          badges={improvement && [getChangeBadge(improvement)]}
          onPress={onOpenTimeline}
        />
      ) : (
        <NoEntryCard onAddEntry={openForm} />
      )}
    </>
  );
}

function NoEntryCard({ onAddEntry }: { onAddEntry: () => void }) {
  const { isLoaded, fetchError, retryFetch } = useProgressFetchState();
  if (isLoaded) {
    return (
      <SummaryCard
        aria-label={copy.home.firstEntryTitle}
        thumbnail={<CameraIcon size={28} color={colors.link} weight="duotone" />}
        title={copy.home.firstEntryTitle}
        message={copy.home.firstEntryMessage}
        onPress={onAddEntry}
      />
    );
  }
  if (fetchError) {
    return <RetryNotice title={copy.loadErrorTitle} error={fetchError} onRetry={retryFetch} />;
  }
  return (
    <SkeletonGroup>
      <Skeleton height={94} radius={radii.card} />
    </SkeletonGroup>
  );
}
