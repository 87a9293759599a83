import { RulerIcon } from 'phosphor-react-native/src/icons/Ruler';
import { useMemo } from 'react';

import type { ProgressEntry } from '@/api/schema';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { formatLength } from '@/copy/length';
import { describeGrowth, progressCopy } from '@/copy/progress';
import type { CalendarDate } from '@/domain/calendarDate';
import { calculateGrowth, listMeasuredEntries, type MeasuredEntry } from '@/domain/progress/growth';
import { convertLength, type LengthUnit } from '@/domain/progress/length';
import { useSettings } from '@/store/settings';
import { tones } from '@/theme/colors';

import { ChartCard } from './chart/ChartCard';
import type { ChartData } from './chart/chartData';

/** Gives a constant length a nonempty axis. In the member's unit. */
const DOMAIN_PADDING = 0.25;

interface LengthCardProps {
  entries: readonly ProgressEntry[];
  today: CalendarDate;
}

export function LengthCard({ entries, today }: LengthCardProps) {
  const { lengthUnit } = useSettings();
  const data = useMemo(
    () => buildChartData(listMeasuredEntries(entries), lengthUnit),
    [entries, lengthUnit],
  );
  const growth = calculateGrowth(entries);
  if (data.entries.length === 0) return null;
  if (!growth) {
    return (
      <ListCard>
        <ListRow {...progressCopy.noGrowth} icon={RulerIcon} />
      </ListCard>
    );
  }

  return (
    <ChartCard
      aria-label={progressCopy.chart.lengthLabel}
      title={describeGrowth(growth, lengthUnit, today)}
      data={data}
      today={today}
    />
  );
}

function buildChartData(entries: MeasuredEntry[], unit: LengthUnit): ChartData<MeasuredEntry> {
  const getValue = ({ lengthCm }: MeasuredEntry) => convertLength(lengthCm, unit);
  const values = entries.map(getValue);
  return {
    entries,
    valueDomain: [
      Math.max(0, Math.min(...values) - DOMAIN_PADDING),
      Math.max(...values) + DOMAIN_PADDING,
    ],
    series: [
      {
        label: progressCopy.chart.length,
        color: tones.green.graphic,
        variant: 'area',
        offsetY: 0,
        getValue,
        formatValue: ({ lengthCm }) => formatLength(lengthCm, unit),
      },
    ],
  };
}
