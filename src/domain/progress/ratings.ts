import { INPUT_LIMITS } from '@/api/limits';
import type { ProgressEntry } from '@/api/schema';

import { buildTimeSeries } from './timeSeries';

export const RATING_NAMES = ['moisture', 'definition', 'frizz'] as const;

export type RatingName = (typeof RATING_NAMES)[number];

export const { minimum: MIN_RATING, maximum: MAX_RATING } =
  INPUT_LIMITS.ProgressEntryInput.moisture;

export const RATING_VALUES = Array.from(
  { length: MAX_RATING - MIN_RATING + 1 },
  (_, index) => MIN_RATING + index,
);

/** A smaller difference between two averages is not reported as a trend. */
const MIN_TREND_DELTA = 0.5;

export interface RatingChange {
  name: RatingName;
  delta: number;
}

/** Less frizz is better. */
export function isImprovement({ name, delta }: RatingChange): boolean {
  return name === 'frizz' ? delta < 0 : delta > 0;
}

/** Returns a value that is only meaningful for ranking entries: higher is better. */
export function calculateOverallRating({ moisture, definition, frizz }: ProgressEntry): number {
  return moisture + definition - frizz;
}

/** Returns the changes between the ends of the charted lines, or null without two dates. */
export function calculateRatingTrend(
  entries: readonly ProgressEntry[],
  names: readonly RatingName[],
): RatingChange[] | null {
  const changes: RatingChange[] = [];
  for (const name of names) {
    const [firstPoint, ...laterPoints] = buildTimeSeries(entries, (entry) => entry[name]);
    const lastPoint = laterPoints.at(-1);
    if (!firstPoint || !lastPoint) return null;
    changes.push({ name, delta: lastPoint.value - firstPoint.value });
  }
  return changes.filter(({ delta }) => Math.abs(delta) >= MIN_TREND_DELTA);
}

/** Returns at most `count` of `changes`, in their given order. */
export function selectLargestChanges(changes: readonly RatingChange[], count: number) {
  const largestChanges = [...changes]
    .sort((first, second) => Math.abs(second.delta) - Math.abs(first.delta))
    .slice(0, count);
  return changes.filter((change) => largestChanges.includes(change));
}

export function findLargestImprovement(previousEntry: ProgressEntry, entry: ProgressEntry) {
  const changes = RATING_NAMES.map((name) => ({ name, delta: entry[name] - previousEntry[name] }));
  return selectLargestChanges(changes.filter(isImprovement), 1)[0];
}
