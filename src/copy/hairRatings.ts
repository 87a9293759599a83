import type { ProgressEntry } from '@/api/schema';
import {
  MAX_RATING,
  RATING_NAMES,
  selectLargestChanges,
  type RatingChange,
  type RatingName,
} from '@/domain/progress/ratings';

import { capitalizeText, formatCount, joinWords } from './format';

const MAX_TREND_CLAUSE_COUNT = 2;

export const ratingLabels: Record<RatingName, string> = {
  moisture: 'Moisture',
  definition: 'Definition',
  frizz: 'Frizz',
};

export const ratingScaleHints: Record<RatingName, string> = {
  moisture: 'Parched to quenched',
  definition: 'Undefined to popping',
  frizz: 'None to lots',
};

export const ratingValueLabels: Record<RatingName, Record<number, string>> = {
  moisture: { 1: 'Parched', 2: 'A bit dry', 3: 'Balanced', 4: 'Soft', 5: 'Quenched' },
  definition: { 1: 'Undefined', 2: 'Loose', 3: 'Taking shape', 4: 'Defined', 5: 'Popping' },
  frizz: { 1: 'None', 2: 'A little', 3: 'Some', 4: 'Quite a bit', 5: 'Lots' },
};

export function describeRating(name: RatingName, value: number): string {
  return `${ratingLabels[name]} ${value} of ${MAX_RATING}`;
}

export function describeRatings(entry: ProgressEntry): string {
  return RATING_NAMES.map((name) => describeRating(name, entry[name])).join(', ');
}

/** Returns "Moisture up". */
export function formatRatingDirection({ name, delta }: RatingChange): string {
  return `${ratingLabels[name]} ${getDirection(delta)}`;
}

/** Returns "Up 2". */
export function formatRatingDelta(delta: number): string {
  return capitalizeText(`${getDirection(delta)} ${Math.abs(delta)}`);
}

/** Returns "Moisture is up 3 points, and frizz is down 4." `trend` covers the ratings in `names`. */
export function describeRatingTrend(trend: RatingChange[] | null, names: readonly RatingName[]) {
  if (trend === null) return 'Add an entry on another day to see a trend.';
  if (trend.length === 0) {
    const ending = names.length === 1 ? 'is about where it' : 'are about where they';
    return capitalizeText(`${joinWords(names)} ${ending} started.`);
  }

  const changes = selectLargestChanges(trend, MAX_TREND_CLAUSE_COUNT);
  const clauses = changes.map(({ name, delta }, index) => {
    const pointCount = Number(Math.abs(delta).toFixed(1));
    const amount = index === 0 ? formatCount(pointCount, 'point') : pointCount;
    return `${name} is ${getDirection(delta)} ${amount}`;
  });
  return capitalizeText(`${clauses.join(', and ')}.`);
}

function getDirection(delta: number): string {
  return delta > 0 ? 'up' : 'down';
}
