import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import type { ProgressEntry } from '@/api/schema';
import { useScrubGesture } from '@/components/progress/useScrubGesture';
import { formatDate } from '@/copy/dates';
import { toEpochDay, type CalendarDate } from '@/domain/calendarDate';
import { findNearestIndex } from '@/domain/progress/timeSeries';

import { AxisLabels } from './AxisLabels';
import { ChartCanvas } from './ChartCanvas';
import type { ChartData, ChartSelection } from './chartData';
import { buildChartLayout, CHART_HEIGHT } from './chartLayout';
import { ChartTooltip } from './ChartTooltip';

interface ChartPlotProps<TEntry> {
  data: ChartData<TEntry>;
  today: CalendarDate;
  selectedEntry: TEntry | undefined;
  onSelect: (entryIndex: number) => void;
}

export function ChartPlot<TEntry extends ProgressEntry>({
  data,
  today,
  selectedEntry,
  onSelect,
}: ChartPlotProps<TEntry>) {
  const [width, setWidth] = useState(0);
  const layout = useMemo(() => (width > 0 ? buildChartLayout(data, width) : null), [data, width]);

  function selectNearestEntry(x: number) {
    if (layout) onSelect(findNearestIndex(data.entries, layout.scaleX.invert(x)));
  }

  const gesture = useScrubGesture((x) => {
    'worklet';
    scheduleOnRN(selectNearestEntry, x);
  });

  const selection: ChartSelection | null =
    layout && selectedEntry
      ? {
          x: layout.scaleX(toEpochDay(selectedEntry.date)),
          title: formatDate(selectedEntry.date, today),
          values: data.series.map(({ label, color, offsetY, getValue, formatValue }) => ({
            label,
            color,
            text: formatValue(selectedEntry),
            y: layout.scaleY(getValue(selectedEntry)) + offsetY,
          })),
        }
      : null;

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {layout && <ChartCanvas layout={layout} selection={selection} />}
        {layout && <AxisLabels layout={layout} />}
        {selection && <ChartTooltip selection={selection} chartWidth={width} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
});
