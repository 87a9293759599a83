import { createScoredFavorite } from '@test/factories/favorites';

import { groupFavorites } from './groupFavorites';

test('lists the categories in use, largest first', () => {
  const shampoo = createScoredFavorite({ category: 'shampoo' });
  const oils = [
    createScoredFavorite({ category: 'oil' }),
    createScoredFavorite({ category: 'oil' }),
  ];

  expect(groupFavorites([shampoo, ...oils])).toEqual([
    { filter: 'all', favorites: [shampoo, ...oils] },
    { filter: 'oil', favorites: oils },
    { filter: 'shampoo', favorites: [shampoo] },
  ]);
});

test('has a group for the avoided products', () => {
  const avoided = createScoredFavorite({ matchLevel: 'avoid' });

  expect(groupFavorites([createScoredFavorite(), avoided])).toContainEqual({
    filter: 'avoided',
    favorites: [avoided],
  });
});
