import { createFavorite } from '@test/factories/favorites';

import { searchFavorites } from './searchFavorites';

test.each([
  ['CREME', { name: 'Crème Bouclée' }],
  ['crème', { name: 'Creme Bouclee' }],
  ['sostre', { brand: 'Søstre' }],
  ['loceane', { brand: 'L’Océane' }],
  ["l'oceane", { brand: 'L’Océane' }],
  ['shea and mango', { name: 'Shea & Mango' }],
  [' mask  plum ', { name: 'Repair Mask', brand: 'Plum Lane' }],
  ['leavein', { category: 'leave-in' }],
  ['co-wash', { category: 'cowash' }],
  ['humid', { note: 'Good on humid days' }],
] as const)('"%s" finds %j', (text, options) => {
  const favorite = createFavorite(options);

  expect(searchFavorites([favorite, createFavorite()], text)).toEqual([favorite]);
});

test('requires every word', () => {
  expect(searchFavorites([createFavorite({ name: 'Repair Mask' })], 'repair gel')).toEqual([]);
});

test('does not match inside a word', () => {
  expect(searchFavorites([createFavorite({ brand: 'Sol Coil' })], 'oil')).toEqual([]);
});

test('returns every favorite for text without a word', () => {
  const favorites = [createFavorite(), createFavorite()];

  expect(searchFavorites(favorites, ' (* ')).toEqual(favorites);
});
