import { scaleLinear, scaleUtc } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';

import type { ProgressEntry } from '@/api/schema';
import { toEpochDay, type CalendarDate } from '@/domain/calendarDate';
import { buildTimeSeries, splitAtLongGaps, type TimePoint } from '@/domain/progress/timeSeries';

import type { ChartData, ChartSeries } from './chartData';

export const CHART_HEIGHT = 160;
/** The left and bottom insets hold the axis labels. */
export const PLOT_INSETS = { top: 14, right: 12, bottom: 32, left: 40 };
const VALUE_TICK_COUNT = 4;
const MIN_DATE_TICK_SPACING = 56;

type Scale = (value: number) => number;

/** Converts `data` to coordinates and SVG paths. A single date is centered. */
export function buildChartLayout<TEntry extends ProgressEntry>(
  { entries, series, valueDomain }: ChartData<TEntry>,
  width: number,
) {
  const epochDays = entries.map(({ date }) => toEpochDay(date));
  const plotWidth = width - PLOT_INSETS.left - PLOT_INSETS.right;
  const scaleX = scaleLinear()
    .domain([Math.min(...epochDays), Math.max(...epochDays)])
    .range([PLOT_INSETS.left, PLOT_INSETS.left + plotWidth]);
  const scaleY = scaleLinear()
    .domain(valueDomain)
    .range([CHART_HEIGHT - PLOT_INSETS.bottom, PLOT_INSETS.top])
    .nice(VALUE_TICK_COUNT);

  return {
    width,
    scaleX,
    scaleY,
    tickValues: scaleY.ticks(VALUE_TICK_COUNT),
    tickDates: listTickDates(entries, Math.ceil(plotWidth / MIN_DATE_TICK_SPACING)),
    shapes: series.map((item) => buildSeriesShape(entries, item, scaleX, scaleY)),
  };
}

export type ChartLayout = ReturnType<typeof buildChartLayout>;
export type SeriesShape = ChartLayout['shapes'][number];

function buildSeriesShape<TEntry extends ProgressEntry>(
  entries: readonly TEntry[],
  { label, color, variant, offsetY, getValue }: ChartSeries<TEntry>,
  scaleX: Scale,
  scaleY: Scale,
) {
  const getX = ({ epochDay }: TimePoint) => scaleX(epochDay);
  const getY = ({ value }: TimePoint) => scaleY(value) + offsetY;
  // A monotone curve never overshoots, so it shows no value that was not recorded.
  const buildLine = line(getX, getY).curve(curveMonotoneX);
  const buildArea = area(getX, CHART_HEIGHT - PLOT_INSETS.bottom, getY).curve(curveMonotoneX);

  const points = buildTimeSeries(entries, getValue);
  const segments = variant === 'area' ? [points] : splitAtLongGaps(points);
  const gaps = segments
    .slice(1)
    .map((segment, index) =>
      [segments[index]?.at(-1), segment[0]].filter((point) => point !== undefined),
    );

  return {
    label,
    color,
    isDashed: variant === 'dashed',
    points: points.map((point) => ({ x: getX(point), y: getY(point) })),
    linePath: segments.map((segment) => buildLine(segment)).join(''),
    gapPath: gaps.length > 0 ? gaps.map((gap) => buildLine(gap)).join('') : null,
    areaPath: variant === 'area' ? buildArea(points) : null,
  };
}

/** Returns at most `maxCount` evenly spaced calendar boundaries within the dates of `entries`. */
function listTickDates(entries: readonly ProgressEntry[], maxCount: number): CalendarDate[] {
  const times = entries.map(({ date }) => Date.parse(date));
  const ticks = scaleUtc()
    .domain([Math.min(...times), Math.max(...times)])
    .ticks(maxCount);
  // Over a few days the ticks are hours apart, so several share a date.
  const dates = [...new Set(ticks.map((tick) => tick.toISOString().slice(0, 10)))];
  const step = Math.ceil(dates.length / maxCount);
  return dates.filter((_, index) => index % step === 0);
}
