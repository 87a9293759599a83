import { act, screen, waitFor } from '@testing-library/react-native';

import type { OwnReview } from '@/api/schema';
import { createTestContext } from '@test/createTestContext';
import { createOwnReview } from '@test/factories/reviews';
import { createErrorResponse } from '@test/fakeApi';
import { createReviewRoutes } from '@test/fakeApi/reviews';
import { renderScreen } from '@test/renderWithApp';
import { pressButton } from '@test/userActions';

import { MyReviewsScreen } from './MyReviewsScreen';

async function renderMyReviews(...ownReviews: OwnReview[]) {
  const context = await createTestContext({ routes: createReviewRoutes({ ownReviews }) });
  return { ...context, ...(await renderScreen(MyReviewsScreen, context)) };
}

async function renderRefusedReview() {
  const { fakeApi, getStores } = await renderMyReviews();
  const review = createOwnReview({ text: 'Nice slip.' });
  fakeApi.handleOnce('POST /reviews', () => createErrorResponse(404, 'not-found'));
  await act(() => getStores().ownReviews.saveReview(review.id, review.product, review));
  await screen.findByText('This didn’t go through');
}

test('opens a review for editing', async () => {
  const review = createOwnReview();
  const { onNavigate } = await renderMyReviews(review);

  await pressButton(/^Edit review/);

  expect(onNavigate).toHaveBeenCalledWith('ReviewForm', { productId: review.product.id });
});

test.each([
  { isHiddenByEditor: false, title: 'Hidden for now' },
  { isHiddenByEditor: true, title: 'Hidden by an editor' },
])('tells the author "$title"', async ({ isHiddenByEditor, title }) => {
  await renderMyReviews(createOwnReview({ status: 'hidden', isHiddenByEditor }));

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('shows a refused review with its text and the reason', async () => {
  await renderRefusedReview();

  expect(screen.getByTestId('own-review')).toHaveTextContent(/Nice slip\..*may have been removed/);
});

test('sends a refused review again', async () => {
  await renderRefusedReview();

  await pressButton('Try again');

  await waitFor(() =>
    expect(screen.getByTestId('own-review')).not.toHaveTextContent(/go through|Waiting to sync/),
  );
});

test('discards a refused review after a confirmation', async () => {
  await renderRefusedReview();

  await pressButton('Discard');
  await pressButton('Discard change');

  expect(await screen.findByRole('button', { name: 'Find a product' })).toBeOnTheScreen();
});
