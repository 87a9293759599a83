import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { dayStatusLabels, routinesCopy } from '@/copy/routines';
import { colors } from '@/theme/colors';
import { spacing } from '@/theme/layout';

import { DayMarker } from './DayMarker';

const SYMBOL_SIZE = 14;

/** Hidden from screen readers, which read each day's status from its cell. */
export function CalendarLegend() {
  return (
    <View aria-hidden style={styles.legend}>
      <LegendItem label={dayStatusLabels.done}>
        <DayMarker status="done" size={SYMBOL_SIZE} />
      </LegendItem>
      <LegendItem label={dayStatusLabels.partial}>
        <DayMarker status="partial" size={SYMBOL_SIZE} completedFraction={0.6} />
      </LegendItem>
      <LegendItem label={dayStatusLabels.missed}>
        <DayMarker status="missed" size={SYMBOL_SIZE} />
      </LegendItem>
      <LegendItem label={dayStatusLabels.paused}>
        <DayMarker status="paused" size={SYMBOL_SIZE} />
      </LegendItem>
      <LegendItem label={routinesCopy.washDay}>
        <DropIcon size={SYMBOL_SIZE} weight="fill" color={colors.accentFill} />
      </LegendItem>
    </View>
  );
}

function LegendItem({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.item}>
      {children}
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
