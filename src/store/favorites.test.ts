import { createTestContext, restartContext } from '@test/createTestContext';
import { createFavorite, createFavoriteRoutes } from '@test/factories/favorites';
import { createProduct } from '@test/factories/products';
import { createErrorResponse } from '@test/fakeApi';
import { waitUntil } from '@test/waitUntil';

const SAVE_ROUTE = 'PUT /favorites/{productId}';

test('sends a favorite that was added offline before a restart', async () => {
  const product = createProduct();
  const firstContext = await createTestContext({ routes: createFavoriteRoutes() });
  firstContext.setOnline(false);
  await firstContext.getStores().favorites.addFavorite(product);

  const context = await restartContext(firstContext);
  context.setOnline(true);

  await waitUntil(() =>
    expect(context.fakeApi.getRequests(SAVE_ROUTE)).toMatchObject([
      { params: { productId: product.id }, body: { note: '' } },
    ]),
  );
});

test('adding a removed product again restores its note', async () => {
  const favorite = createFavorite({ note: 'Best on damp hair' });
  const context = await createTestContext({ routes: createFavoriteRoutes([favorite]) });
  const { favorites } = context.getStores();

  await favorites.removeFavorite(favorite.product.id);
  await favorites.addFavorite(favorite.product);

  expect(favorites.state.getState().records).toMatchObject([{ note: 'Best on damp hair' }]);
});

test('adding before the first fetch does not overwrite the note on the server', async () => {
  const favorite = createFavorite({ note: 'Best on damp hair' });
  const context = await createTestContext({
    routes: { 'GET /favorites': () => createErrorResponse(503, 'service-unavailable') },
  });
  context.fakeApi.setRoutes(createFavoriteRoutes([favorite]));
  const { favorites } = context.getStores();

  await favorites.addFavorite(favorite.product);

  expect(favorites.state.getState().entries.get(favorite.product.id)).toMatchObject({
    record: { note: 'Best on damp hair' },
    status: 'synced',
  });
});

test('keeps the sort order across a restart', async () => {
  const firstContext = await createTestContext();
  await firstContext.getStores().favorites.sortOrder.updateValue(() => 'name');

  const context = await restartContext(firstContext);

  expect(context.getStores().favorites.sortOrder.state.getState()).toBe('name');
});
