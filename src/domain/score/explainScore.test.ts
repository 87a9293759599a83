import {
  createIngredients,
  createLabel,
  createNeutralIngredients,
  createUnknownIngredient,
} from '@test/factories/labels';
import { createModel } from '@test/factories/scoringRules';

import { explainScore } from './explainScore';

test('groups the ingredients of a rule into one reason', () => {
  const label = createLabel([
    ...createNeutralIngredients(4),
    ...createIngredients('Glycerin', 'Honey'),
  ]);

  expect(explainScore(label, createModel({ porosity: 'low' })).reasons).toMatchObject([
    {
      criterion: { ruleId: 'low-porosity-humectant' },
      points: 7.5,
      ingredients: [
        { item: { name: 'Glycerin' }, position: 5, weight: 1 },
        { item: { name: 'Honey' }, position: 6, weight: 0.5 },
      ],
    },
  ]);
});

test('orders reasons by avoid-list entries first, then by absolute points', () => {
  const sulfate = 'Sodium Laureth Sulfate';
  const label = createLabel(createIngredients('Glycerin', sulfate, sulfate, sulfate, 'Parfum'));
  const model = createModel({ porosity: 'low', scalp: 'dry', avoid: ['fragrance'] });

  expect(explainScore(label, model).reasons.map(({ points }) => points)).toEqual([-25, -30, 5]);
});

test('shows the cap in the arithmetic', () => {
  const label = createLabel(
    createIngredients('Sodium Laureth Sulfate', 'Shea Butter', 'Coconut Oil'),
  );
  const model = createModel({ porosity: 'high', goals: ['moisture'], avoid: ['sulfates'] });

  expect(explainScore(label, model).arithmetic).toMatchObject({
    subtotal: 55,
    appliedCap: 50,
    score: 50,
  });
});

test('shows the clamp in the arithmetic', () => {
  const label = createLabel(createIngredients('Sodium Laureth Sulfate', 'Dimethicone', 'Parfum'));
  const model = createModel({ avoid: ['sulfates', 'silicones', 'fragrance'] });

  expect(explainScore(label, model).arithmetic).toMatchObject({
    appliedCap: null,
    unclampedScore: -15,
    score: 0,
  });
});

test('lists each violated entry once, with may-contain entries last', () => {
  const mayContain = createIngredients('Parfum', 'Amodimethicone');
  const label = createLabel(createIngredients('Dimethicone', 'Coconut Oil'), { mayContain });
  const model = createModel({ avoid: ['fragrance', 'silicones'], customAvoid: ['coconut'] });

  expect(explainScore(label, model).violations).toMatchObject([
    { criterion: { group: 'silicones' }, items: [{ name: 'Dimethicone' }], isMayContain: false },
    { criterion: { term: 'coconut' }, items: [{ name: 'Coconut Oil' }], isMayContain: false },
    { criterion: { group: 'fragrance' }, items: [{ name: 'Parfum' }], isMayContain: true },
  ]);
});

test('gives an unscored product violations but no arithmetic', () => {
  const label = createLabel(createIngredients('Parfum'), { unscoredReason: 'incomplete-label' });

  expect(explainScore(label, createModel({ avoid: ['fragrance'] }))).toMatchObject({
    reasons: [],
    arithmetic: null,
    violations: [{ criterion: { group: 'fragrance' } }],
  });
});

test('counts unknown ingredients and may-contain items', () => {
  const ingredients = [...createIngredients('Water'), createUnknownIngredient()];
  const label = createLabel(ingredients, { mayContain: [createUnknownIngredient()] });

  expect(explainScore(label, createModel()).unknownCount).toBe(2);
});
