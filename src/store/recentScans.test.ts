import { createTestContext, restartContext } from '@test/createTestContext';
import { createFavorite, createFavoriteRoutes } from '@test/factories/favorites';
import { createBarcode, createProduct } from '@test/factories/products';
import { createErrorResponse } from '@test/fakeApi';
import { waitUntil } from '@test/waitUntil';

import { MAX_RECENT_SCAN_COUNT } from './scanHistory';

const LOOKUP_ROUTE = 'GET /products/barcode/{code}';

test('finds a cached product with no request', async () => {
  const product = createProduct();
  const context = await createTestContext({ products: [product] });
  await context.getStores().recentScans.lookUpBarcode(product.barcode!);
  const { getStores, fakeApi } = await restartContext(context);

  const result = await getStores().recentScans.lookUpBarcode(product.barcode!);

  expect(result).toEqual({ status: 'found', product });
  expect(fakeApi.getRequests(LOOKUP_ROUTE)).toHaveLength(1);
});

test('finds an uncached favorite while offline', async () => {
  const favorite = createFavorite();
  const context = await createTestContext({ routes: createFavoriteRoutes([favorite]) });
  context.setOnline(false);

  const result = await context.getStores().recentScans.lookUpBarcode(favorite.product.barcode!);

  expect(result).toMatchObject({ status: 'found', product: { id: favorite.product.id } });
});

test('reports an unknown barcode as not found', async () => {
  const { recentScans } = (await createTestContext()).getStores();

  expect(await recentScans.lookUpBarcode(createBarcode())).toEqual({ status: 'notFound' });
});

test('queues a barcode when the server fails', async () => {
  const routes = { [LOOKUP_ROUTE]: () => createErrorResponse(503, 'service-unavailable') };
  const { recentScans } = (await createTestContext({ routes })).getStores();

  expect(await recentScans.lookUpBarcode(createBarcode())).toMatchObject({ status: 'queued' });
});

test('resolves offline scans after a restart and a reconnect', async () => {
  const product = createProduct();
  const context = await createTestContext({ products: [product] });
  context.setOnline(false);
  await context.getStores().recentScans.lookUpBarcode(createBarcode());
  await context.getStores().recentScans.lookUpBarcode(product.barcode!);
  const { getStores, setOnline } = await restartContext(context);

  setOnline(true);

  const listStatuses = () =>
    getStores()
      .recentScans.state.getState()
      .map(({ status }) => status);
  await waitUntil(() => expect(listStatuses().sort()).toEqual(['found', 'notFound']));
});

test('moves a repeated scan to the top', async () => {
  const { recentScans } = (await createTestContext()).getStores();
  const [first, second] = [createBarcode(), createBarcode()];

  for (const barcode of [first, second, first]) await recentScans.lookUpBarcode(barcode);

  expect(recentScans.state.getState().map(({ barcode }) => barcode)).toEqual([first, second]);
});

test.each([
  { scans: 'resolved', isOnline: true, expectedCount: MAX_RECENT_SCAN_COUNT },
  { scans: 'queued', isOnline: false, expectedCount: 25 },
])('keeps $expectedCount of 25 $scans scans', async ({ isOnline, expectedCount }) => {
  const { getStores, setOnline } = await createTestContext();
  const { recentScans } = getStores();
  setOnline(isOnline);

  for (const barcode of Array.from({ length: 25 }, createBarcode)) {
    await recentScans.lookUpBarcode(barcode);
  }

  expect(recentScans.state.getState()).toHaveLength(expectedCount);
});

test('updates a scan when its product is fetched', async () => {
  const product = createProduct();
  const { getStores, fakeApi, queryClient } = await createTestContext();
  const { recentScans, products } = getStores();
  await recentScans.lookUpBarcode(product.barcode!);
  fakeApi.setProduct(product);

  await queryClient.fetchQuery(products.getQueryOptions(product.id));

  await waitUntil(() => expect(recentScans.state.getState()).toMatchObject([{ status: 'found' }]));
});
