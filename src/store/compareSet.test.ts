import { createTestContext } from '@test/createTestContext';

async function createCompareSet(productIds: string[]) {
  const { compareSet } = (await createTestContext()).getStores();
  await compareSet.addProducts(productIds);
  return compareSet;
}

test('refuses a fifth product', async () => {
  const compareSet = await createCompareSet(['a', 'b', 'c', 'd']);

  expect(await compareSet.addProducts(['e'])).toBe(false);
  expect(compareSet.state.getState()).toEqual(['a', 'b', 'c', 'd']);
});

test('adding a product twice keeps its position', async () => {
  const compareSet = await createCompareSet(['a', 'b']);

  expect(await compareSet.addProducts(['a'])).toBe(true);
  expect(compareSet.state.getState()).toEqual(['a', 'b']);
});

test('accepts only the first of two simultaneous fourth products', async () => {
  const compareSet = await createCompareSet(['a', 'b', 'c']);

  const results = await Promise.all([compareSet.addProducts(['d']), compareSet.addProducts(['e'])]);

  expect(results).toEqual([true, false]);
});
