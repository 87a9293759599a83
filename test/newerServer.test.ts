// An installed app outlives the server release that it was built against.

import type { ClaimReason, ErrorCode, IngredientFunction } from '@/api/schema';

import { createTestContext, restartContext } from './createTestContext';
import { createClaimCheck } from './factories/claims';
import { createFavorite, createFavoriteRoutes } from './factories/favorites';
import { createIngredient, createLabel } from './factories/labels';
import { addTextScan, ANALYSIS_ROUTE } from './factories/labelScans';
import { createProduct } from './factories/products';
import { createProfile } from './factories/users';
import { createErrorResponse } from './fakeApi';
import { waitUntil } from './waitUntil';

function createNewerLabel() {
  const functions = ['humectant', 'new-function'] as IngredientFunction[];
  const claimChecks = [createClaimCheck({ reason: 'new-reason' as ClaimReason })];
  return createLabel([createIngredient({ functions })], { claimChecks });
}

test('finds a product without the functions and claim checks that the app lacks', async () => {
  const product = createProduct({ label: createNewerLabel() });
  const { recentScans } = (await createTestContext({ products: [product] })).getStores();

  expect(await recentScans.lookUpBarcode(product.barcode!)).toMatchObject({
    product: { label: { ingredients: [{ functions: ['humectant'] }], claimChecks: [] } },
  });
});

test('analyzes a label that has a new ingredient function', async () => {
  const context = await createTestContext({ routes: { [ANALYSIS_ROUTE]: createNewerLabel } });

  await addTextScan(context);

  await waitUntil(() =>
    expect(context.getStores().labelScans.state.getState()).toMatchObject([{ status: 'analyzed' }]),
  );
});

test('opens offline with a favorite that has a new ingredient function', async () => {
  const favorite = createFavorite({ label: createNewerLabel() });
  const context = await createTestContext({ routes: createFavoriteRoutes([favorite]) });

  context.setOnline(false);
  const { favorites } = (await restartContext(context)).getStores();

  expect(favorites.state.getState().records).toHaveLength(1);
});

test('marks an edit failed when it is refused with a new error code', async () => {
  const routes = { 'PUT /me/profile': () => createErrorResponse(409, 'new-code' as ErrorCode) };
  const { profile, unsentChanges } = (await createTestContext({ routes })).getStores();

  await profile.saveProfile(createProfile({ porosity: 'high' }));

  await waitUntil(() =>
    expect(unsentChanges.state.getState().changes).toMatchObject([{ error: { status: 409 } }]),
  );
});
