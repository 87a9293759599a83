import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProgressEntry } from '@/api/schema';
import { describeRatingTrend, ratingLabels } from '@/copy/hairRatings';
import { progressCopy } from '@/copy/progress';
import type { CalendarDate } from '@/domain/calendarDate';
import {
  calculateRatingTrend,
  MAX_RATING,
  MIN_RATING,
  RATING_NAMES,
  type RatingName,
} from '@/domain/progress/ratings';
import { toggleItem } from '@/domain/toggleItem';
import { chartColors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { ChartCard } from './chart/ChartCard';
import type { ChartData, ChartSeries } from './chart/chartData';
import { SeriesToggle } from './chart/SeriesToggle';

const LINE_OFFSETS: Record<RatingName, number> = { moisture: -2.5, definition: 0, frizz: 2.5 };

interface RatingsCardProps {
  entries: readonly ProgressEntry[];
  today: CalendarDate;
}

export function RatingsCard({ entries, today }: RatingsCardProps) {
  const [hiddenNames, setHiddenNames] = useState<RatingName[]>([]);
  const { data, title } = useMemo(() => {
    const names = RATING_NAMES.filter((name) => !hiddenNames.includes(name));
    return {
      data: buildChartData(entries, names),
      title: describeRatingTrend(calculateRatingTrend(entries, names), names),
    };
  }, [entries, hiddenNames]);

  function toggleSeries(name: RatingName) {
    const names = toggleItem(hiddenNames, name);
    // Hiding the last series shows them all again, so the chart is never empty.
    setHiddenNames(names.length === RATING_NAMES.length ? [] : names);
  }

  return (
    <ChartCard aria-label={progressCopy.chart.ratingsLabel} title={title} data={data} today={today}>
      <View style={styles.legend}>
        {RATING_NAMES.map((name) => (
          <SeriesToggle
            key={name}
            series={buildSeries(name)}
            isVisible={!hiddenNames.includes(name)}
            onPress={() => toggleSeries(name)}
          />
        ))}
      </View>
    </ChartCard>
  );
}

function buildChartData(
  entries: readonly ProgressEntry[],
  names: RatingName[],
): ChartData<ProgressEntry> {
  return { entries, series: names.map(buildSeries), valueDomain: [MIN_RATING, MAX_RATING] };
}

function buildSeries(name: RatingName): ChartSeries<ProgressEntry> {
  return {
    label: ratingLabels[name],
    color: chartColors[name],
    variant: name === 'frizz' ? 'dashed' : 'solid',
    offsetY: LINE_OFFSETS[name],
    getValue: (entry) => entry[name],
    formatValue: (entry) => String(entry[name]),
  };
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    marginVertical: -spacing.xs,
  },
});
