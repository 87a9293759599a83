import { RATING_NAMES, type RatingChange } from '@/domain/progress/ratings';

import { describeRatingTrend } from './hairRatings';

test('names the two largest changes', () => {
  const trend: RatingChange[] = [
    { name: 'moisture', delta: 3 },
    { name: 'definition', delta: 1 },
    { name: 'frizz', delta: -4 },
  ];

  expect(describeRatingTrend(trend, RATING_NAMES)).toBe(
    'Moisture is up 3 points, and frizz is down 4.',
  );
});

test.each([
  [-1, 'Definition is down 1 point.'],
  [4 / 3, 'Definition is up 1.3 points.'],
])('words a single change of %f', (delta, expected) => {
  expect(describeRatingTrend([{ name: 'definition', delta }], RATING_NAMES)).toBe(expected);
});

test('names only the charted rating as unchanged', () => {
  expect(describeRatingTrend([], ['frizz'])).toBe('Frizz is about where it started.');
});
