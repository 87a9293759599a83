import { replaceIngredientName } from './replaceIngredientName';

test.each([
  ['between commas', 'Aqua, Glycerim, Honey', 'Glycerim', 'Aqua, NEW, Honey'],
  ['with a footnote marker', 'Aqua, Glycerim*.', 'Glycerim', 'Aqua, NEW*.'],
  ['across a line break', 'Aqua, Cetil\r\n Alcohol', 'Cetil Alcohol', 'Aqua, NEW'],
  ['hyphenated at a line end', 'Aqua, Gly-\ncerim', 'Glycerim', 'Aqua, NEW'],
  ['that ends in brackets', 'Parfun [Fragrance*], Aqua', 'Parfun (Fragrance)', 'NEW, Aqua'],
  ['that starts in brackets', 'Aqua, (Shea) Buter', '(Shea) Buter', 'Aqua, NEW'],
  ['with pattern characters', 'Aqua, PEG+4O/PPG?x', 'PEG+4O/PPG?x', 'Aqua, NEW'],
  ['with accents', 'Aqua, Beurre de karitè', 'Beurre de karitè', 'Aqua, NEW'],
  ['whose comma is missing', 'Panthen Dimethicone', 'Panthen', 'NEW Dimethicone'],
  ['that occurs twice', 'Parfun, Aqua, Parfun', 'Parfun', 'NEW, Aqua, NEW'],
  ['that is the prefix of another', 'Panthenol, Panthen', 'Panthen', 'Panthenol, NEW'],
  ['that is a word of another', 'Shea Butter, Butter', 'Butter', 'Shea Butter, NEW'],
])('replaces a name %s', (_description, text, name, expectedText) => {
  expect(replaceIngredientName(text, name, 'NEW')).toBe(expectedText);
});

test('inserts the replacement literally', () => {
  expect(replaceIngredientName('Aqua, Parfun', 'Parfun', '$&')).toBe('Aqua, $&');
});

test('returns null for a name that is absent', () => {
  expect(replaceIngredientName('Aqua, Honey', 'Parfun', 'Parfum')).toBeNull();
});

test('returns null when no occurrence is clearly the name', () => {
  expect(replaceIngredientName('Shea Butter Butter Honey', 'Butter', 'NEW')).toBeNull();
});
