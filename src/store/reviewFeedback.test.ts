import { createTestContext } from '@test/createTestContext';
import { createErrorResponse, type Routes } from '@test/fakeApi';
import { createReviewRoutes } from '@test/fakeApi/reviews';
import { waitUntil } from '@test/waitUntil';

const WRITE_ROUTES = [
  'PUT /reviews/{reviewId}/helpful',
  'PUT /reviews/{reviewId}/report',
  'PUT /me/blocked-members/{memberId}',
];

/** Sends a vote, a report and a block, each of which `handler` answers. */
async function sendFeedback(handler: Routes[string]) {
  const writeRoutes = Object.fromEntries(WRITE_ROUTES.map((route) => [route, handler]));
  const context = await createTestContext({ routes: { ...createReviewRoutes(), ...writeRoutes } });
  const { reviewFeedback, unsentChanges } = context.getStores();
  await reviewFeedback.votes.saveRecord({ reviewId: 'review-1' });
  await reviewFeedback.reports.saveRecord({ reviewId: 'review-2', reason: 'spam' });
  await reviewFeedback.blocks.saveRecord({ id: 'member-1', displayName: 'reviewer' });
  return () => unsentChanges.state.getState().changes;
}

test('drops feedback whose review or author was deleted', async () => {
  const listChanges = await sendFeedback(() => createErrorResponse(404, 'not-found'));

  await waitUntil(() => expect(listChanges()).toEqual([]));
});

test('keeps feedback that is refused for another reason', async () => {
  const listChanges = await sendFeedback(() => createErrorResponse(403, 'forbidden'));

  await waitUntil(() => expect(listChanges().filter(({ error }) => error)).toHaveLength(3));
});
