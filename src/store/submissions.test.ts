import { createTestContext, restartContext } from '@test/createTestContext';
import { createProduct } from '@test/factories/products';
import { createSubmission } from '@test/factories/submissions';
import { createErrorResponse } from '@test/fakeApi';
import { emitLiveEvent } from '@test/liveEvents';
import { waitUntil } from '@test/waitUntil';

test('replays a submission with the same revision id after a lost response', async () => {
  const submission = createSubmission();
  const context = await createTestContext({ routes: { 'POST /products': () => submission } });
  const getRequests = () => context.fakeApi.getRequests('POST /products');
  context.fakeApi.dropNextResponse('POST /products');

  await context.getStores().submissions.saveSubmission(submission);
  await waitUntil(() => expect(getRequests()).toHaveLength(1));
  await restartContext(context);

  const [request, replay] = getRequests();
  expect(replay?.body).toEqual(request?.body);
});

test('gives a resubmission a new revision id', async () => {
  const submission = createSubmission({ status: 'rejected' });
  const context = await createTestContext({ routes: { 'GET /submissions': () => [submission] } });
  const { submissions } = context.getStores();
  context.setOnline(false);

  await submissions.saveSubmission(submission);

  expect(submissions.getRecord(submission.id)?.revisionId).not.toBe(submission.revisionId);
});

test.each(['submissions-changed', 'connected'] as const)('refetches on %s', async (eventType) => {
  const submission = createSubmission({ status: 'published' });
  const context = await createTestContext({ routes: { 'GET /submissions': () => [] } });
  context.fakeApi.setRoutes({ 'GET /submissions': () => [submission] });

  emitLiveEvent(context, eventType);

  const { submissions } = context.getStores();
  await waitUntil(() => expect(submissions.getRecord(submission.id)).toEqual(submission));
});

test('evicts a withdrawn product from the barcode cache', async () => {
  const product = createProduct({ status: 'pending' });
  const context = await createTestContext({
    routes: {
      'GET /submissions': () => [createSubmission({}, product)],
      'DELETE /submissions/{submissionId}': () => undefined,
      'GET /products/{productId}': () => createErrorResponse(404, 'not-found'),
    },
  });
  const { products, submissions } = context.getStores();
  context.fakeApi.handleOnce('GET /products/barcode/{code}', () => product);
  await products.findByBarcode(product.barcode!);

  await submissions.deleteRecord(product.id);

  await waitUntil(async () => expect(await products.findByBarcode(product.barcode!)).toBeNull());
});
