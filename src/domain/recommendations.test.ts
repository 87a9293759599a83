import { createProductWithScore, createUnscoredProduct } from '@test/factories/scoredProducts';
import { createModel } from '@test/factories/scoringRules';

import { rankRecommendations, type RecommendedProduct } from './recommendations';

const MODEL = createModel({ porosity: 'high', goals: ['repair'], avoid: ['silicones'] });

function rankProducts(products: RecommendedProduct[]) {
  return rankRecommendations(products, MODEL).map(({ product }) => product);
}

test('ranks by the current score', () => {
  const low = createProductWithScore(66);
  const high = createProductWithScore(84);

  expect(rankProducts([low, high])).toEqual([high, low]);
});

test('keeps the given order among equal scores', () => {
  const products = ['B', 'C', 'A'].map((name) => createProductWithScore(60, { name }));

  expect(rankProducts(products)).toEqual(products);
});

test('omits avoided and unscored products', () => {
  const avoided = createProductWithScore(84, { extraIngredients: ['Dimethicone'] });

  expect(rankProducts([avoided, createUnscoredProduct()])).toEqual([]);
});

test('lists only the supported goals that the profile has', () => {
  const product: RecommendedProduct = {
    ...createProductWithScore(60),
    supportedGoals: ['repair', 'volume'],
  };

  expect(rankRecommendations([product], MODEL)).toMatchObject([{ supportedGoals: ['repair'] }]);
});
