import { createModel } from '@test/factories/scoringRules';
import { createProfile } from '@test/factories/users';

import { getCurlFamily, getProductWeight, listScoredFunctions } from './analysis';

test.each([
  ['2C', 'wavy'],
  ['3A', 'curly'],
  ['4B', 'coily'],
] as const)('pattern %s is %s', (pattern, expectedFamily) => {
  expect(getCurlFamily(pattern)).toBe(expectedFamily);
});

describe('getProductWeight', () => {
  test('is light for fine, sparse hair', () => {
    expect(getProductWeight(createProfile({ thickness: 'fine', density: 'low' }))).toBe('light');
  });

  test('is rich for coarse, dense hair', () => {
    expect(getProductWeight(createProfile({ thickness: 'coarse', density: 'high' }))).toBe('rich');
  });

  test('is at most medium at low porosity', () => {
    const profile = createProfile({ thickness: 'coarse', density: 'high', porosity: 'low' });

    expect(getProductWeight(profile)).toBe('medium');
  });
});

describe('listScoredFunctions', () => {
  test('separates the functions that earn points from those that cost points', () => {
    expect(listScoredFunctions(createModel({ porosity: 'low' }))).toEqual({
      positiveFunctions: ['humectant'],
      negativeFunctions: ['butter'],
    });
  });

  test('never recommends an avoided function', () => {
    const model = createModel({ porosity: 'high', avoid: ['protein'] });

    expect(listScoredFunctions(model).positiveFunctions).toEqual(['butter', 'oil']);
  });
});
