import type { ProductCategory, ProductSummary } from '@/api/schema';
import { createTestContext, type TestContext } from '@test/createTestContext';
import { createProduct } from '@test/factories/products';

function fetchRecommendations(
  context: TestContext,
  categories: ProductCategory[],
  recommended: ProductSummary[],
) {
  context.fakeApi.setRoutes({
    'GET /recommendations': () => ({ recommended, closestMatches: [] }),
  });
  const { getQueryOptions } = context.getStores().recommendations;
  return context.queryClient.fetchQuery(getQueryOptions(categories));
}

test('a response replaces only the cached products of its categories', async () => {
  const context = await createTestContext();
  const gel = createProduct({ name: 'Gel', category: 'gel' });
  await fetchRecommendations(context, [], [gel, createProduct({ name: 'Old', category: 'oil' })]);

  await fetchRecommendations(context, ['oil'], [createProduct({ name: 'New', category: 'oil' })]);

  expect(context.getStores().recommendations.state.getState()).toMatchObject([
    { name: 'New' },
    { name: 'Gel' },
  ]);
});

test('a full store does not fail the request', async () => {
  const context = await createTestContext();
  const products = [createProduct()];
  context.services.keyValueStorage.capacity = 0;

  expect(await fetchRecommendations(context, [], products)).toEqual(products);
});
