import { getMonthStart, toEpochDay, type CalendarDate } from '@/domain/calendarDate';

import { groupEntries } from './entries';

/** A line with more points than this is unreadable at the width of a phone. */
const MAX_POINT_COUNT = 32;
/** Exceeds the distance between any two dates of consecutive months. */
const LONG_GAP_DAY_COUNT = 62;

type AveragingPeriod = 'day' | 'week' | 'month';

export interface TimePoint {
  /** Is fractional for an average of several dates. */
  epochDay: number;
  value: number;
}

interface DatedRecord {
  date: CalendarDate;
}

const PERIOD_KEY_GETTERS: Record<AveragingPeriod, (entry: DatedRecord) => string | number> = {
  day: ({ date }) => date,
  week: ({ date }) => Math.floor(toEpochDay(date) / 7),
  month: ({ date }) => getMonthStart(date),
};

export function chooseAveragingPeriod(entries: readonly DatedRecord[]): AveragingPeriod {
  for (const period of ['day', 'week'] as const) {
    if (new Set(entries.map(PERIOD_KEY_GETTERS[period])).size <= MAX_POINT_COUNT) return period;
  }
  return 'month';
}

/** Returns the mean of each day, week or month that has entries. */
export function buildTimeSeries<TEntry extends DatedRecord>(
  entries: readonly TEntry[],
  getValue: (entry: TEntry) => number,
): TimePoint[] {
  const groups = groupEntries(entries, PERIOD_KEY_GETTERS[chooseAveragingPeriod(entries)]);
  return Array.from(groups.values(), (group) => ({
    epochDay: calculateMean(group.map(({ date }) => toEpochDay(date))),
    value: calculateMean(group.map(getValue)),
  }));
}

export function splitAtLongGaps(points: readonly TimePoint[]): TimePoint[][] {
  const segments: TimePoint[][] = [];
  let previousEpochDay = -Infinity;
  for (const point of points) {
    if (point.epochDay - previousEpochDay >= LONG_GAP_DAY_COUNT) segments.push([]);
    segments.at(-1)?.push(point);
    previousEpochDay = point.epochDay;
  }
  return segments;
}

/** Of several entries on the nearest date, returns the one on the side of `epochDay`. */
export function findNearestIndex(entries: readonly DatedRecord[], epochDay: number): number {
  let nearestIndex = 0;
  let minDistance = Infinity;
  entries.forEach(({ date }, index) => {
    const offset = epochDay - toEpochDay(date);
    if (Math.abs(offset) < minDistance || offset === minDistance) {
      nearestIndex = index;
      minDistance = Math.abs(offset);
    }
  });
  return nearestIndex;
}

function calculateMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
