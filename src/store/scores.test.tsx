import { act } from '@testing-library/react-native';

import { createTestContext, restartContext } from '@test/createTestContext';
import { createIngredients, createLabel } from '@test/factories/labels';
import { createProduct } from '@test/factories/products';
import { SCORING_RULES } from '@test/factories/scoringRules';
import { createProfile } from '@test/factories/users';
import { renderAppHook } from '@test/renderAppHook';

import { useProductScore } from './scores';

const createSiliconeLabel = () => createLabel(createIngredients('Water', 'Dimethicone'));

test('gives a guest no score', async () => {
  const product = createProduct();
  const context = await createTestContext({ status: 'guest' });

  const { result } = await renderAppHook(() => useProductScore(product), context);

  expect(result.current).toBeNull();
});

test('scores after an offline launch', async () => {
  const product = createProduct();
  const context = await createTestContext();
  context.setOnline(false);

  const { result } = await renderAppHook(
    () => useProductScore(product),
    await restartContext(context),
  );

  expect(result.current?.score).toBe(60);
});

test('rescores when the profile is edited offline', async () => {
  const product = createProduct({ label: createSiliconeLabel() });
  const context = await createTestContext();
  const { result } = await renderAppHook(() => useProductScore(product), context);
  context.setOnline(false);

  await act(() => context.getStores().profile.saveProfile(createProfile({ avoid: ['silicones'] })));

  expect(result.current).toEqual({ score: 35, matchLevel: 'avoid', isAvoided: true });
});

test('rescores when the rule table changes', async () => {
  const product = createProduct();
  const context = await createTestContext();
  const { result } = await renderAppHook(() => useProductScore(product), context);
  context.fakeApi.setRoutes({
    'GET /scoring/rules': () => ({ ...SCORING_RULES, version: 2, baseScore: 70 }),
  });

  await act(context.synchronizeData);

  expect(result.current?.score).toBe(70);
});

test('rescores a product that has changed', async () => {
  const context = await createTestContext({ profile: createProfile({ avoid: ['silicones'] }) });
  const { getScore } = context.getStores().scores.state.getState();
  const product = createProduct();
  getScore(product);

  const updatedProduct = {
    ...product,
    label: createSiliconeLabel(),
    updatedAt: '2027-01-01T00:00:00Z',
  };

  expect(getScore(updatedProduct)?.score).toBe(35);
});
