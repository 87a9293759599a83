import { useNavigation } from '@react-navigation/native';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProgressEntry } from '@/api/schema';
import { getAdjustableProps } from '@/components/progress/getAdjustableProps';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { triggerHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { joinLabels } from '@/components/ui/joinLabels';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/copy/dates';
import { progressCopy } from '@/copy/progress';
import type { CalendarDate } from '@/domain/calendarDate';
import { chooseAveragingPeriod } from '@/domain/progress/timeSeries';
import { spacing } from '@/theme/layout';

import type { ChartData } from './chartData';
import { ChartPlot } from './ChartPlot';

const copy = progressCopy.chart;

interface ChartCardProps<TEntry> {
  'aria-label': string;
  title: string;
  data: ChartData<TEntry>;
  today: CalendarDate;
  /** The legend. */
  children?: ReactNode;
}

/** A chart whose entries are selected by touch, by its arrows or by a screen reader. */
export function ChartCard<TEntry extends ProgressEntry>({
  'aria-label': chartLabel,
  title,
  data,
  today,
  children,
}: ChartCardProps<TEntry>) {
  const { entries, series } = data;
  const { navigate } = useNavigation();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedIndex = entries.findIndex(({ id }) => id === selectedId);
  const selectedEntry = entries[selectedIndex];

  function selectIndex(index: number) {
    const entry = entries[index];
    if (!entry || entry === selectedEntry) return;
    triggerHaptic('selection');
    setSelectedId(entry.id);
  }

  function stepSelection(direction: number) {
    selectIndex(selectedEntry ? selectedIndex + direction : entries.length - 1);
  }

  function describeSelection() {
    if (!selectedEntry) return progressCopy.formatEntryCount(entries.length);
    const values = series.map(({ label, formatValue }) => `${label} ${formatValue(selectedEntry)}`);
    return joinLabels(formatDate(selectedEntry.date, today, 'long'), ...values);
  }

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
      <View
        {...getAdjustableProps(stepSelection)}
        aria-label={chartLabel}
        aria-valuetext={describeSelection()}
      >
        <ChartPlot data={data} today={today} selectedEntry={selectedEntry} onSelect={selectIndex} />
      </View>
      <View style={styles.footer}>
        <IconButton
          variant="plain"
          icon={CaretLeftIcon}
          aria-label={joinLabels(copy.previousEntry, chartLabel)}
          disabled={selectedIndex === 0}
          onPress={() => stepSelection(-1)}
        />
        {selectedEntry ? (
          <View style={[styles.footerCenter, styles.actions]}>
            <Button
              variant="link"
              label={progressCopy.viewEntry}
              accessibilityHint={describeSelection()}
              onPress={() => navigate('ProgressEntry', { entryId: selectedEntry.id })}
            />
            <Button variant="link" label={copy.clear} onPress={() => setSelectedId(null)} />
          </View>
        ) : (
          <Text variant="caption" color="secondary" align="center" style={styles.footerCenter}>
            {copy.hints[chooseAveragingPeriod(entries)]}
          </Text>
        )}
        <IconButton
          variant="plain"
          icon={CaretRightIcon}
          aria-label={joinLabels(copy.nextEntry, chartLabel)}
          disabled={selectedIndex === entries.length - 1}
          onPress={() => stepSelection(1)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    marginHorizontal: -spacing.md,
  },
  footerCenter: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
