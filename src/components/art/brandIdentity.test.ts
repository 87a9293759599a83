import { getBrandInitials, getBrandPalette } from '@/components/art/brandIdentity';

test.each([
  ['Honey Root', 'HR'],
  ['verda', 'V'],
  ['Kin & Coil Company', 'KC'],
  [' éclat  3 ', 'É3'],
  ['', ''],
])('abbreviates %j to %j', (brand, expectedInitials) => {
  expect(getBrandInitials(brand)).toBe(expectedInitials);
});

test('ignores letter case when choosing a palette', () => {
  expect(getBrandPalette('HONEY ROOT')).toBe(getBrandPalette('Honey Root'));
});
