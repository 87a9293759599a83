import { createTestContext, restartContext } from '@test/createTestContext';
import { createProduct } from '@test/factories/products';
import { createOwnReview } from '@test/factories/reviews';
import { createErrorResponse } from '@test/fakeApi';
import { createReviewRoutes } from '@test/fakeApi/reviews';
import { waitUntil } from '@test/waitUntil';

const CONTENT = { stars: 2, text: 'Too heavy.', photoIds: [], wouldRebuy: false, hairType: null };

async function createRefusedDuplicate() {
  const earlierReview = createOwnReview();
  const routes = createReviewRoutes({ ownReviews: [earlierReview] });
  const { fakeApi, getStores } = await createTestContext({ routes });
  const store = getStores().ownReviews;
  const duplicate = createOwnReview({ ...CONTENT, product: earlierReview.product });
  const listEntries = () => [...store.state.getState().entries.values()];

  fakeApi.handleOnce('POST /reviews', () => createErrorResponse(409, 'duplicate-review'));
  await store.saveReview(duplicate.id, duplicate.product, CONTENT);
  await waitUntil(() => expect(listEntries().at(-1)?.status).toBe('failed'));
  return { fakeApi, store, earlierReview, duplicate, listEntries };
}

test('sends a review that was written offline, after a restart', async () => {
  const context = await createTestContext({ routes: createReviewRoutes() });
  const product = createProduct();
  context.setOnline(false);
  await context.getStores().ownReviews.saveReview('review-1', product, CONTENT);

  (await restartContext(context)).setOnline(true);

  const expectedBody = { ...CONTENT, id: 'review-1', productId: product.id };
  await waitUntil(() =>
    expect(context.fakeApi.getRequests('POST /reviews')).toMatchObject([{ body: expectedBody }]),
  );
});

test('an offline edit keeps the votes and the hidden status', async () => {
  const review = createOwnReview({ helpfulCount: 3, status: 'hidden' });
  const context = await createTestContext({ routes: createReviewRoutes({ ownReviews: [review] }) });
  const { saveReview, state } = context.getStores().ownReviews;
  context.setOnline(false);

  await saveReview(review.id, review.product, CONTENT);

  expect(state.getState().records).toMatchObject([{ stars: 2, helpfulCount: 3, status: 'hidden' }]);
});

test('a refused duplicate can replace the content of the earlier review', async () => {
  const { store, earlierReview, duplicate, listEntries } = await createRefusedDuplicate();

  await store.replaceEarlierReview(duplicate);

  expect(listEntries()).toMatchObject([{ record: { ...CONTENT, id: earlierReview.id } }]);
});

test('a refused duplicate is sent again if the earlier review was deleted', async () => {
  const { fakeApi, store, duplicate, listEntries } = await createRefusedDuplicate();
  fakeApi.setRoutes(createReviewRoutes({ ownReviews: [] }));

  await store.replaceEarlierReview(duplicate);

  await waitUntil(() =>
    expect(listEntries()).toMatchObject([{ status: 'synced', record: { id: duplicate.id } }]),
  );
});
