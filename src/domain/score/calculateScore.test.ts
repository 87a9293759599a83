import type { HairProfile, LabelItem } from '@/api/schema';
import {
  createIngredient,
  createIngredients,
  createLabel,
  createNeutralIngredients,
  createUnknownIngredient,
} from '@test/factories/labels';
import { createModel, SCORING_RULES } from '@test/factories/scoringRules';
import { createProfile } from '@test/factories/users';

import { calculateScore } from './calculateScore';
import { createScoringModel } from './scoringModel';

function getScore(ingredients: LabelItem[], profile: Partial<HairProfile>) {
  return calculateScore(createLabel(ingredients), createModel(profile)).score;
}

describe('worked scores', () => {
  const dryCoils: Partial<HairProfile> = {
    curlPattern: '4C',
    porosity: 'high',
    goals: ['moisture'],
  };
  const moisturizer = createIngredients('Water', 'Shea Butter', 'Glycerin', 'Honey', 'Panthenol');

  test('scores a moisturizer 82 for high-porosity coils', () => {
    expect(getScore(moisturizer, dryCoils)).toBe(82);
  });

  test('caps a sulfate shampoo at 50 for a profile that avoids sulfates', () => {
    const ingredients = createIngredients(
      'Water',
      'Sodium Laureth Sulfate',
      'Glycerin',
      'Shea Butter',
      'Coconut Oil',
    );

    expect(getScore(ingredients, { ...dryCoils, avoid: ['sulfates'] })).toBe(50);
  });

  test('drops a product with two silicones from 82 to 57 when silicones are avoided', () => {
    const ingredients = [...moisturizer, ...createIngredients('Dimethicone', 'Amodimethicone')];

    expect(getScore(ingredients, { ...dryCoils, curlPattern: '3A' })).toBe(82);
    expect(getScore(ingredients, { ...dryCoils, curlPattern: '3A', avoid: ['silicones'] })).toBe(
      57,
    );
  });

  test('rounds 62.5 up to 63', () => {
    const ingredients = [...createNeutralIngredients(5), ...createIngredients('Glycerin')];

    expect(getScore(ingredients, { curlPattern: '2B', porosity: 'low' })).toBe(63);
  });
});

test('applies a rule once to an ingredient that has two of its functions', () => {
  const ingredient = createIngredient({ functions: ['humectant', 'emollient'] });

  expect(getScore([ingredient], { goals: ['moisture'] })).toBe(64);
});

test('lets an unknown name keep its position', () => {
  const ingredients = [
    ...createNeutralIngredients(4),
    createUnknownIngredient(),
    ...createIngredients('Coconut Oil'),
  ];

  expect(getScore(ingredients, { porosity: 'high' })).toBe(63);
});

test('subtracts 25 for each violated avoid-list entry', () => {
  const ingredients = createIngredients('Dimethicone', 'Parfum');

  expect(getScore(ingredients, { avoid: ['silicones', 'fragrance'] })).toBe(10);
});

test('clamps the score to 100', () => {
  const ingredients = Array.from({ length: 10 }, () => createIngredient({ functions: ['oil'] }));

  expect(getScore(ingredients, { porosity: 'high' })).toBe(100);
});

test.each([
  [75, 'great'],
  [74, 'ok'],
  [50, 'ok'],
  [49, 'poor'],
])('labels a score of %i as %s', (baseScore, expectedLevel) => {
  const model = createScoringModel(createProfile(), { ...SCORING_RULES, baseScore });

  expect(calculateScore(createLabel(), model).matchLevel).toBe(expectedLevel);
});

test.each([
  ['Jojoba oils', ['Simmondsia Chinensis (Jojoba) Seed Oil'], true],
  ['karité', ['Beurre de Karite'], true],
  ['oat', ['Sodium Benzoate'], false],
  ['jojoba oil', ['Jojoba Esters', 'Coconut Oil'], false],
  ['???', ['Water'], false],
])('matches the custom term "%s" against %j: %s', (term, names, isAvoided) => {
  const label = createLabel(names.map((name) => createUnknownIngredient(name)));

  expect(calculateScore(label, createModel({ customAvoid: [term] })).isAvoided).toBe(isAvoided);
});

test('warns about an avoided may-contain item without changing the score', () => {
  const label = createLabel(createIngredients('Water'), {
    mayContain: createIngredients('Parfum'),
  });

  expect(calculateScore(label, createModel({ avoid: ['fragrance'] }))).toEqual({
    score: 60,
    matchLevel: 'avoid',
    isAvoided: true,
  });
});

test('keeps the avoid warning of an unscored product', () => {
  const label = createLabel(createIngredients('Parfum'), { unscoredReason: 'chemical-treatment' });

  expect(calculateScore(label, createModel({ avoid: ['fragrance'] }))).toEqual({
    score: null,
    matchLevel: 'avoid',
    isAvoided: true,
  });
});

test('gives no score without a profile', () => {
  const model = createScoringModel(null, SCORING_RULES);

  expect(calculateScore(createLabel(), model)).toEqual({
    score: null,
    matchLevel: null,
    isAvoided: false,
  });
});
