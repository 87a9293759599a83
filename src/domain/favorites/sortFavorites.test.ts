import { createScoredFavorite } from '@test/factories/favorites';

import { sortFavorites } from './sortFavorites';

test('orders by score, with unscored products after scored ones', () => {
  const unscored = createScoredFavorite({ score: null, matchLevel: null });
  const zero = createScoredFavorite({ score: 0 });
  const high = createScoredFavorite({ score: 88 });

  expect(sortFavorites([unscored, zero, high], 'score')).toEqual([high, zero, unscored]);
});

test('puts an avoided product last, whatever its score', () => {
  const avoided = createScoredFavorite({ score: 90, matchLevel: 'avoid' });
  const poor = createScoredFavorite({ score: 40, matchLevel: 'poor' });

  expect(sortFavorites([avoided, poor], 'score')).toEqual([poor, avoided]);
});

test('orders dates as instants, whatever their offsets', () => {
  const older = createScoredFavorite({ createdAt: '2026-11-01T12:00:00+05:00' });
  const newer = createScoredFavorite({ createdAt: '2026-11-01T09:00:00.000Z' });

  expect(sortFavorites([older, newer], 'date')).toEqual([newer, older]);
});

test('orders names without regard to case or accents', () => {
  const favorites = ['Fig', 'Éclat', 'aloe'].map((name) => createScoredFavorite({ name }));

  const names = sortFavorites(favorites, 'name').map(({ product }) => product.name);

  expect(names).toEqual(['aloe', 'Éclat', 'Fig']);
});

test('orders by rating, then by review count', () => {
  const unrated = createScoredFavorite();
  const fewReviews = createScoredFavorite({ ratingAvg: 4, reviewCount: 2 });
  const manyReviews = createScoredFavorite({ ratingAvg: 4, reviewCount: 30 });

  expect(sortFavorites([unrated, fewReviews, manyReviews], 'rating')).toEqual([
    manyReviews,
    fewReviews,
    unrated,
  ]);
});

test('breaks a tie by the most recent save', () => {
  const older = createScoredFavorite({ createdAt: '2026-10-01T09:00:00Z' });
  const newer = createScoredFavorite({ createdAt: '2026-11-01T09:00:00Z' });

  expect(sortFavorites([older, newer], 'score')).toEqual([newer, older]);
});
