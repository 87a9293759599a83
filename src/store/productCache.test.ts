import { createTestContext } from '@test/createTestContext';
import { createProduct } from '@test/factories/products';
import { createProfile } from '@test/factories/users';

import { createProductCache, MAX_CACHED_PRODUCT_COUNT } from './productCache';

async function createCache() {
  const context = await createTestContext();
  return { context, cache: createProductCache(context.account.getState().scope) };
}

test('evicts the least recently viewed product past the limit', async () => {
  const { cache } = await createCache();
  const products = Array.from({ length: MAX_CACHED_PRODUCT_COUNT }, () => createProduct());
  for (const product of products) await cache.writeProduct(product);
  await cache.readProduct(products[0]!.id);

  await cache.writeProduct(createProduct());

  expect(await cache.readProduct(products[0]!.id)).toEqual(products[0]);
  expect(await cache.readProduct(products[1]!.id)).toBeUndefined();
});

test('gives up its products when an edit needs the space', async () => {
  const { context, cache } = await createCache();
  const product = createProduct();
  await cache.writeProduct(product);
  const storage = context.services.keyValueStorage;
  storage.capacity = [...storage.entries.values()].join('').length;

  await context.getStores().profile.saveProfile(createProfile({ porosity: 'low' }));

  expect(await cache.readProduct(product.id)).toBeUndefined();
});

test('does not find a rejected submission by its barcode', async () => {
  const { cache } = await createCache();
  const product = createProduct({ status: 'rejected' });

  await cache.writeProduct(product);

  expect(cache.findProductId(product.barcode!)).toBeUndefined();
});
