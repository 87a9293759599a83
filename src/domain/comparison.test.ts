import { createIngredients } from '@test/factories/labels';
import { createProductWithScore, createUnscoredProduct } from '@test/factories/scoredProducts';
import { createModel } from '@test/factories/scoringRules';

import { compareProducts } from './comparison';

const MODEL = createModel({ porosity: 'high', avoid: ['silicones'] });

test('finds the highest score and its margin', () => {
  const best = createProductWithScore(84);
  const products = [createProductWithScore(60), best, createProductWithScore(72)];

  expect(compareProducts(products, MODEL)).toMatchObject({
    kind: 'best',
    product: best,
    margin: 12,
  });
});

test('reports every product that shares the highest score', () => {
  const tiedProducts = [createProductWithScore(78), createProductWithScore(78)];

  expect(compareProducts([createProductWithScore(60), ...tiedProducts], MODEL)).toEqual({
    kind: 'tie',
    products: tiedProducts,
    score: 78,
  });
});

test('prefers a lower score to a product that may contain something avoided', () => {
  const { label } = createProductWithScore(84);
  const mayContain = createIngredients('Dimethicone');
  const avoided = createProductWithScore(84, { label: { ...label, mayContain } });
  const acceptable = createProductWithScore(60);

  expect(compareProducts([avoided, acceptable], MODEL)).toMatchObject({
    product: acceptable,
    margin: null,
  });
});

test('names no product when each is avoided or unscored', () => {
  const avoided = createProductWithScore(84, { extraIngredients: ['Dimethicone'] });

  expect(compareProducts([avoided, createUnscoredProduct()], MODEL)).toEqual({
    kind: 'noneEligible',
  });
});
