import type { HairType } from '@/api/schema';
import { createOwnReview, createReview } from '@test/factories/reviews';

import { calculateHelpfulCount, isSimilarHair, summarizeOwnReviews } from './reviews';

test.each<[HairType, boolean]>([
  [{ curlPattern: '4C', porosity: 'high' }, true],
  [{ curlPattern: '3C', porosity: 'high' }, false],
  [{ curlPattern: '4A', porosity: 'low' }, false],
])('%j is similar to high-porosity 4A hair: %s', (hairType, expected) => {
  expect(isSimilarHair({ curlPattern: '4A', porosity: 'high' }, hairType)).toBe(expected);
});

test.each([
  { hasViewerVote: false, hasVoted: true, expected: 6 },
  { hasViewerVote: true, hasVoted: true, expected: 5 },
  { hasViewerVote: true, hasVoted: false, expected: 4 },
])('corrects a fetched count of 5 for %j', ({ hasViewerVote, hasVoted, expected }) => {
  const review = createReview({ helpfulCount: 5, hasViewerVote });

  expect(calculateHelpfulCount(review, hasVoted)).toBe(expected);
});

test('sums the votes and averages the stars of own reviews', () => {
  const reviews = [
    createOwnReview({ stars: 5, helpfulCount: 3 }),
    createOwnReview({ stars: 2, helpfulCount: 4 }),
  ];

  expect(summarizeOwnReviews(reviews)).toEqual({
    reviewCount: 2,
    helpfulCount: 7,
    averageStars: 3.5,
  });
});
