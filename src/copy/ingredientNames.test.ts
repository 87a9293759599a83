import {
  createIngredient,
  createIngredients,
  createUnknownIngredient,
} from '@test/factories/labels';

import {
  formatFunctions,
  formatIngredientNames,
  getDisplayName,
  getPrintedName,
} from './ingredientNames';

describe('getDisplayName', () => {
  test('prefers the common name', () => {
    expect(getDisplayName(createIngredient({ name: 'Aqua', commonName: 'Water' }))).toBe('Water');
  });

  test('prefers the full name to an abbreviation', () => {
    const item = createIngredient({ name: 'Sodium Laureth Sulfate', commonName: 'SLES' });

    expect(getDisplayName(item)).toBe('Sodium Laureth Sulfate');
  });

  test('truncates pack text that was read as one name', () => {
    expect(getDisplayName(createUnknownIngredient('x'.repeat(300)))).toBe(`${'x'.repeat(72)}…`);
  });
});

test.each([
  ['PEG-40 HYDROGENATED CASTOR OIL', 'PEG-40 Hydrogenated Castor Oil'],
  ['DISODIUM EDTA', 'Disodium EDTA'],
  ['KARITÉ', 'Karité'],
])('getPrintedName shows %s as %s', (name, expected) => {
  expect(getPrintedName({ name })).toBe(expected);
});

describe('formatIngredientNames', () => {
  test('lists up to three names', () => {
    const items = createIngredients('Shea Butter', 'Glycerin', 'Honey');

    expect(formatIngredientNames(items)).toBe('shea butter, glycerin and honey');
  });

  test('counts the rest of a longer list', () => {
    const items = createIngredients('Shea Butter', 'Glycerin', 'Honey', 'Panthenol');

    expect(formatIngredientNames(items)).toBe('shea butter, glycerin and 2 more');
  });

  test('lists a repeated ingredient once', () => {
    expect(formatIngredientNames(createIngredients('Honey', 'Honey'))).toBe('honey');
  });

  test('keeps the capitals of an abbreviation', () => {
    expect(formatIngredientNames([{ name: 'PEG-12 Dimethicone' }])).toBe('PEG-12 dimethicone');
  });
});

test('formatFunctions capitalizes the first label only', () => {
  expect(formatFunctions(['oil', 'emollient', 'uv-filter'])).toBe('Oil, emollient, UV filter');
});
