import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';

import type { ProgressEntry } from '@/api/schema';
import { useSyncRefreshControl } from '@/components/sync/useSyncRefreshControl';
import { useContentInsets } from '@/components/ui/useContentInsets';
import { buildTimeline } from '@/domain/progress/timeline';
import { useToday } from '@/store/today';
import { textVariants } from '@/theme/typography';

import { ProgressOverview } from './ProgressOverview';
import { TimelineRow } from './TimelineRow';

interface TimelineProps {
  entries: readonly ProgressEntry[];
  onTitleVisibilityChange: (isVisible: boolean) => void;
}

/** Every entry by month, under the overview of the selected time range. */
export function Timeline({ entries, onTitleVisibilityChange }: TimelineProps) {
  const today = useToday();
  const items = useMemo(() => buildTimeline(entries), [entries]);

  return (
    <FlashList
      testID="timeline"
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <TimelineRow item={item} today={today} />}
      ListHeaderComponent={<ProgressOverview entries={entries} today={today} />}
      // Anchoring to a row would scroll the overview away when a newer entry is inserted.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={useSyncRefreshControl()}
      contentContainerStyle={useContentInsets()}
      onScroll={({ nativeEvent }) =>
        onTitleVisibilityChange(nativeEvent.contentOffset.y < textVariants.title.lineHeight)
      }
    />
  );
}
