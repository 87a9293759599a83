import * as fc from 'fast-check';

import type { ProgressEntry } from '@/api/schema';
import { addDays, toEpochDay } from '@/domain/calendarDate';
import { createEntry } from '@test/factories/progressEntries';

import type { ChartSeries } from './chartData';
import { buildChartLayout, PLOT_INSETS } from './chartLayout';

const PLOT_WIDTH = 200;
const MOISTURE_SERIES: ChartSeries<ProgressEntry> = {
  label: 'Moisture',
  color: 'blue',
  variant: 'solid',
  offsetY: 0,
  getValue: ({ moisture }) => moisture,
  formatValue: ({ moisture }) => String(moisture),
};

function buildLayout(dates: string[]) {
  const entries = dates.map((date) => createEntry({ date }));
  const width = PLOT_INSETS.left + PLOT_WIDTH + PLOT_INSETS.right;
  return buildChartLayout({ entries, series: [MOISTURE_SERIES], valueDomain: [1, 5] }, width);
}

function listPlotOffsets(dates: string[]) {
  return buildLayout(dates).shapes[0]?.points.map(({ x }) => Math.round(x - PLOT_INSETS.left));
}

test('spaces points by the time between them', () => {
  expect(listPlotOffsets(['2026-03-01', '2026-03-02', '2026-03-11'])).toEqual([0, 20, 200]);
});

test('centers a single date', () => {
  expect(listPlotOffsets(['2026-03-01', '2026-03-01'])).toEqual([100]);
});

test('draws a long gap apart from the line', () => {
  const [shape] = buildLayout(['2026-01-01', '2026-09-01']).shapes;

  expect(shape?.gapPath).toContain('L');
  expect(shape?.linePath).not.toContain('L');
});

test('labels every rating', () => {
  expect(buildLayout(['2026-03-01']).tickValues).toEqual([1, 2, 3, 4, 5]);
});

test('labels any time span with dates that do not overlap', () => {
  const dayCountArbitrary = fc.oneof(fc.nat(100), fc.nat(5000));
  const property = fc.property(fc.nat(365), dayCountArbitrary, (startOffset, dayCount) => {
    const startDate = addDays('2020-01-01', startOffset);
    const { tickDates, scaleX } = buildLayout([startDate, addDays(startDate, dayCount)]);
    const positions = tickDates.map((date) => scaleX(toEpochDay(date)));
    const spacings = positions.map((x, index) => x - (positions[index - 1] ?? -Infinity));

    expect(tickDates.length).toBeGreaterThanOrEqual(Math.min(dayCount + 1, 2));
    expect(Math.min(...spacings)).toBeGreaterThanOrEqual(48);
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});
