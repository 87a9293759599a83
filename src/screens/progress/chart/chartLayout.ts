import { scaleLinear, scaleUtc } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';

import type { ProgressEntry } from '@/api/schema';
import { toEpochDay, type CalendarDate } from '@/domain/calendarDate';
import { buildTimeSeries, splitAtLongGaps, type TimePoint } from '@/domain/progress/timeSeries';

import type { ChartData, ChartSeries } from './chartData';

export const CHART_HEIGHT = 160;
/** The left and bottom insets hold the axis labels. */
export const PLOT_INSETS = { top: 14, right: 12, bottom: 32, left: 40 };
const TICK_COUNT = 4;
const MIN_DATE_TICK_SPACING = 50;

type Scale = (value: number) => number;

/** Converts `data` to coordinates and SVG paths. A single date is centered. */
export function buildChartLayout<TEntry extends ProgressEntry>(
  { entries, series, valueDomain }: ChartData<TEntry>,
  width: number,
) {
  const epochDays = entries.map(({ date }) => toEpochDay(date));
  const scaleX = scaleLinear()
    .domain([Math.min(...epochDays), Math.max(...epochDays)])
    .range([PLOT_INSETS.left, width - PLOT_INSETS.right]);
  const scaleY = scaleLinear()
    .domain(valueDomain)
    .range([CHART_HEIGHT - PLOT_INSETS.bottom, PLOT_INSETS.top])
    .nice(TICK_COUNT);

  return {
    width,
    scaleX,
    scaleY,
    tickValues: scaleY.ticks(TICK_COUNT),
    tickDates: listTickDates(entries, scaleX),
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

/** Returns calendar boundaries whose labels do not overlap, or else the first and last dates. */
function listTickDates(entries: readonly ProgressEntry[], scaleX: Scale): CalendarDate[] {
  const endDates = [...entries.slice(0, 1), ...entries.slice(-1)].map(({ date }) => date);
  const tickDates: CalendarDate[] = [];
  let previousX = -Infinity;
  for (const tick of scaleUtc().domain(endDates.map(Date.parse)).ticks(TICK_COUNT)) {
    const date = tick.toISOString().slice(0, 10);
    const x = scaleX(toEpochDay(date));
    if (x - previousX < MIN_DATE_TICK_SPACING) continue;
    tickDates.push(date);
    previousX = x;
  }
  return tickDates.length > 1 ? tickDates : [...new Set(endDates)];
}
