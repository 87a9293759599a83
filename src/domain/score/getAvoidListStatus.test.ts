import type { HairProfile, LabelItem } from '@/api/schema';
import { createIngredients, createLabel, createUnknownIngredient } from '@test/factories/labels';
import { createModel } from '@test/factories/scoringRules';
import { createProfile } from '@test/factories/users';

import { explainScore } from './explainScore';
import { getAvoidListStatus } from './getAvoidListStatus';

function getStatus(items: LabelItem[], answers: Partial<HairProfile>, isPartial = false) {
  const explanation = explainScore(createLabel(items), createModel(answers));
  return getAvoidListStatus(explanation, createProfile(answers), { isPartial });
}

test('is empty for a profile that avoids nothing', () => {
  expect(getStatus(createIngredients('Dimethicone'), {})).toBe('empty');
});

test('is violated by an avoided ingredient', () => {
  expect(getStatus(createIngredients('Dimethicone'), { avoid: ['silicones'] })).toBe('violated');
});

test('is clear when every ingredient is recognized and none is avoided', () => {
  expect(getStatus(createIngredients('Glycerin'), { customAvoid: ['coconut'] })).toBe('clear');
});

test('is unconfirmed with an unknown ingredient', () => {
  expect(getStatus([createUnknownIngredient()], { avoid: ['silicones'] })).toBe('unconfirmed');
});

test('is unconfirmed for a partial label', () => {
  expect(getStatus(createIngredients('Glycerin'), { avoid: ['silicones'] }, true)).toBe(
    'unconfirmed',
  );
});
