import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProgressEntry } from '@/api/schema';
import { Button } from '@/components/ui/Button';
import { PromptCard } from '@/components/ui/PromptCard';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { progressCopy as copy } from '@/copy/progress';
import type { CalendarDate } from '@/domain/calendarDate';
import {
  chooseDefaultRange,
  filterEntriesByRange,
  TIME_RANGES,
  type TimeRange,
} from '@/domain/progress/ranges';
import { spacing } from '@/theme/layout';

import { BestDaysSection } from './BestDaysSection';
import { ComparisonCard } from './ComparisonCard';
import { LengthCard } from './LengthCard';
import { ProgressSyncNotice } from './ProgressSyncNotice';
import { RatingsCard } from './RatingsCard';
import { StatisticsRow } from './StatisticsRow';

const RANGE_OPTIONS = TIME_RANGES.map((range) => ({
  value: range,
  label: copy.range.shortLabels[range],
  'aria-label': copy.range.labels[range],
}));

interface ProgressOverviewProps {
  entries: readonly ProgressEntry[];
  today: CalendarDate;
}

export const ProgressOverview = memo(function ProgressOverview({
  entries,
  today,
}: ProgressOverviewProps) {
  const [selectedRange, setSelectedRange] = useState<TimeRange | null>(null);
  const range = selectedRange ?? chooseDefaultRange(entries, today);
  const rangeEntries = useMemo(
    () => filterEntriesByRange(entries, range, today),
    [entries, range, today],
  );

  return (
    <View style={styles.overview}>
      <ScreenTitle
        title={copy.title}
        titleAccessory={
          <SegmentedControl
            aria-label={copy.range.label}
            options={RANGE_OPTIONS}
            value={range}
            onChange={setSelectedRange}
            style={styles.rangeControl}
          />
        }
      />
      <ProgressSyncNotice />
      {rangeEntries.length > 0 ? (
        <>
          <ComparisonCard entries={entries} rangeEntries={rangeEntries} />
          <StatisticsRow entries={rangeEntries} />
          <RatingsCard entries={rangeEntries} today={today} />
          <LengthCard entries={rangeEntries} today={today} />
        </>
      ) : (
        <PromptCard
          icon={CalendarBlankIcon}
          title={copy.range.describeEmpty(copy.range.labels[range])}
          message={copy.range.emptyMessage}
        >
          <Button
            compact
            variant="secondary"
            label={copy.range.showAll}
            onPress={() => setSelectedRange('all')}
          />
        </PromptCard>
      )}
      <BestDaysSection entries={entries} />
    </View>
  );
});

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  rangeControl: { flexGrow: 1 },
});
